import { listCalendarWeeks } from '../../../src/services/dates/calendarGrid';

test.each([
  ['en-US', '2026-09-27'],
  ['de-DE', '2026-09-28'],
])('in %s the calendar of October 2026 starts on %s', (locale, expected) => {
  expect(listCalendarWeeks('2026-10-15', locale)[0]?.[0]).toBe(expected);
});
