import type { ReactElement } from 'react';
import { FreshnessBanner } from '../../components/FreshnessBanner';
import { ResourceView } from '../../components/ResourceView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import type { DailyHistory } from '../../services/dailyHistory';
import { BreakdownChips } from './components/BreakdownChips';
import { ClickChangesRow } from './components/ClickChangesRow';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { NoPeriodDataMessage } from './components/NoPeriodDataMessage';
import { NoTrafficMessage } from './components/NoTrafficMessage';
import { PerformanceSection } from './components/PerformanceSection';
import { ReportControls } from './components/ReportControls';
import { SilenceBanner } from './components/SilenceBanner';
import { TopQueries } from './components/TopQueries';
import { TrafficAlertCard } from './components/TrafficAlertCard';
import { UnfinishedDays } from './components/UnfinishedDays';
import { useDashboardViewModel } from './viewmodel/useDashboardViewModel';

export function DashboardScreen(): ReactElement {
  const viewModel = useDashboardViewModel();
  const { history, periods, topQueries } = viewModel;

  function renderReport(data: DailyHistory): ReactElement {
    if (periods === undefined) {
      return <NoTrafficMessage onRefresh={history.refreshData} />;
    }
    return (
      <>
        {viewModel.hasPeriodData ? (
          <>
            <PerformanceSection history={data} periods={periods} />
            <BreakdownChips />
            <ClickChangesRow />
            {topQueries && (
              <TopQueries
                resource={topQueries}
                isAgeShown={history.failure === undefined}
              />
            )}
          </>
        ) : (
          <NoPeriodDataMessage history={data} />
        )}
        <UnfinishedDays history={data} />
      </>
    );
  }

  return (
    <ScreenLayout
      header={<DashboardHeader />}
      onRefresh={viewModel.refreshReport}
    >
      {viewModel.isUnsupported ? (
        <StatusMessage
          icon="account-box-outline"
          title="No figures for this property"
          message="Google shows a creator profile’s performance in Search Console, but doesn’t share it with apps."
          action={{
            label: 'Switch property',
            onPress: viewModel.openProperties,
          }}
        />
      ) : (
        <>
          <FreshnessBanner resource={history} />
          <SilenceBanner resource={history} />
          <TrafficAlertCard />
          <ReportControls history={history.data} range={periods?.range} />
          <ResourceView resource={history} skeleton={<DashboardSkeleton />}>
            {renderReport}
          </ResourceView>
        </>
      )}
    </ScreenLayout>
  );
}
