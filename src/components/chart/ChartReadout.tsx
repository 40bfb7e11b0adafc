import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToday } from '../../hooks/useToday';
import type { ChartSeries } from '../../services/chart/chartSeries';
import { describePoint } from '../../services/chart/chartText';
import { AppText } from '../AppText';
import { MetricLabel } from '../MetricLabel';
import { createStyles } from './styles/ChartReadout.styles';

interface ChartReadoutProps {
  series: ChartSeries;
  index: number;
}

export function ChartReadout({
  series,
  index,
}: ChartReadoutProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const point = describePoint(series, index, locale, useToday());
  if (point === undefined) {
    return null;
  }
  const { dateText, valueText, note, comparisonText } = point;
  return (
    <View style={styles.readout}>
      <View style={styles.dates}>
        <AppText size="label" weight="semibold">
          {dateText}
        </AppText>
        {note && (
          <AppText size="caption" color="warning">
            {note}
          </AppText>
        )}
      </View>
      <View
        style={series.grouping === 'day' ? styles.valueRow : styles.valueColumn}
      >
        <MetricLabel metric={series.metric}>
          <AppText size="item" weight="bold" isTabular>
            {valueText}
          </AppText>
        </MetricLabel>
        {comparisonText && (
          <AppText size="caption" color="secondary" style={styles.comparison}>
            {comparisonText}
          </AppText>
        )}
      </View>
    </View>
  );
}
