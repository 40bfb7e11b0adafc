import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { TrendChart } from '../../../components/chart/TrendChart';
import { MetricLabel } from '../../../components/MetricLabel';
import { SectionCard } from '../../../components/SectionCard';
import { useDependencies } from '../../../hooks/useDependencies';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatMetric } from '../../../services/metricFormat';
import { buildTrendSeries } from '../../../services/metricSummary';
import type { MetricName } from '../../../types';
import { describeRowChange } from '../services/rowSummary';
import type { Trend } from '../services/trendSummary';
import { createStyles } from '../styles/TrendCards.styles';
import { ComparisonCaption } from './ComparisonCaption';

export const CHART_HEIGHT = 132;

interface TrendCardProps {
  trend: Trend;
  metric: MetricName;
}

export function TrendCard({ trend, metric }: TrendCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const formatPeriod = usePeriodFormatter();
  const { history, range, compareRange, totals } = trend;
  const series = useMemo(
    () => buildTrendSeries(history, metric, { range, compareRange }),
    [compareRange, history, metric, range],
  );
  const change = describeRowChange(totals, metric, trend, locale);
  const isPositionMove =
    metric === 'position' && Boolean(totals.comparison?.position);
  const header = (
    <>
      <View style={styles.row}>
        <MetricLabel metric={metric} />
        <ComparisonCaption periods={trend} fallbackText={formatPeriod(range)} />
      </View>
      <View style={styles.row}>
        <AppText size="heading" weight="bold">
          {formatMetric(metric, totals[metric], locale)}
        </AppText>
        {change && (
          <ChangeBadge
            change={
              isPositionMove
                ? { ...change, text: `${change.text} places` }
                : change
            }
          />
        )}
      </View>
    </>
  );
  return (
    <SectionCard style={styles.card}>
      <TrendChart series={series} header={header} height={CHART_HEIGHT} />
    </SectionCard>
  );
}
