import { formatDay } from '../../../src/services/dates/dayFormat';
import { parseTypedDay } from '../../../src/services/dates/dayInput';
import {
  listMonthsOfYear,
  shiftByDays,
} from '../../../src/services/dates/days';
import { TODAY } from '../../support/testHistory';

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
  ['2026年10月6日', 'ja-JP'],
  ['٦/١٠/٢٠٢٦', 'ar-EG'],
  ['\u200f2026-10-06', 'ar-EG'],
  ['۲۰۲۶/۱۰/۶', 'fa-IR'],
  ['๖/๑๐/๒๐๒๖', 'th-TH'],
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
  ['Oct 2026', 'Type a date like 1/9/2027 or 2027-01-09.'],
  ['2026-10', 'Type a date like 1/9/2027 or 2027-01-09.'],
  ['10062026', 'Type a date like 1/9/2027 or 2027-01-09.'],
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
  'fa-IR',
  'hi-IN',
])('the text that a field shows in %s is read back as the same day', locale => {
  const days = listMonthsOfYear(2026).map(month => shiftByDays(month, 4));

  const actual = days.map(
    day => parseTypedDay(formatDay(day, locale, 'medium'), locale, TODAY).day,
  );

  expect(actual).toEqual(days);
});

test('a locale that writes ISO dates gets one example', () => {
  expect(parseTypedDay('10/6/2026', 'sv-SE', TODAY)).toEqual({
    error: 'Type a date like 2027-01-09.',
  });
});
