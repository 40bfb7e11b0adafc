import type { MetricName, ReportPeriod } from '../types';
import { type ChangeLabel, describeChange } from './changeFormat';
import { getGroupings, type Grouping } from './chart/buckets';
import {
  buildChartSeries,
  type ChartSeries,
  getSparklineValues,
} from './chart/chartSeries';
import { aggregatePeriod, type DailyHistory } from './dailyHistory';
import { getEarlierDay, getLaterDay } from './dates/days';
import { countDays, getTrailingPeriod } from './dates/periods';
import { formatMetric } from './metricFormat';
import { computePeriodChange } from './metrics';

const SINGLE_DAY_CONTEXT_DAYS = 14;

/** One metric of one period, as a card, a row or a widget shows it. */
export interface MetricSummary {
  metric: MetricName;
  valueText: string;
  /** Null without a `compareRange`, and when the metric has no value. */
  change: ChangeLabel | null;
  sparklineValues: (number | null)[];
}

/** A single day has no trend, so its charts show the two weeks that end on it. */
export function getTrendPeriod(
  history: DailyHistory,
  range: ReportPeriod,
): ReportPeriod {
  const { startDate, endDate } = range;
  if (startDate !== endDate) {
    return range;
  }
  const context = getTrailingPeriod(endDate, SINGLE_DAY_CONTEXT_DAYS);
  const firstKnownDate = getEarlierDay(history.knownSince, endDate);
  return { startDate: getLaterDay(context.startDate, firstKnownDate), endDate };
}

export function summarizeMetric(
  history: DailyHistory,
  metric: MetricName,
  { range, compareRange }: { range: ReportPeriod; compareRange?: ReportPeriod },
  locale: string,
): MetricSummary {
  const value = aggregatePeriod(history, range)[metric];
  const change =
    compareRange && computePeriodChange(history, metric, range, compareRange);
  const trendPeriod = getTrendPeriod(history, range);
  return {
    metric,
    valueText: formatMetric(metric, value, locale),
    change: change ? describeChange(change, locale) : null,
    sparklineValues: getSparklineValues(history, metric, trendPeriod),
  };
}

/** Uses the default grouping unless `preferredGrouping` suits the period. */
export function buildTrendSeries(
  history: DailyHistory,
  metric: MetricName,
  { range, compareRange }: { range: ReportPeriod; compareRange?: ReportPeriod },
  preferredGrouping?: Grouping,
): ChartSeries {
  if (countDays(range) === 1) {
    const trendPeriod = getTrendPeriod(history, range);
    return {
      ...buildChartSeries(history, { metric, range: trendPeriod }),
      isSingleDay: true,
    };
  }
  return buildChartSeries(history, {
    metric,
    range,
    compareRange,
    grouping: getGroupings(range).find(
      grouping => grouping === preferredGrouping,
    ),
  });
}
