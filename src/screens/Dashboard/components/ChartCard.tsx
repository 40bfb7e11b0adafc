import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { OptionSheet } from '../../../components/OptionSheet';
import { SectionCard } from '../../../components/SectionCard';
import { TrendChart } from '../../../components/TrendChart';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getGroupings, type Grouping } from '../../../services/buckets';
import type { ChartSeries } from '../../../services/chartSeries';
import { METRIC_LABELS } from '../../../services/metricFormat';
import { createStyles } from '../styles/ChartCard.styles';

const GROUPING_LABELS: Record<Grouping, string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
};

interface ChartCardProps {
  series: ChartSeries;
  onGroupingChange: (grouping: Grouping) => void;
}

export function ChartCard({
  series,
  onGroupingChange,
}: ChartCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const formatPeriod = usePeriodFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { metric, grouping, current, comparison } = series;
  const groupings = getGroupings(current.period);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText size="item" weight="semibold">
          {METRIC_LABELS[metric]}
        </AppText>
        <AppText size="caption" color="secondary">
          {comparison
            ? `vs ${formatPeriod(comparison.period)}`
            : formatPeriod(current.period)}
        </AppText>
      </View>
      {groupings.length > 1 && (
        <AppPressable
          aria-label={`Chart grouping: ${GROUPING_LABELS[grouping]}`}
          onPress={() => setIsSheetVisible(true)}
          style={styles.groupingButton}
        >
          <AppText size="caption" weight="medium" color="neutral">
            {GROUPING_LABELS[grouping]}
          </AppText>
          <AppIcon name="chevron-down" size={16} />
        </AppPressable>
      )}
    </View>
  );

  return (
    <SectionCard style={styles.card}>
      <TrendChart series={series} header={header} />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Chart grouping"
        options={groupings.map(value => ({
          value,
          label: GROUPING_LABELS[value],
        }))}
        value={grouping}
        onSelect={onGroupingChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </SectionCard>
  );
}
