import {
  type Day,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekdayIndex,
  shiftByDays,
} from './days';

/** Enough for any month, so the calendar keeps its height. */
const WEEK_COUNT = 6;
/** Hermes has no Intl.Locale to give a region's first weekday. */
const SUNDAY_FIRST_REGIONS =
  /-(BR|CA|CO|HK|ID|IL|IN|JP|KR|MX|PE|PH|PK|PT|SA|SG|TH|TW|US|VE|ZA)\b/;

/** Returns six weeks, beginning with the one in which the month of `day` starts. */
export function listCalendarWeeks(day: Day, locale: string): Day[][] {
  const monthStart = getMonthStart(day);
  const mondayColumn = SUNDAY_FIRST_REGIONS.test(locale) ? 1 : 0;
  const firstColumn =
    (getWeekdayIndex(monthStart) + mondayColumn) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, row) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, column) =>
      shiftByDays(monthStart, row * DAYS_PER_WEEK + column - firstColumn),
    ),
  );
}
