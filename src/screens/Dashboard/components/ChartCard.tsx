import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TrendChart } from '../../../components/chart/TrendChart';
import { MenuButton } from '../../../components/MenuButton';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { SearchTypeButton } from '../../../components/SearchTypeButton';
import { SectionCard } from '../../../components/SectionCard';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getGroupings, type Grouping } from '../../../services/chart/buckets';
import type { ChartSeries } from '../../../services/chart/chartSeries';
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

export const ChartCard = memo(function ChartCardView({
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
        {comparison && (
          <AppText size="caption" color="secondary">
            {`vs ${formatPeriod(comparison.period)}`}
          </AppText>
        )}
      </View>
      <SearchTypeButton variant="menu" />
      {groupings.length > 1 && !series.isSingleDay && (
        <MenuButton
          label={GROUPING_LABELS[grouping]}
          accessibilityLabel={`Chart grouping: ${GROUPING_LABELS[grouping]}`}
          onPress={() => setIsSheetVisible(true)}
        />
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
});
