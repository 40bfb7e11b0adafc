import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/**
 * A calendar day in Google's reporting time zone, as `YYYY-MM-DD`. It is not an
 * instant, so the phone's zone never shifts it. Days compare with `<` and `>`.
 */
export type Day = string;

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const reportingDayFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Los_Angeles',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** Returns Google's day at `time`, given in epoch milliseconds. */
export function getReportingDay(time: number): Day {
  const [month, dayOfMonth, year] = reportingDayFormat.format(time).split('/');
  return `${year}-${month}-${dayOfMonth}`;
}

export function shiftByDays(day: Day, dayCount: number): Day {
  return toDay(addDays(parseISO(day), dayCount));
}

export function shiftByMonths(day: Day, monthCount: number): Day {
  return toDay(addMonths(parseISO(day), monthCount));
}

/** Negative when `day` precedes `origin`. */
export function getDayOffset(origin: Day, day: Day): number {
  // Date.parse reads both as midnight UTC, which has no daylight saving time.
  return (Date.parse(day) - Date.parse(origin)) / millisecondsInDay;
}

export function getMonthOffset(origin: Day, day: Day): number {
  return differenceInCalendarMonths(parseISO(day), parseISO(origin));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(day: Day): number {
  return getISODay(parseISO(day)) - 1;
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function getMonthStart(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function getMonthEnd(day: Day): Day {
  return toDay(endOfMonth(parseISO(day)));
}

/** Returns the first day of each month. */
export function listMonthsOfYear(year: number): Day[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    shiftByMonths(`${year}-01-01`, index),
  );
}

export function getEarlierDay(first: Day, second: Day): Day {
  return first < second ? first : second;
}

export function getLaterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}
