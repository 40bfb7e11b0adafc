import { createTimeFormatter } from '../../../src/services/dates/timeFormat';

const { formatAge, formatDateTime } = createTimeFormatter(
  'en-GB',
  Date.parse('2027-03-09T19:30:00'),
);

it.each([
  ['2027-03-09T17:15:00', '17:15'],
  ['2027-03-08T17:15:00', '8 Mar, 17:15'],
  ['2026-11-03T17:15:00', '3 Nov 2026, 17:15'],
])('formats the instant %s as %s', (time, expected) => {
  expect(formatDateTime(Date.parse(time))).toBe(expected);
});

it.each([
  ['2027-03-09T19:30:40', 'just now'],
  ['2027-03-09T19:29:01', 'just now'],
  ['2027-03-09T16:45:00', '2 hours ago'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatAge(Date.parse(time))).toBe(expected);
});
