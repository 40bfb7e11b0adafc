import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MetricCard } from '../../../components/MetricCard';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { DailyHistory } from '../../../services/dailyHistory';
import type { ResolvedPeriods } from '../../../services/dates/periodChoice';
import { createStyles } from '../styles/PerformanceSection.styles';
import { usePerformanceViewModel } from '../viewmodel/usePerformanceViewModel';
import { ChartCard } from './ChartCard';

interface PerformanceSectionProps {
  history: DailyHistory;
  periods: ResolvedPeriods;
}

/** The metric cards and the chart of the selected one. */
export const PerformanceSection = memo(function PerformanceSectionView({
  history,
  periods,
}: PerformanceSectionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const viewModel = usePerformanceViewModel(history, periods);
  const { series, note, isUnfinished } = viewModel;
  return (
    <>
      <View role="radiogroup" aria-label="Metric" style={styles.cards}>
        {viewModel.summaries.map(summary => (
          <MetricCard
            key={summary.metric}
            summary={summary}
            isUnfinished={isUnfinished}
            isSelected={summary.metric === viewModel.metric}
            onPress={viewModel.chooseMetric}
          />
        ))}
      </View>
      {note && <NoticeBanner message={note} tone="neutral" />}
      <ChartCard series={series} onGroupingChange={viewModel.chooseGrouping} />
    </>
  );
});
