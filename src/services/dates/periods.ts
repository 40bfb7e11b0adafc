import type { ComparedPeriods, ReportPeriod } from '../../types';
import {
  type Day,
  getDayOffset,
  getEarlierDay,
  getLaterDay,
  getMonthEnd,
  getMonthOffset,
  getMonthStart,
  MONTHS_PER_YEAR,
  shiftByDays,
  shiftByMonths,
} from './days';

/** 52 weeks, so that weekdays align. */
const LAST_YEAR_OFFSET_DAYS = 364;

export function countDays({ startDate, endDate }: ReportPeriod): number {
  return getDayOffset(startDate, endDate) + 1;
}

/** Counts the calendar months that `period` touches. */
export function countMonths({ startDate, endDate }: ReportPeriod): number {
  return getMonthOffset(startDate, endDate) + 1;
}

export function containsDay(period: ReportPeriod, day: Day): boolean {
  return period.startDate <= day && day <= period.endDate;
}

/** Returns the day of `period` that is nearest to `day`. */
export function clampDay(day: Day, period: ReportPeriod): Day {
  return getLaterDay(period.startDate, getEarlierDay(day, period.endDate));
}

export function hasOverlap(first: ReportPeriod, second: ReportPeriod): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function isSamePeriod(
  first: ReportPeriod,
  second: ReportPeriod,
): boolean {
  return (
    first.startDate === second.startDate && first.endDate === second.endDate
  );
}

export function areSamePeriods(
  first: ComparedPeriods,
  second: ComparedPeriods,
): boolean {
  const isSameComparison =
    first.compareRange && second.compareRange
      ? isSamePeriod(first.compareRange, second.compareRange)
      : first.compareRange === second.compareRange;
  return isSameComparison && isSamePeriod(first.range, second.range);
}

export function isWholeMonths({ startDate, endDate }: ReportPeriod): boolean {
  return (
    startDate === getMonthStart(startDate) && endDate === getMonthEnd(endDate)
  );
}

export function getTrailingPeriod(
  endDate: Day,
  dayCount: number,
): ReportPeriod {
  return { startDate: shiftByDays(endDate, 1 - dayCount), endDate };
}

export function getMonthPeriod(day: Day): ReportPeriod {
  return { startDate: getMonthStart(day), endDate: getMonthEnd(day) };
}

export function shiftPeriodByDays(
  period: ReportPeriod,
  dayCount: number,
): ReportPeriod {
  return {
    startDate: shiftByDays(period.startDate, dayCount),
    endDate: shiftByDays(period.endDate, dayCount),
  };
}

/** `period` must consist of whole months. */
export function shiftPeriodByMonths(
  period: ReportPeriod,
  monthCount: number,
): ReportPeriod {
  return {
    startDate: shiftByMonths(period.startDate, monthCount),
    endDate: getMonthEnd(shiftByMonths(period.endDate, monthCount)),
  };
}

/** Returns the period of the same length that directly precedes `period`. */
export function getPreviousPeriod(period: ReportPeriod): ReportPeriod {
  return shiftPeriodByDays(period, -countDays(period));
}

export function getLastYearPeriod(period: ReportPeriod): ReportPeriod {
  return isWholeMonths(period)
    ? shiftPeriodByMonths(period, -MONTHS_PER_YEAR)
    : shiftPeriodByDays(period, -LAST_YEAR_OFFSET_DAYS);
}
