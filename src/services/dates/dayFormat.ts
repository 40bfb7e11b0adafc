import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReportPeriod } from '../../types';
import { type Day, getYear, shiftByMonths } from './days';

const DAY_STYLES = {
  /** Oct 27 */
  short: { month: 'short', day: 'numeric' },
  /** Oct 27, 2026 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Tuesday, October 27, 2026 */
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** 10/27/2026 */
  numeric: { month: 'numeric', day: 'numeric', year: 'numeric' },
  /** Tue, Oct 27 */
  weekdayAndDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
  /** October 2026 */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** Oct 2026 */
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  /** October */
  month: { month: 'long' },
  /** Oct */
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** A day within this many months is unambiguous without its year. */
const IMPLIED_YEAR_MONTHS = 9;

const FALLBACK_LOCALE = 'en-GB';

function createDayFormat(locale: string, style: DayStyle): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, {
    ...DAY_STYLES[style],
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  });
}

/** False where Hermes ignores `calendar` or `numberingSystem`, as on iOS for th-TH and ar-EG. */
const isLocaleSupported = weakMapMemoize((locale: string) =>
  createDayFormat(locale, 'medium').format(0).includes('1970'),
);

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const getDayFormat = weakMapMemoize((locale: string, style: DayStyle) =>
  createDayFormat(isLocaleSupported(locale) ? locale : FALLBACK_LOCALE, style),
);

export function formatDay(
  day: Day,
  locale: string,
  style: DayStyle = 'short',
): string {
  // Date.parse reads a date without a time as midnight UTC.
  return getDayFormat(locale, style).format(Date.parse(day));
}

export function isYearImplied(day: Day, today: Day): boolean {
  return day >= shiftByMonths(today, -IMPLIED_YEAR_MONTHS);
}

/** "Oct 8 – Nov 4", with the year unless the period begins shortly before `today`. */
export function formatPeriod(
  { startDate, endDate }: ReportPeriod,
  locale: string,
  today?: Day,
): string {
  const endStyle =
    today && isYearImplied(startDate, today) ? 'short' : 'medium';
  const endText = formatDay(endDate, locale, endStyle);
  if (startDate === endDate) {
    return endText;
  }
  const startStyle =
    getYear(startDate) === getYear(endDate) ? 'short' : endStyle;
  return `${formatDay(startDate, locale, startStyle)} – ${endText}`;
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}
