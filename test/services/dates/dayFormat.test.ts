import { formatDay, formatPeriod } from '../../../src/services/dates/dayFormat';
import { TODAY } from '../../support/testHistory';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2026-12-10', '2027-01-06', 'Dec 10 – Jan 6'],
  ['2027-01-06', '2027-01-06', 'Jan 6'],
  ['2025-12-01', '2025-12-31', 'Dec 1 – Dec 31, 2025'],
  ['2025-12-11', '2026-01-07', 'Dec 11, 2025 – Jan 7, 2026'],
])('%s to %s is labelled "%s"', (startDate, endDate, expected) => {
  expect(formatPeriod({ startDate, endDate }, 'en-US', TODAY)).toBe(expected);
});

test('a locale with its own calendar gets the Gregorian year', () => {
  expect(formatDay('2026-10-06', 'th', 'numeric')).toBe('6/10/2026');
});

test.each(['th-TH', 'fa-IR', 'ar-EG'])(
  '%s is formatted as en-GB if Intl ignores calendar and numberingSystem',
  locale => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
      (locales, options) =>
        new DateTimeFormat(locales, {
          ...options,
          calendar: undefined,
          numberingSystem: undefined,
        }),
    );

    expect(formatDay('2026-10-06', locale, 'medium')).toBe('6 Oct 2026');
  },
);
