import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  aggregatePeriod,
  type DailyHistory,
  getAvailablePeriod,
} from '../../../services/dailyHistory';
import {
  type PeriodChoice,
  resolvePeriods,
} from '../../../services/dates/periodChoice';
import { hasOverlap } from '../../../services/dates/periods';
import { formatMetric } from '../../../services/metricFormat';
import { computePeriodChange } from '../../../services/metrics';
import {
  type MetricSummary,
  summarizeMetric,
} from '../../../services/metricSummary';
import type { ReportPeriod } from '../../../types';

export interface ClickSummary extends MetricSummary {
  range: ReportPeriod;
  /** Undefined when the history knows no day of `range`. */
  clicks: number | undefined;
  /** Infinity for "new"; undefined when the periods cannot be compared. */
  changeRatio: number | undefined;
}

/** Includes the change whether or not `choice.isComparing` is set. */
export const summarizeClicks = weakMapMemoize(
  (
    history: DailyHistory,
    choice: PeriodChoice,
    locale: string,
  ): ClickSummary => {
    const { range, compareRange } = resolvePeriods(
      { ...choice, isComparing: true },
      history,
    );
    const { endDate } = getAvailablePeriod(history);
    if (!hasOverlap(range, { startDate: history.knownSince, endDate })) {
      return {
        metric: 'clicks',
        valueText: formatMetric('clicks', null, locale),
        change: null,
        sparklineValues: [],
        range,
        clicks: undefined,
        changeRatio: undefined,
      };
    }
    const change =
      compareRange &&
      computePeriodChange(history, 'clicks', range, compareRange);
    return {
      ...summarizeMetric(history, 'clicks', { range, compareRange }, locale),
      range,
      clicks: aggregatePeriod(history, range).clicks,
      changeRatio: change?.ratio === 'new' ? Infinity : change?.ratio,
    };
  },
);

/** Returns the history with the latest final day, and among those the longest. */
export function findReferenceHistory(
  histories: (DailyHistory | undefined)[],
): DailyHistory | undefined {
  return histories
    .filter(history => history !== undefined)
    .sort(
      (first, second) =>
        Date.parse(second.latestFinalDate) -
          Date.parse(first.latestFinalDate) ||
        second.clicks.length - first.clicks.length,
    )[0];
}
