import type { ReactElement } from 'react';
import { AppButton } from '../../components/AppButton';
import { DetailHeader } from '../../components/DetailHeader';
import { IconButton } from '../../components/IconButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusMessage } from '../../components/StatusMessage';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import type { StoredSpeedRun } from '../../types';
import { FixesCard } from './components/FixesCard';
import { OfflineBanner } from './components/OfflineBanner';
import { RunCard } from './components/RunCard';
import { VitalsCard } from './components/VitalsCard';
import { formatRunUrl } from './services/runText';
import { useSpeedReportViewModel } from './viewmodel/useSpeedReportViewModel';
import { useSpeedRuns } from './viewmodel/useSpeedRuns';

interface SpeedReportProps {
  run: StoredSpeedRun;
}

function SpeedReport({ run }: SpeedReportProps): ReactElement {
  const { redirectUrl, rerunAction, deleteRun } = useSpeedReportViewModel(run);
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label="Delete test"
      onPress={deleteRun}
    />
  );
  return (
    <ScreenLayout
      header={
        <DetailHeader
          title={SCREEN_TITLES.SpeedReport}
          actions={deleteButton}
        />
      }
      footer={run.status !== 'running' && <AppButton {...rerunAction} />}
      hasFooterDivider
    >
      <OfflineBanner />
      {redirectUrl !== undefined && (
        <NoticeBanner
          tone="accent"
          icon="redo"
          message={`Redirects to ${formatRunUrl(redirectUrl)}`}
          detail="The times include the redirect."
        />
      )}
      <RunCard run={run} />
      {run.status === 'done' && (
        <>
          <SectionTitle title="Top fixes" />
          <FixesCard fixes={run.fixes ?? []} />
          <SectionTitle title="Real users" />
          <VitalsCard fieldData={run.fieldData} />
        </>
      )}
    </ScreenLayout>
  );
}

export function SpeedReportScreen(): ReactElement {
  const { runId } = useRouteParams<'SpeedReport'>();
  const run = useSpeedRuns().find(({ id }) => id === runId);
  if (run !== undefined) {
    return <SpeedReport key={run.id} run={run} />;
  }
  return (
    <ScreenLayout header={<DetailHeader title={SCREEN_TITLES.SpeedReport} />}>
      <StatusMessage
        icon="trash-can-outline"
        tone="neutral"
        title="This test was deleted"
        message="Go back to run a new one."
      />
    </ScreenLayout>
  );
}
