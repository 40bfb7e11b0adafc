import {
  aggregatePeriod,
  findLastDayBeforeSilence,
  getFetchRange,
  mergeHistory,
  zDailyHistory,
} from '../../src/services/dailyHistory';
import {
  createPeriod,
  createRow,
  createRows,
  createTestHistory,
  TODAY,
} from '../support/testHistory';

describe('getFetchRange', () => {
  test('covers all 16 months at first', () => {
    expect(getFetchRange(undefined, TODAY)).toEqual(
      createPeriod('2025-09-02', TODAY),
    );
  });

  test('starts ten days before the latest stored final day', () => {
    expect(getFetchRange(createTestHistory(), TODAY)).toEqual(
      createPeriod('2026-12-27', TODAY),
    );
  });

  test('covers all 16 months again while the history is empty', () => {
    expect(getFetchRange(createTestHistory([]), TODAY).startDate).toBe(
      '2025-09-02',
    );
  });
});

describe('mergeHistory', () => {
  const stored = createTestHistory(createRows('2027-01-03', '2027-01-07'));

  test('replaces the days from the first row on and keeps older ones', () => {
    const rows = createRows('2027-01-06', '2027-01-08', { clicks: 12 });

    expect(mergeHistory(stored, { rows }, TODAY).clicks).toEqual([
      10, 10, 10, 12, 12, 12,
    ]);
  });

  test('fills the days between the stored ones and the first row with 0', () => {
    const rows = [createRow('2027-01-09', { clicks: 3 })];

    expect(mergeHistory(stored, { rows }, TODAY).clicks).toEqual([
      10, 10, 10, 10, 10, 0, 3,
    ]);
  });

  test('takes a report that starts before the stored days', () => {
    const rows = createRows('2027-01-01', '2027-01-02', { clicks: 4 });

    expect(mergeHistory(stored, { rows }, TODAY)).toMatchObject({
      firstDate: '2027-01-01',
      clicks: [4, 4],
    });
  });

  test('changes nothing for a report without rows', () => {
    expect(mergeHistory(stored, { rows: [] }, TODAY)).toEqual(stored);
  });

  test('keeps days that Google has dropped', () => {
    const rows = createRows('2026-12-27', '2027-06-01');

    const merged = mergeHistory(createTestHistory(), { rows }, '2027-06-03');

    expect(aggregatePeriod(merged, createPeriod('2025-09-09')).clicks).toBe(10);
  });

  test('does not take days that were never fetched for days without traffic', () => {
    const rows = createRows('2027-09-09', '2027-09-30');

    expect(mergeHistory(stored, { rows }, '2029-01-09').knownSince).toBe(
      '2027-09-09',
    );
  });
});

describe('aggregatePeriod', () => {
  test('weights position and CTR by impressions', () => {
    const history = createTestHistory([
      createRow('2027-01-01', { clicks: 10, impressions: 200, position: 3 }),
      createRow('2027-01-02', { clicks: 1, impressions: 2, position: 40 }),
    ]);

    expect(
      aggregatePeriod(history, createPeriod('2027-01-01', '2027-01-02')),
    ).toEqual({
      clicks: 11,
      impressions: 202,
      ctr: expect.closeTo(0.0545, 4),
      position: expect.closeTo(3.37, 2),
    });
  });

  test('has no CTR or position without impressions', () => {
    expect(
      aggregatePeriod(createTestHistory([]), createPeriod('2027-01-01')),
    ).toEqual({
      clicks: 0,
      impressions: 0,
      ctr: null,
      position: null,
    });
  });

  test('has no position for a Discover row', () => {
    const history = createTestHistory([
      createRow('2027-01-01', { position: null }),
    ]);

    expect(
      aggregatePeriod(history, createPeriod('2027-01-01')).position,
    ).toBeNull();
  });
});

test.each([
  ['2027-01-04', null],
  ['2027-01-03', '2027-01-03'],
])(
  'with data through %s, the last day before a silence is %s',
  (lastDate, expected) => {
    const history = createTestHistory([
      ...createRows('2026-12-01', lastDate),
      createRow('2027-01-06', { clicks: 0, impressions: 0, position: null }),
    ]);

    expect(findLastDayBeforeSilence(history, TODAY)).toBe(expected);
  },
);

test.each([
  ['columns of different lengths', { clicks: [1, 2] }],
  ['a column that holds text', { clicks: ['1'] }],
  ['an impossible first date', { firstDate: '2027-02-30' }],
])('a stored history with %s is invalid', (_title, damage) => {
  const history = createTestHistory([createRow('2027-01-01')]);

  expect(zDailyHistory.safeParse({ ...history, ...damage }).success).toBe(
    false,
  );
});
