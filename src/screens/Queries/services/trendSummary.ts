import {
  aggregatePeriod,
  type DailyHistory,
} from '../../../services/dailyHistory';
import {
  type Day,
  getEarlierDay,
  getLaterDay,
} from '../../../services/dates/days';
import { isSamePeriod } from '../../../services/dates/periods';
import type { ComparedPeriods, PerformanceRow } from '../../../types';

/** The figures of a query or a filtered detail, for the days that its history has. */
export interface Trend extends ComparedPeriods {
  history: DailyHistory;
  totals: PerformanceRow;
}

export interface WatchedQuery {
  query: string;
  /** Absent while the query's history has no day of the period. */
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
): ComparedPeriods | undefined {
  const coveredRange = {
    startDate: getLaterDay(range.startDate, knownSince),
    endDate:
      latestFinalDate < propertyFinalDate
        ? getEarlierDay(range.endDate, latestFinalDate)
        : range.endDate,
  };
  if (coveredRange.startDate > coveredRange.endDate) {
    return undefined;
  }
  const isComparable =
    compareRange !== undefined &&
    isSamePeriod(coveredRange, range) &&
    compareRange.startDate >= knownSince &&
    compareRange.endDate <= latestFinalDate;
  return isComparable ? { range, compareRange } : { range: coveredRange };
}

/** Returns undefined when `history` has no day of `periods.range`. */
export function summarizeTrend(
  history: DailyHistory,
  periods: ComparedPeriods,
  propertyFinalDate: Day,
): Trend | undefined {
  const coveredPeriods = getCoveredPeriods(history, periods, propertyFinalDate);
  if (coveredPeriods === undefined) {
    return undefined;
  }
  const { range, compareRange } = coveredPeriods;
  const totals = {
    ...aggregatePeriod(history, range),
    comparison: compareRange && aggregatePeriod(history, compareRange),
  };
  return { history, range, compareRange, totals };
}
