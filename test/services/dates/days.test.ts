import { execFileSync } from 'node:child_process';
import { getReportingDay } from '../../../src/services/dates/days';

test.each([
  ['2027-01-09T07:59:00Z', '2027-01-08'],
  ['2027-01-09T08:00:00Z', '2027-01-09'],
  ['2026-07-09T07:00:00Z', '2026-07-09'],
])('at %s the reporting day is %s', (time, expected) => {
  expect(getReportingDay(Date.parse(time))).toBe(expected);
});

// A Jest worker cannot change its time zone, so each zone gets a process.
const ZONE_SCRIPT = `
  const { formatDay } = require('./src/services/dates/dayFormat');
  const { countDays, getPreviousPeriod } = require('./src/services/dates/periods');
  const period = { startDate: '2026-09-01', endDate: '2026-11-29' };
  console.log(JSON.stringify({
    label: formatDay('2027-01-08', 'en-US'),
    dayCount: countDays(period),
    previousPeriod: getPreviousPeriod(period),
  }));
`;

test.each([
  'Asia/Tokyo',
  'Pacific/Honolulu',
  'Pacific/Auckland',
  'America/Santiago',
])('labels and a period across clock changes are the same in %s', timeZone => {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', ZONE_SCRIPT],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );

  expect(JSON.parse(output)).toEqual({
    label: 'Jan 8',
    dayCount: 90,
    previousPeriod: { startDate: '2026-06-03', endDate: '2026-08-31' },
  });
});
