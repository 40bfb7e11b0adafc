import { listCalendarWeeks } from '../../src/services/calendarGrid';
import { formatDay, formatPeriod } from '../../src/services/dayFormat';
import { parseTypedDay } from '../../src/services/dayInput';
import { listMonthsOfYear, shiftByDays } from '../../src/services/days';
import { TODAY } from '../support/testHistory';

test.each([
  ['2026-10-06', 'en-US'],
  ['2026-10-06', 'de-DE'],
  ['20261006', 'en-US'],
  [' 10/6/2026 ', 'en-US'],
  ['10/6/26', 'en-US'],
  ['10/6', 'en-US'],
  ['6/10/2026', 'en-GB'],
  ['06.10.2026', 'de-DE'],
  ['２０２６／１０／６', 'ja-JP'],
  ['october 6th, 2026', 'en-US'],
  ['6 Oct', 'de-DE'],
  ['6. Oktober 2026', 'de-DE'],
])('"%s" in %s is October 6, 2026', (text, locale) => {
  expect(parseTypedDay(text, locale, TODAY)).toEqual({ day: '2026-10-06' });
});

test.each([
  ['', 'Type a date like 1/9/2027 or 2027-01-09.'],
  ['yesterday', 'Type a date like 1/9/2027 or 2027-01-09.'],
  ['1/2/3/4', 'Type a date like 1/9/2027 or 2027-01-09.'],
  ['2/29/2026', 'February 2026 has no day 29.'],
  ['22/10/2026', 'There is no month 22. The order is month, day, year.'],
  ['2026-13-01', 'There is no month 13. The order is year, month, day.'],
  ['10/6/202', 'The year needs four digits.'],
])('"%s" is refused with "%s"', (text, error) => {
  expect(parseTypedDay(text, 'en-US', TODAY)).toEqual({ error });
});

test.each([
  'en-US',
  'en-GB',
  'de-DE',
  'fr-FR',
  'es-ES',
  'pt-BR',
  'ru-RU',
  'ja-JP',
  'ko-KR',
  'ar-EG',
  'th-TH',
  'hi-IN',
])('the text that a field shows in %s is read back as the same day', locale => {
  const days = listMonthsOfYear(2026).map(month => shiftByDays(month, 4));

  const actual = days.map(
    day => parseTypedDay(formatDay(day, locale, 'medium'), locale, TODAY).day,
  );

  expect(actual).toEqual(days);
});

test.each([
  ['2026-12-10', '2027-01-06', 'Dec 10 – Jan 6'],
  ['2027-01-06', '2027-01-06', 'Jan 6'],
  ['2025-12-01', '2025-12-31', 'Dec 1 – Dec 31, 2025'],
  ['2025-12-11', '2026-01-07', 'Dec 11, 2025 – Jan 7, 2026'],
])('%s to %s is labelled "%s"', (startDate, endDate, expected) => {
  expect(formatPeriod({ startDate, endDate }, 'en-US', TODAY)).toBe(expected);
});

test.each([
  ['en-US', '2026-09-27'],
  ['de-DE', '2026-09-28'],
])('in %s the calendar of October 2026 starts on %s', (locale, expected) => {
  expect(listCalendarWeeks('2026-10-15', locale)[0]?.[0]).toBe(expected);
});
