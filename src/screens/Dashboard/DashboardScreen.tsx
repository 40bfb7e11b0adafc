import type { ReactElement } from 'react';
import { DeferredContent } from '../../components/DeferredContent';
import { FreshnessBanner } from '../../components/FreshnessBanner';
import { PeriodPicker } from '../../components/PeriodPicker';
import { PropertyHeader } from '../../components/PropertyHeader';
import { ResourceView } from '../../components/ResourceView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StatusMessage } from '../../components/StatusMessage';
import type { DailyHistory } from '../../services/dailyHistory';
import { CALENDAR_PRESETS } from '../../services/periodPresets';
import { AlertBell } from './components/AlertBell';
import { BreakdownChips } from './components/BreakdownChips';
import { ClickChangesRow } from './components/ClickChangesRow';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { NoTrafficMessage } from './components/NoTrafficMessage';
import { PerformanceSection } from './components/PerformanceSection';
import { PeriodStepper } from './components/PeriodStepper';
import { ReportControls } from './components/ReportControls';
import { ShareButton } from './components/ShareButton';
import { SilenceBanner } from './components/SilenceBanner';
import { TopQueries } from './components/TopQueries';
import { TrafficAlertCard } from './components/TrafficAlertCard';
import { UnfinishedDays } from './components/UnfinishedDays';
import { useDashboardViewModel } from './viewmodel/useDashboardViewModel';

export function DashboardScreen(): ReactElement {
  const viewModel = useDashboardViewModel();
  const { history, periods, topQueries } = viewModel;

  const stepper = history.data && periods && (
    <PeriodStepper
      history={history.data}
      range={periods.range}
      onDatesPress={viewModel.openPicker}
    />
  );

  function renderReport(data: DailyHistory): ReactElement {
    if (periods === undefined) {
      return <NoTrafficMessage onRefresh={history.refresh} />;
    }
    return (
      <>
        <PerformanceSection history={data} periods={periods}>
          <BreakdownChips />
          <ClickChangesRow />
          {topQueries && (
            <TopQueries
              resource={topQueries}
              isAgeShown={history.failure === undefined}
            />
          )}
        </PerformanceSection>
        <UnfinishedDays history={data} />
      </>
    );
  }

  return (
    <ScreenLayout
      header={
        <PropertyHeader
          actions={
            <>
              <AlertBell />
              <ShareButton />
            </>
          }
        />
      }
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
          <ReportControls
            segment={viewModel.segment}
            onSegmentChange={viewModel.chooseSegment}
            stepper={stepper}
          />
          <DeferredContent>
            <ResourceView resource={history} skeleton={<DashboardSkeleton />}>
              {renderReport}
            </ResourceView>
          </DeferredContent>
        </>
      )}
      {viewModel.isPickerOpen && history.data && (
        <PeriodPicker
          history={history.data}
          presets={CALENDAR_PRESETS}
          onClose={viewModel.closePicker}
        />
      )}
    </ScreenLayout>
  );
}
