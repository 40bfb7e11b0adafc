import { createHistory } from '../../src/services/dailyHistory';
import { getDayOffset, shiftByDays } from '../../src/services/dates/days';
import type { Metrics, ReportPeriod } from '../../src/types';

/** Google's day at the start time of the fake clock. */
export const TODAY = '2027-01-09';
export const LATEST_FINAL_DATE = '2027-01-06';

type DayMetrics = Partial<Omit<Metrics, 'ctr'>>;

export function createPeriod(
  startDate: string,
  endDate = startDate,
): ReportPeriod {
  return { startDate, endDate };
}

export function createRow(
  date: string,
  { clicks = 10, impressions = 200, position = 5 }: DayMetrics = {},
) {
  const ctr = impressions > 0 ? clicks / impressions : null;
  return { date, clicks, impressions, ctr, position };
}

/** One row for each day, by default with 10 clicks, 200 impressions and position 5. */
export function createRows(
  startDate: string,
  endDate: string,
  metrics?: DayMetrics,
) {
  return Array.from(
    { length: getDayOffset(startDate, endDate) + 1 },
    (_, index) => createRow(shiftByDays(startDate, index), metrics),
  );
}

export function createTestHistory(
  rows = createRows('2025-09-09', '2027-01-08'),
  latestFinalDate = LATEST_FINAL_DATE,
) {
  return createHistory({ rows, latestFinalDate }, TODAY);
}
