import { z } from 'zod';
import type { Metrics, PerformanceRow, ReportPeriod } from '../types';
import {
  type Day,
  getDayOffset,
  getEarlierDay,
  getLaterDay,
  shiftByDays,
  shiftByMonths,
} from './dates/days';
import { countDays } from './dates/periods';

const RETENTION_MONTHS = 16;
/** Google's oldest day lies within this many days of RETENTION_MONTHS ago. */
const RETENTION_TOLERANCE_DAYS = 7;
/** Google may revise this many days before the latest final one. */
const REVISION_DAYS = 10;
const USUAL_LAG_DAYS = 3;
const SILENCE_THRESHOLD_DAYS = 5;
const POSITION_PRECISION = 10_000;

// z.array(z.number()) allocates a result per element, which slows a cold start.
const zColumn = z.custom<number[]>(
  value => Array.isArray(value) && value.every(Number.isFinite),
);

export const zDailyHistory = z
  .object({
    /** The day at index 0 of each column. */
    firstDate: z.iso.date(),
    /** From this day on, a day outside the columns had no traffic. */
    knownSince: z.iso.date(),
    /** Google is still counting the days after this one. */
    latestFinalDate: z.iso.date(),
    clicks: zColumn,
    impressions: zColumn,
    /** 0 for a day without a position. */
    positions: zColumn,
  })
  .refine(
    ({ clicks, impressions, positions }) =>
      clicks.length === impressions.length &&
      clicks.length === positions.length,
    'clicks, impressions and positions must have the same length',
  );

/** The figures by day of a property, a watched query or a filtered detail. */
export type DailyHistory = z.infer<typeof zDailyHistory>;

/** A report by date, oldest row first, for the range of `getFetchRange`. */
export interface DailyReport {
  rows: Pick<PerformanceRow, 'date' | 'clicks' | 'impressions' | 'position'>[];
  /** A filtered report has none of its own: pass the property's. */
  latestFinalDate?: Day;
}

/** Returns the oldest day for which Google is expected to have data. */
export function getRetentionStart(today: Day): Day {
  return shiftByMonths(today, -RETENTION_MONTHS);
}

export function hasTraffic(history: DailyHistory): boolean {
  return history.impressions.some(impressions => impressions > 0);
}

/** An empty history is fetched whole, since Google backfills a new property. */
export function getFetchRange(
  stored: DailyHistory | undefined,
  today: Day,
): ReportPeriod {
  const startDate =
    stored && hasTraffic(stored)
      ? shiftByDays(stored.latestFinalDate, -REVISION_DAYS)
      : shiftByDays(getRetentionStart(today), -RETENTION_TOLERANCE_DAYS);
  return { startDate: getEarlierDay(startDate, today), endDate: today };
}

/** Days that `report` omits between its rows count as days without traffic. */
export function createHistory(report: DailyReport, today: Day): DailyHistory {
  const latestFinalDate =
    report.latestFinalDate ?? shiftByDays(today, -USUAL_LAG_DAYS);
  const firstDate = report.rows[0]?.date ?? latestFinalDate;
  const lastDate = report.rows[report.rows.length - 1]?.date;
  const dayCount = lastDate ? getDayOffset(firstDate, lastDate) + 1 : 0;
  const clicks = new Array<number>(dayCount).fill(0);
  const impressions = [...clicks];
  const positions = [...clicks];
  for (const row of report.rows) {
    const index = getDayOffset(firstDate, row.date ?? firstDate);
    clicks[index] = row.clicks;
    impressions[index] = row.impressions;
    positions[index] =
      Math.round((row.position ?? 0) * POSITION_PRECISION) / POSITION_PRECISION;
  }
  const knownSince = getEarlierDay(
    firstDate,
    shiftByDays(getRetentionStart(today), RETENTION_TOLERANCE_DAYS),
  );
  return {
    firstDate,
    knownSince,
    latestFinalDate,
    clicks,
    impressions,
    positions,
  };
}

/** Replaces the days from the report's first row on, and keeps older days. */
export function mergeHistory(
  stored: DailyHistory | undefined,
  report: DailyReport,
  today: Day,
): DailyHistory {
  const fetched = createHistory(report, today);
  if (stored === undefined || !hasTraffic(stored)) {
    return fetched;
  }
  const latestFinalDate = report.latestFinalDate ?? stored.latestFinalDate;
  if (report.rows.length === 0) {
    return { ...stored, latestFinalDate };
  }
  const firstDate = getEarlierDay(stored.firstDate, fetched.firstDate);
  const keptDayCount = getDayOffset(firstDate, fetched.firstDate);
  const joinColumns = (older: number[], newer: number[]): number[] => [
    ...Array.from({ length: keptDayCount }, (_, index) => older[index] ?? 0),
    ...newer,
  ];
  // After 16 months without a fetch, Google has dropped days we never stored.
  const hasUnknownDays = stored.latestFinalDate < getRetentionStart(today);
  return {
    firstDate,
    knownSince: hasUnknownDays ? fetched.knownSince : stored.knownSince,
    latestFinalDate,
    clicks: joinColumns(stored.clicks, fetched.clicks),
    impressions: joinColumns(stored.impressions, fetched.impressions),
    positions: joinColumns(stored.positions, fetched.positions),
  };
}

/** Returns the days that can be chosen, including the unfinished ones. */
export function getAvailablePeriod(history: DailyHistory): ReportPeriod {
  const lastDate = shiftByDays(history.firstDate, history.clicks.length - 1);
  return {
    startDate: getEarlierDay(history.firstDate, history.latestFinalDate),
    endDate: getLaterDay(lastDate, history.latestFinalDate),
  };
}

/** Returns null when Google has finished counting every stored day. */
export function getUnfinishedPeriod(
  history: DailyHistory,
): ReportPeriod | null {
  const startDate = shiftByDays(history.latestFinalDate, 1);
  const { endDate } = getAvailablePeriod(history);
  return startDate <= endDate ? { startDate, endDate } : null;
}

/**
 * Returns the last day with impressions if at least five days without any lie
 * between it and `fetchDay`; otherwise null.
 */
export function findLastDayBeforeSilence(
  history: DailyHistory,
  fetchDay: Day,
): Day | null {
  const lastIndex = history.impressions.map(Boolean).lastIndexOf(true);
  const lastDay = shiftByDays(history.firstDate, lastIndex);
  const isSilent = getDayOffset(lastDay, fetchDay) > SILENCE_THRESHOLD_DAYS;
  return lastIndex >= 0 && isSilent ? lastDay : null;
}

/** Aggregates `dayCount` days from column index `startIndex`, which may be negative. */
export function aggregateDays(
  history: DailyHistory,
  startIndex: number,
  dayCount: number,
): Metrics {
  let clicks = 0;
  let impressions = 0;
  let weightedPosition = 0;
  for (let index = startIndex; index < startIndex + dayCount; index++) {
    const dayImpressions = history.impressions[index] ?? 0;
    clicks += history.clicks[index] ?? 0;
    impressions += dayImpressions;
    weightedPosition += dayImpressions * (history.positions[index] ?? 0);
  }
  return {
    clicks,
    impressions,
    ctr: impressions > 0 ? clicks / impressions : null,
    position: weightedPosition > 0 ? weightedPosition / impressions : null,
  };
}

/** Sums clicks and impressions, and weights position by impressions. */
export function aggregatePeriod(
  history: DailyHistory,
  period: ReportPeriod,
): Metrics {
  const startIndex = getDayOffset(history.firstDate, period.startDate);
  return aggregateDays(history, startIndex, countDays(period));
}
