import fc from 'fast-check';
import { buildChartSeries } from '../../../src/services/chart/chartSeries';
import {
  aggregatePeriod,
  mergeHistory,
} from '../../../src/services/dailyHistory';
import { getWeekdayIndex, shiftByDays } from '../../../src/services/dates/days';
import {
  countDays,
  getLastYearPeriod,
  getMonthPeriod,
  getPreviousPeriod,
  getTrailingPeriod,
  isWholeMonths,
  shiftPeriodByMonths,
} from '../../../src/services/dates/periods';
import {
  createRow,
  createTestHistory,
  LATEST_FINAL_DATE,
  TODAY,
} from '../../support/testHistory';

fc.configureGlobal({ seed: 20270109, numRuns: 100 });

const anyDay = fc
  .integer({ min: -120, max: 0 })
  .map(offset => shiftByDays(LATEST_FINAL_DATE, offset));
const anyPeriod = fc
  .tuple(anyDay, fc.integer({ min: 1, max: 1200 }))
  .map(([endDate, dayCount]) => getTrailingPeriod(endDate, dayCount));
const anyRows = fc
  .uniqueArray(
    fc.record({
      date: anyDay,
      clicks: fc.nat(1000),
      impressions: fc.integer({ min: 1000, max: 100000 }),
      position: fc.integer({ min: 1, max: 100 }),
    }),
    { selector: row => row.date, minLength: 2, maxLength: 60, size: 'max' },
  )
  .map(rows =>
    rows
      .sort((first, second) => first.date.localeCompare(second.date))
      .map(row => createRow(row.date, row)),
  );

test('the previous period has the same length', () => {
  fc.assert(
    fc.property(anyPeriod, period => {
      expect(countDays(getPreviousPeriod(period))).toBe(countDays(period));
    }),
  );
});

test('the previous period ends on the day before the start', () => {
  fc.assert(
    fc.property(anyPeriod, period => {
      expect(shiftByDays(getPreviousPeriod(period).endDate, 1)).toBe(
        period.startDate,
      );
    }),
  );
});

test('last year starts on the same weekday, except for whole months', () => {
  fc.assert(
    fc.property(
      anyPeriod.filter(period => !isWholeMonths(period)),
      period => {
        expect(getWeekdayIndex(getLastYearPeriod(period).startDate)).toBe(
          getWeekdayIndex(period.startDate),
        );
      },
    ),
  );
});

test('a shifted month is a whole month', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.integer({ min: -60, max: 60 }),
      (day, monthCount) => {
        const shifted = shiftPeriodByMonths(getMonthPeriod(day), monthCount);

        expect(shifted).toEqual(getMonthPeriod(shifted.startDate));
      },
    ),
  );
});

test('the clicks of a period are the sum of its rows', () => {
  fc.assert(
    fc.property(anyRows, anyPeriod, (rows, period) => {
      const expected = rows
        .filter(
          row => row.date >= period.startDate && row.date <= period.endDate,
        )
        .reduce((sum, row) => sum + row.clicks, 0);

      expect(aggregatePeriod(createTestHistory(rows), period).clicks).toBe(
        expected,
      );
    }),
  );
});

test.each(['day', 'week', 'month'] as const)(
  'the points by %s add up to the total',
  grouping => {
    fc.assert(
      fc.property(anyRows, anyPeriod, (rows, range) => {
        const history = createTestHistory(rows);
        const { current } = buildChartSeries(history, {
          metric: 'clicks',
          range,
          grouping,
        });

        const actual = current.points.reduce(
          (sum, point) => sum + point.value!,
          0,
        );

        expect(actual).toBe(aggregatePeriod(history, range).clicks);
      }),
    );
  },
);

test('two merged reports give the same history as one', () => {
  fc.assert(
    fc.property(anyRows, fc.nat(), (rows, seed) => {
      const splitIndex = 1 + (seed % (rows.length - 1));
      const stored = createTestHistory(rows.slice(0, splitIndex));
      const report = {
        rows: rows.slice(splitIndex),
        latestFinalDate: LATEST_FINAL_DATE,
      };

      expect(mergeHistory(stored, report, TODAY)).toEqual(
        createTestHistory(rows),
      );
    }),
  );
});
