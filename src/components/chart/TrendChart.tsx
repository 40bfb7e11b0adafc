import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToday } from '../../hooks/useToday';
import { layOutChart } from '../../services/chart/chartLayout';
import type { ChartSeries } from '../../services/chart/chartSeries';
import {
  describeProvisionalPoints,
  describeSingleDay,
  summarizeChart,
} from '../../services/chart/chartText';
import { AppText } from '../AppText';
import { ChartPlot } from './ChartPlot';
import { ChartScrubber } from './ChartScrubber';
import { createStyles } from './styles/TrendChart.styles';

/** The width inside a card on a typical phone, used until the first layout. */
const INITIAL_WIDTH = 328;

interface TrendChartProps {
  /** From `buildChartSeries`. Memoize it: a new object draws the plot again. */
  series: ChartSeries;
  /** Shown above the plot. The readout covers it while the user scrubs. */
  header: ReactNode;
  height?: number;
  isInteractive?: boolean;
}

/** Belongs inside a SectionCard. */
export function TrendChart({
  series,
  header,
  height = 176,
  isInteractive = true,
}: TrendChartProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const borderColor = useAppTheme().metricColors[series.metric];
  const { locale } = useDependencies();
  const today = useToday();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const layout = useMemo(
    () => layOutChart(series, { width, height }, locale),
    [height, locale, series, width],
  );
  const provisionalLegend = describeProvisionalPoints(series);
  const legend = provisionalLegend ?? describeSingleDay(series, locale);
  const backgroundColor = provisionalLegend ? undefined : borderColor;

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return (
    <View onLayout={updateWidth}>
      <View>
        <View style={styles.header}>{header}</View>
        <View
          accessible
          role="img"
          aria-label={summarizeChart(series, locale, today)}
        >
          <ChartPlot layout={layout} metric={series.metric} />
        </View>
        {isInteractive && <ChartScrubber series={series} layout={layout} />}
      </View>
      {legend && (
        <View style={styles.legend}>
          <View
            style={[styles.legendMarker, { backgroundColor, borderColor }]}
          />
          <AppText size="caption" color="secondary" style={styles.legendText}>
            {legend}
          </AppText>
        </View>
      )}
    </View>
  );
}
