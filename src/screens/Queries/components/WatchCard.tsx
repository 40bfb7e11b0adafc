import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { Sparkline } from '../../../components/chart/Sparkline';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDependencies } from '../../../hooks/useDependencies';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getSparklineValues } from '../../../services/chart/chartSeries';
import { isSamePeriod } from '../../../services/dates/periods';
import { formatMetric, formatRowDetails } from '../../../services/metricFormat';
import { getTrendPeriod } from '../../../services/metricSummary';
import type { ReportPeriod } from '../../../types';
import { describeRowChange } from '../services/rowSummary';
import type { Trend, WatchedQuery } from '../services/trendSummary';
import { createStyles } from '../styles/WatchCard.styles';
import { WatchStar } from './WatchStar';

const CHART_HEIGHT = 44;

interface WatchCardProps {
  watchedQuery: WatchedQuery;
  /** The chosen dates. The card names its own if its history covers fewer. */
  range: ReportPeriod | undefined;
  /** True while histories are being fetched. */
  isLoading: boolean;
}

export const WatchCard = memo(function WatchCardContent({
  watchedQuery: { query, trend },
  range,
  isLoading,
}: WatchCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { metricColors } = useAppTheme();
  const navigation = useAppNavigation();
  const { locale } = useDependencies();
  const formatPeriod = usePeriodFormatter();
  const position = trend?.totals.position ?? null;
  const change =
    trend && describeRowChange(trend.totals, 'position', trend, locale);

  function describeTrend({ totals, range: trendRange }: Trend): string {
    if (totals.impressions === 0) {
      return 'Not ranking in this period';
    }
    const clicks = formatRowDetails(totals, locale, ['clicks']);
    return range && isSamePeriod(range, trendRange)
      ? clicks
      : `${clicks}, ${formatPeriod(trendRange)}`;
  }

  function openDetail(): void {
    navigation.push('DimensionDetail', {
      filters: [{ dimension: 'query', operator: 'equals', expression: query }],
    });
  }

  const missingText = isLoading ? 'Loading…' : 'No figures for these dates';
  return (
    <SectionCard style={styles.card}>
      <ListRow
        title={query}
        subtitle={trend ? describeTrend(trend) : missingText}
        trailing={
          <View style={styles.figures}>
            <AppText size="title" weight="bold" isTabular>
              {formatMetric('position', position, locale)}
            </AppText>
            {change && <ChangeBadge change={change} />}
          </View>
        }
        action={<WatchStar query={query} />}
        onPress={openDetail}
      />
      {trend && position !== null && (
        <AppPressable
          aria-label={`Position history of ${query}`}
          onPress={openDetail}
          style={styles.chart}
        >
          <Sparkline
            values={getSparklineValues(
              trend.history,
              'position',
              getTrendPeriod(trend.history, trend.range),
            )}
            color={metricColors.position}
            height={CHART_HEIGHT}
            isInverted
          />
        </AppPressable>
      )}
      {!trend && isLoading && (
        <View style={styles.chart}>
          <Skeleton height={CHART_HEIGHT} />
        </View>
      )}
    </SectionCard>
  );
});
