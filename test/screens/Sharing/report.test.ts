import {
  createDailyTable,
  createReport,
  type ReportSource,
} from '../../../src/screens/Sharing/services/report';
import {
  DEFAULT_PERIOD_CHOICE,
  type PeriodChoice,
  resolvePeriods,
} from '../../../src/services/dates/periodChoice';
import {
  createPeriod,
  createRow,
  createTestHistory,
} from '../../support/testHistory';

function createSource(
  choice: Partial<PeriodChoice>,
  history = createTestHistory(),
): ReportSource {
  const periods = resolvePeriods(
    { ...DEFAULT_PERIOD_CHOICE, ...choice },
    history,
  );
  return { propertyName: 'example.com', searchType: 'web', history, periods };
}

test('recent dates have their year', () => {
  expect(createReport(createSource({}), 'en-US')?.periodLabel).toBe(
    'Dec 10, 2026 – Jan 6, 2027',
  );
});

test.each<[Partial<PeriodChoice>, string]>([
  [{}, 'Compared with Nov 12 – Dec 9, 2026'],
  [
    { comparison: createPeriod('2026-10-01', '2026-10-07') },
    'Compared by daily average with Oct 1 – Oct 7, 2026',
  ],
  [
    { base: createPeriod('2027-01-01', '2027-01-08') },
    'Figures after Jan 6 are not final yet',
  ],
])('with the choice %j, the note is "%s"', (choice, expected) => {
  const source = createSource({ ...choice, isComparing: true });

  expect(createReport(source, 'en-US')?.note).toBe(expected);
});

test('a property without traffic has no report', () => {
  expect(
    createReport(createSource({}, createTestHistory([])), 'en-US'),
  ).toBeUndefined();
});

test('the daily table has a row for each day, also without traffic', () => {
  const history = createTestHistory([
    createRow('2027-01-05', { clicks: 1, impressions: 3, position: 4.256 }),
    createRow('2027-01-07'),
  ]);

  const table = createDailyTable(
    createSource({ base: createPeriod('2027-01-05', '2027-01-07') }, history),
  );

  expect([table.headers, ...table.rows]).toEqual([
    ['Date', 'Clicks', 'Impressions', 'CTR (%)', 'Position', 'Status'],
    ['2027-01-05', 1, 3, 33.33, 4.26, 'Final'],
    ['2027-01-06', 0, 0, null, null, 'Final'],
    ['2027-01-07', 10, 200, 5, 5, 'Still counting'],
  ]);
});
