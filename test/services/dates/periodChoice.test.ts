import {
  canStepChoice,
  DEFAULT_PERIOD_CHOICE,
  type PeriodChoice,
  resolvePeriods,
} from '../../../src/services/dates/periodChoice';
import { createReportScope } from '../../../src/services/reportScope';
import {
  createPeriod,
  createRows,
  createTestHistory,
} from '../../support/testHistory';

const fullHistory = createTestHistory();

function createChoice(overrides: Partial<PeriodChoice>): PeriodChoice {
  return { ...DEFAULT_PERIOD_CHOICE, isComparing: true, ...overrides };
}

function resolveChoice(
  overrides: Partial<PeriodChoice>,
  history = fullHistory,
) {
  return resolvePeriods(createChoice(overrides), history);
}

function createHistoryThrough(latestFinalDate: string) {
  return createTestHistory(
    createRows('2025-09-09', latestFinalDate),
    latestFinalDate,
  );
}

describe('presets', () => {
  test.each([
    ['last7Days', '2026-12-31', '2027-01-06'],
    ['last28Days', '2026-12-10', '2027-01-06'],
    ['last90Days', '2026-10-09', '2027-01-06'],
    ['latestDay', '2027-01-06', '2027-01-06'],
    ['lastWeek', '2026-12-28', '2027-01-03'],
    ['thisMonth', '2027-01-01', '2027-01-06'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['yearToDate', '2027-01-01', '2027-01-06'],
    ['last12Months', '2026-01-07', '2027-01-06'],
    ['allTime', '2025-09-09', '2027-01-06'],
  ] as const)('%s runs from %s to %s', (base, startDate, endDate) => {
    expect(resolveChoice({ base }).range).toEqual({ startDate, endDate });
  });

  test('a preset moves with new data', () => {
    const { range } = resolveChoice(
      { base: 'last7Days' },
      createHistoryThrough('2027-01-07'),
    );

    expect(range).toEqual(createPeriod('2027-01-01', '2027-01-07'));
  });

  test('this month omits its last days while they are unfinished', () => {
    const { range } = resolveChoice(
      { base: 'thisMonth' },
      createTestHistory(createRows('2025-09-09', '2026-12-31'), '2026-12-29'),
    );

    expect(range).toEqual(createPeriod('2026-12-01', '2026-12-29'));
  });

  test('last month is the month that ends on the latest final day', () => {
    const { range } = resolveChoice(
      { base: 'lastMonth' },
      createHistoryThrough('2026-12-31'),
    );

    expect(range).toEqual(createPeriod('2026-12-01', '2026-12-31'));
  });

  test('last week is the week that ends on the latest final day', () => {
    const { range } = resolveChoice(
      { base: 'lastWeek' },
      createHistoryThrough('2027-01-03'),
    );

    expect(range).toEqual(createPeriod('2026-12-28', '2027-01-03'));
  });
});

describe('stepping', () => {
  test.each([
    ['7 days by their length', 'last7Days', -1, '2026-12-24', '2026-12-30'],
    ['a single day by a day', 'latestDay', -2, '2027-01-04', '2027-01-04'],
    ['to an unfinished day', 'latestDay', 1, '2027-01-07', '2027-01-07'],
    ['a month by a month', 'lastMonth', -1, '2026-11-01', '2026-11-30'],
    [
      'this month to a whole month',
      'thisMonth',
      -1,
      '2026-12-01',
      '2026-12-31',
    ],
    [
      'last month to the final days of this one',
      'lastMonth',
      1,
      '2027-01-01',
      '2027-01-06',
    ],
    [
      'a quarter by three months',
      createPeriod('2026-04-01', '2026-06-30'),
      -1,
      '2026-01-01',
      '2026-03-31',
    ],
  ] as const)('steps %s', (_title, base, stepCount, startDate, endDate) => {
    expect(resolveChoice({ base, stepCount }).range).toEqual({
      startDate,
      endDate,
    });
  });

  test('28 days that equal February still step by 28 days', () => {
    const { range } = resolveChoice(
      { base: 'last28Days', stepCount: -1 },
      createHistoryThrough('2026-02-28'),
    );

    expect(range).toEqual(createPeriod('2026-01-04', '2026-01-31'));
  });

  test.each([
    ['last28Days', 1, false],
    ['last28Days', -1, true],
    ['latestDay', 1, true],
    ['allTime', -1, false],
  ] as const)('%s can step by %i: %s', (base, direction, expected) => {
    expect(canStepChoice(createChoice({ base }), direction, fullHistory)).toBe(
      expected,
    );
  });

  test('a step omits the days before the oldest known one', () => {
    const { range } = resolveChoice({ base: 'last12Months', stepCount: -1 });

    expect(range).toEqual(createPeriod('2025-09-09', '2026-01-06'));
  });
});

describe('comparison', () => {
  test.each([
    ['previous', 'last7Days', '2026-12-24', '2026-12-30'],
    ['previous', 'lastMonth', '2026-10-31', '2026-11-30'],
    ['lastYear', 'last7Days', '2026-01-01', '2026-01-07'],
    ['lastYear', 'lastMonth', '2025-12-01', '2025-12-31'],
  ] as const)(
    '%s for %s runs from %s to %s',
    (comparison, base, startDate, endDate) => {
      expect(resolveChoice({ base, comparison }).compareRange).toEqual({
        startDate,
        endDate,
      });
    },
  );

  test('has no compareRange while it is switched off', () => {
    expect(resolveChoice({ isComparing: false }).compareRange).toBeUndefined();
  });

  test('is refused if it begins before the oldest known day', () => {
    expect(resolveChoice({ base: 'last12Months' })).toMatchObject({
      compareRange: undefined,
      comparison: { status: 'beforeHistory' },
    });
  });

  test('is refused if the range has an unfinished day', () => {
    expect(
      resolveChoice({ base: createPeriod('2027-01-01', '2027-01-07') }),
    ).toMatchObject({
      compareRange: undefined,
      comparison: { status: 'unfinished' },
    });
  });

  test('is available for the time before a new property had traffic', () => {
    const history = createTestHistory(createRows('2026-12-17', '2027-01-06'));

    expect(resolveChoice({}, history).comparison.status).toBe('available');
  });

  test('is left out of a list request once Google has dropped its days', () => {
    const property = {
      accountId: 'account-1',
      siteUrl: 'sc-domain:example.com',
    };
    const periods = resolveChoice({
      comparison: createPeriod('2025-09-09', '2025-10-06'),
    });

    const scope = createReportScope(property, 'web', periods, '2027-01-20');

    expect(scope.compareRange).toBeUndefined();
  });
});
