import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MetricCard } from '../../../components/MetricCard';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { StatusMessage } from '../../../components/StatusMessage';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { DailyHistory } from '../../../services/dailyHistory';
import type { ResolvedPeriods } from '../../../services/periodChoice';
import { createStyles } from '../styles/PerformanceSection.styles';
import { usePerformanceViewModel } from '../viewmodel/usePerformanceViewModel';
import { ChartCard } from './ChartCard';

interface PerformanceSectionProps {
  history: DailyHistory;
  periods: ResolvedPeriods;
  /** Shown below the chart, unless the period has no data. */
  children: ReactNode;
}

/** The metric cards and the chart of the selected one. */
export function PerformanceSection({
  history,
  periods,
  children,
}: PerformanceSectionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const viewModel = usePerformanceViewModel(history, periods);
  const { series, note, isUnfinished } = viewModel;
  if (!viewModel.hasData) {
    return (
      <StatusMessage
        icon="calendar-blank-outline"
        title="No data for these dates"
        message={`This property has data for ${viewModel.availableDates}.`}
        action={{
          label: 'Show the latest 28 days',
          onPress: viewModel.showLatestDays,
        }}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Metric" style={styles.cards}>
        {viewModel.summaries.map(summary => (
          <MetricCard
            key={summary.metric}
            summary={summary}
            isUnfinished={isUnfinished}
            isSelected={summary.metric === series.metric}
            onPress={() => viewModel.chooseMetric(summary.metric)}
          />
        ))}
      </View>
      {note && <NoticeBanner message={note} tone="neutral" />}
      <ChartCard series={series} onGroupingChange={viewModel.chooseGrouping} />
      {children}
    </>
  );
}
