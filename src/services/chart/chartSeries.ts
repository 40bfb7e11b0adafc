import type { MetricName, ReportPeriod } from '../../types';
import { aggregateDays, type DailyHistory } from '../dailyHistory';
import {
  DAYS_PER_WEEK,
  getDayOffset,
  getEarlierDay,
  shiftByDays,
} from '../dates/days';
import { countDays, isWholeMonths } from '../dates/periods';
import { isCountMetric } from '../metrics';
import {
  type Bucket,
  clipBucket,
  getDefaultGrouping,
  type Grouping,
  splitIntoBuckets,
} from './buckets';

export interface ChartPoint extends Bucket {
  /** The metric over the bucket's days. Null leaves a gap. */
  value: number | null;
  /** `value`, except that a partial bucket's count is scaled to a whole one. */
  plottedValue: number | null;
  isPartial: boolean;
  /** Google is still counting at least one of the bucket's days. */
  isUnfinished: boolean;
}

export interface ChartLine {
  period: ReportPeriod;
  points: ChartPoint[];
}

export interface ChartSeries {
  metric: MetricName;
  grouping: Grouping;
  current: ChartLine;
  /** Its points align by index with those of `current`, and may be fewer. */
  comparison: ChartLine | undefined;
  /** The user chose only the last point's day; the other points are context. */
  isSingleDay?: boolean;
}

interface ChartSeriesOptions {
  metric: MetricName;
  range: ReportPeriod;
  compareRange?: ReportPeriod;
  grouping?: Grouping;
}

/** One metric of one period, addressed by day offsets from the period's start. */
interface PeriodReader {
  getValue: (dayOffset: number, dayCount: number) => number | null;
  finalDayCount: number;
}

const MAX_SPARKLINE_POINTS = 22;

function createPeriodReader(
  history: DailyHistory,
  metric: MetricName,
  { startDate, endDate }: ReportPeriod,
): PeriodReader {
  const startIndex = getDayOffset(history.firstDate, startDate);
  const lastFinalDate = getEarlierDay(endDate, history.latestFinalDate);
  return {
    getValue: (dayOffset, dayCount) =>
      aggregateDays(history, startIndex + dayOffset, dayCount)[metric],
    finalDayCount: Math.max(getDayOffset(startDate, lastFinalDate) + 1, 0),
  };
}

/**
 * Returns the share of a week's count that the bucket's weekdays have on
 * average in the period, so that a quiet weekend is not taken for a quiet week.
 */
function getWeekdayShare(reader: PeriodReader, bucket: Bucket): number {
  let bucketSum = 0;
  let weekSum = 0;
  for (let index = 0; index < DAYS_PER_WEEK; index++) {
    const firstOffset = (bucket.dayOffset + index) % DAYS_PER_WEEK;
    const weekCount = Math.ceil(
      (reader.finalDayCount - firstOffset) / DAYS_PER_WEEK,
    );
    for (let week = 0; week < weekCount; week++) {
      const count = reader.getValue(firstOffset + week * DAYS_PER_WEEK, 1) ?? 0;
      weekSum += count / weekCount;
      bucketSum += index < bucket.dayCount ? count / weekCount : 0;
    }
  }
  return bucketSum / weekSum;
}

/** Scales the count of the bucket's final days to a whole week or month. */
function estimateWholeCount(
  reader: PeriodReader,
  bucket: Bucket,
): number | null {
  const finalPart = clipBucket(bucket, reader.finalDayCount);
  if (finalPart.dayCount === 0) {
    return null;
  }
  const count = reader.getValue(finalPart.dayOffset, finalPart.dayCount);
  if (!count) {
    return 0;
  }
  return bucket.fullDayCount === DAYS_PER_WEEK
    ? count / getWeekdayShare(reader, finalPart)
    : (count * bucket.fullDayCount) / finalPart.dayCount;
}

function buildLine(
  history: DailyHistory,
  metric: MetricName,
  period: ReportPeriod,
  buckets: Bucket[],
): ChartLine {
  const reader = createPeriodReader(history, metric, period);
  const points = buckets.map(bucket => {
    const { dayOffset, dayCount, fullDayCount } = bucket;
    const value = reader.getValue(dayOffset, dayCount);
    const isPartial = dayCount < fullDayCount;
    const isUnfinished = dayOffset + dayCount > reader.finalDayCount;
    const isEstimated =
      isCountMetric(metric) && fullDayCount > 1 && (isPartial || isUnfinished);
    return {
      dayOffset,
      dayCount,
      fullDayCount,
      value,
      plottedValue: isEstimated ? estimateWholeCount(reader, bucket) : value,
      isPartial,
      isUnfinished,
    };
  });
  return { period, points };
}

export function buildChartSeries(
  history: DailyHistory,
  options: ChartSeriesOptions,
): ChartSeries {
  const { metric, range, compareRange } = options;
  const grouping = options.grouping ?? getDefaultGrouping(range);
  const buckets = splitIntoBuckets(range, grouping);
  const current = buildLine(history, metric, range, buckets);
  if (compareRange === undefined) {
    return { metric, grouping, current, comparison: undefined };
  }
  // Whole months pair up month by month; all other periods day by day.
  const isPairedByMonth =
    grouping === 'month' && isWholeMonths(range) && isWholeMonths(compareRange);
  const compareDayCount = countDays(compareRange);
  const compareBuckets = isPairedByMonth
    ? splitIntoBuckets(compareRange, grouping).slice(0, buckets.length)
    : buckets
        .map(bucket => clipBucket(bucket, compareDayCount))
        .filter(bucket => bucket.dayCount > 0);
  const comparison = buildLine(history, metric, compareRange, compareBuckets);
  return { metric, grouping, current, comparison };
}

export function getPointPeriod(line: ChartLine, point: Bucket): ReportPeriod {
  const startDate = shiftByDays(line.period.startDate, point.dayOffset);
  return { startDate, endDate: shiftByDays(startDate, point.dayCount - 1) };
}

/**
 * Returns the trend of the period's final days. Above 22 days, each value covers
 * a moving window of whole weeks, which removes the weekly rhythm.
 */
export function getSparklineValues(
  history: DailyHistory,
  metric: MetricName,
  period: ReportPeriod,
): (number | null)[] {
  const reader = createPeriodReader(history, metric, period);
  const dayCount = reader.finalDayCount;
  const weekCount = Math.ceil(dayCount / DAYS_PER_WEEK / MAX_SPARKLINE_POINTS);
  const size = dayCount <= MAX_SPARKLINE_POINTS ? 1 : weekCount * DAYS_PER_WEEK;
  const length = Math.min(dayCount - size + 1, MAX_SPARKLINE_POINTS);
  const stride = (dayCount - size) / Math.max(length - 1, 1);
  return Array.from({ length }, (_, index) =>
    reader.getValue(Math.round(index * stride), size),
  );
}
