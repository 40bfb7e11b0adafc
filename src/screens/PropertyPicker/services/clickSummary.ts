import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  aggregatePeriod,
  type DailyHistory,
} from '../../../services/dailyHistory';
import { computePeriodChange } from '../../../services/metrics';
import {
  type MetricSummary,
  summarizeMetric,
} from '../../../services/metricSummary';
import {
  type PeriodChoice,
  resolvePeriods,
} from '../../../services/periodChoice';
import type { ReportPeriod } from '../../../types';

export interface ClickSummary extends MetricSummary {
  range: ReportPeriod;
  clicks: number;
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
