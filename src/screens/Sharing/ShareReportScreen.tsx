import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { DetailHeader } from '../../components/DetailHeader';
import { FailureBanner } from '../../components/FailureBanner';
import { FreshnessBanner } from '../../components/FreshnessBanner';
import { ResourceView } from '../../components/ResourceView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SCREEN_TITLES } from '../../navigation/screenTitles';
import { ReportPreview } from './components/ReportPreview';
import { ReportSkeleton } from './components/ReportSkeleton';
import { ShareButtons } from './components/ShareButtons';
import { useShareReportViewModel } from './viewmodel/useShareReportViewModel';

export function ShareReportScreen(): ReactElement {
  const { goBack, navigate } = useAppNavigation();
  const { history, report, topQueries, activeLinkCount } =
    useShareReportViewModel();
  const imageRef = useRef<View>(null);
  const linksButton = (
    <AppButton
      isCompact
      variant="text"
      label={activeLinkCount > 0 ? `Links (${activeLinkCount})` : 'Links'}
      onPress={() => navigate('ReportLinks')}
    />
  );
  return (
    <ScreenLayout
      header={
        <DetailHeader title={SCREEN_TITLES.ShareReport} actions={linksButton} />
      }
      footer={
        report && (
          <ShareButtons
            report={report}
            imageRef={imageRef}
            isImageReady={!topQueries?.isLoading}
          />
        )
      }
      hasFooterDivider
    >
      <FreshnessBanner resource={history} />
      {topQueries && !topQueries.data && (
        <FailureBanner
          resource={topQueries}
          message="Top queries are left out"
        />
      )}
      <ResourceView resource={history} skeleton={<ReportSkeleton />}>
        {() =>
          report ? (
            <ReportPreview
              report={report}
              topQueries={topQueries}
              imageRef={imageRef}
            />
          ) : (
            <StatusMessage
              icon="file-chart-outline"
              title="Nothing to share yet"
              message="This property has no data for the dates on the Dashboard."
              action={{ label: 'Back to Dashboard', onPress: goBack }}
            />
          )
        }
      </ResourceView>
    </ScreenLayout>
  );
}
