import type { MetricName, Metrics, ReportPeriod } from '../types';
import { aggregatePeriod, type DailyHistory } from './dailyHistory';
import { countDays } from './dates/periods';

export interface MetricChange {
  metric: MetricName;
  /** (current - previous) / previous, or `new` when previous is 0. */
  ratio: number | 'new';
}

/** A count adds up over days; CTR and position are averages. */
export function isCountMetric(metric: MetricName): boolean {
  return metric === 'clicks' || metric === 'impressions';
}

/** Returns null when `current` has no value, such as CTR without impressions. */
export function computeChange(
  metric: MetricName,
  current: number | null,
  previous: number | null,
): MetricChange | null {
  if (current === null) {
    return null;
  }
  if (previous === null || previous === 0) {
    return { metric, ratio: current === 0 ? 0 : 'new' };
  }
  return { metric, ratio: (current - previous) / previous };
}

function getDailyAverages(
  history: DailyHistory,
  period: ReportPeriod,
): Metrics {
  const totals = aggregatePeriod(history, period);
  const dayCount = countDays(period);
  return {
    ...totals,
    clicks: totals.clicks / dayCount,
    impressions: totals.impressions / dayCount,
  };
}

/** Compares daily averages, so the periods may differ in length. */
export function computePeriodChange(
  history: DailyHistory,
  metric: MetricName,
  range: ReportPeriod,
  compareRange: ReportPeriod,
): MetricChange | null {
  return computeChange(
    metric,
    getDailyAverages(history, range)[metric],
    getDailyAverages(history, compareRange)[metric],
  );
}
