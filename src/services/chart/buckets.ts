import type { ReportPeriod } from '../../types';
import {
  DAYS_PER_WEEK,
  getDayOffset,
  getWeekdayIndex,
  shiftByMonths,
} from '../dates/days';
import { countDays, countMonths, getMonthPeriod } from '../dates/periods';

export type Grouping = 'day' | 'week' | 'month';

/** The days of a period that one point of a chart stands for. */
export interface Bucket {
  /** Days between the period's start and the bucket's first day. */
  dayOffset: number;
  dayCount: number;
  /** The length of the whole week or month; above `dayCount` if it is partial. */
  fullDayCount: number;
}

const MIN_DAYS_FOR_WEEKS = 14;
const MIN_DAYS_FOR_MONTHS = 59;
const MAX_DAYS_FOR_DAILY_DEFAULT = 120;

/** Returns the groupings that give `period` at least two buckets' worth of days. */
export function getGroupings(period: ReportPeriod): Grouping[] {
  const dayCount = countDays(period);
  if (dayCount < MIN_DAYS_FOR_WEEKS) {
    return ['day'];
  }
  return dayCount < MIN_DAYS_FOR_MONTHS
    ? ['day', 'week']
    : ['day', 'week', 'month'];
}

export function getDefaultGrouping(period: ReportPeriod): Grouping {
  return countDays(period) > MAX_DAYS_FOR_DAILY_DEFAULT ? 'week' : 'day';
}

/** Limits `bucket` to offsets 0 to `periodDayCount`; its dayCount may become 0. */
export function clipBucket(bucket: Bucket, periodDayCount: number): Bucket {
  const dayOffset = Math.max(bucket.dayOffset, 0);
  const endOffset = Math.min(
    bucket.dayOffset + bucket.dayCount,
    periodDayCount,
  );
  return {
    dayOffset,
    dayCount: Math.max(endOffset - dayOffset, 0),
    fullDayCount: bucket.fullDayCount,
  };
}

function createBucket(dayOffset: number, dayCount: number): Bucket {
  return { dayOffset, dayCount, fullDayCount: dayCount };
}

function listWholeBuckets(period: ReportPeriod, grouping: Grouping): Bucket[] {
  const { startDate } = period;
  if (grouping === 'month') {
    return Array.from({ length: countMonths(period) }, (_, index) => {
      const month = getMonthPeriod(shiftByMonths(startDate, index));
      const dayOffset = getDayOffset(startDate, month.startDate);
      return createBucket(dayOffset, countDays(month));
    });
  }
  const size = grouping === 'week' ? DAYS_PER_WEEK : 1;
  const leadingDayCount = grouping === 'week' ? getWeekdayIndex(startDate) : 0;
  const length = Math.ceil((leadingDayCount + countDays(period)) / size);
  return Array.from({ length }, (_, index) =>
    createBucket(index * size - leadingDayCount, size),
  );
}

/** Weeks run from Monday to Sunday. The first and last bucket may be partial. */
export function splitIntoBuckets(
  period: ReportPeriod,
  grouping: Grouping,
): Bucket[] {
  const dayCount = countDays(period);
  return listWholeBuckets(period, grouping).map(bucket =>
    clipBucket(bucket, dayCount),
  );
}
