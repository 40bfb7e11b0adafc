import {
  aggregatePeriod,
  type DailyHistory,
} from '../../../services/dailyHistory';
import { type Day, getEarlierDay, getLaterDay } from '../../../services/days';
import { isSamePeriod } from '../../../services/periods';
import type { PerformanceRow } from '../../../types';
import type { ComparedPeriods } from './rowSummary';

/** The figures of a query or a filtered detail, for the days that its history has. */
export interface Trend extends ComparedPeriods {
  history: DailyHistory;
  totals: PerformanceRow;
}

/** `trend` and `fetchedAt` are absent until the query's history has loaded. */
export interface WatchedQuery {
  query: string;
  trend?: Trend;
  fetchedAt?: number;
}

/**
 * The property's history may reach further in either direction. Counting those
 * days as days without traffic would invent a change.
 */
function getCoveredPeriods(
  { knownSince, latestFinalDate }: DailyHistory,
  { range, compareRange }: ComparedPeriods,
  propertyFinalDate: Day,
): ComparedPeriods {
  const coveredRange = {
    startDate: getLaterDay(range.startDate, knownSince),
    endDate:
      latestFinalDate < propertyFinalDate
        ? getEarlierDay(range.endDate, latestFinalDate)
        : range.endDate,
  };
  if (coveredRange.startDate > coveredRange.endDate) {
    return { range };
  }
  const isComparable =
    compareRange !== undefined &&
    isSamePeriod(coveredRange, range) &&
    compareRange.startDate >= knownSince &&
    compareRange.endDate <= latestFinalDate;
  return isComparable ? { range, compareRange } : { range: coveredRange };
}

export function summarizeTrend(
  history: DailyHistory,
  periods: ComparedPeriods,
  propertyFinalDate: Day,
): Trend {
  const { range, compareRange } = getCoveredPeriods(
    history,
    periods,
    propertyFinalDate,
  );
  const totals = {
    ...aggregatePeriod(history, range),
    comparison: compareRange && aggregatePeriod(history, compareRange),
  };
  return { history, range, compareRange, totals };
}
