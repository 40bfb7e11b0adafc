import {
  getAxisValues,
  layOutChart,
} from '../../../src/services/chart/chartLayout';
import {
  buildChartSeries,
  type ChartLine,
  getSparklineValues,
} from '../../../src/services/chart/chartSeries';
import { describePoint } from '../../../src/services/chart/chartText';
import { getWeekdayIndex } from '../../../src/services/dates/days';
import {
  createPeriod,
  createRow,
  createRows,
  createTestHistory,
  TODAY,
} from '../../support/testHistory';

const steadyHistory = createTestHistory();

function getPlottedValues(line: ChartLine | undefined) {
  return line?.points.map(
    ({ plottedValue }) => plottedValue && Number(plottedValue.toFixed(2)),
  );
}

describe.each([
  ['is absent', []],
  [
    'is all zeros',
    [createRow('2027-01-02', { clicks: 0, impressions: 0, position: null })],
  ],
])('a day whose row %s', (_title, middleRows) => {
  const history = createTestHistory([
    createRow('2027-01-01'),
    ...middleRows,
    ...createRows('2027-01-03', '2027-01-06'),
  ]);
  const range = createPeriod('2027-01-01', '2027-01-03');

  test.each([
    ['clicks', [10, 0, 10]],
    ['ctr', [0.05, null, 0.05]],
    ['position', [5, null, 5]],
  ] as const)('plots %s as %j', (metric, expected) => {
    expect(
      getPlottedValues(buildChartSeries(history, { metric, range }).current),
    ).toEqual(expected);
  });

  test('keeps the comparison line aligned', () => {
    const { comparison } = buildChartSeries(history, {
      metric: 'clicks',
      range: createPeriod('2027-01-04', '2027-01-06'),
      compareRange: range,
    });

    expect(getPlottedValues(comparison)).toEqual([10, 0, 10]);
  });
});

describe('partial buckets', () => {
  const weeklyOptions = {
    metric: 'clicks',
    range: createPeriod('2026-12-12', '2027-01-06'),
    grouping: 'week',
  } as const;

  test('a partial week is plotted as a whole one', () => {
    expect(
      getPlottedValues(buildChartSeries(steadyHistory, weeklyOptions).current),
    ).toEqual([70, 70, 70, 70, 70]);
  });

  test('a partial week of quiet weekdays does not look like a fall', () => {
    const history = createTestHistory(
      createRows('2026-12-01', '2027-01-06').map(({ date }) =>
        createRow(date, { clicks: getWeekdayIndex(date) < 5 ? 100 : 10 }),
      ),
    );

    expect(
      getPlottedValues(buildChartSeries(history, weeklyOptions).current),
    ).toEqual([520, 520, 520, 520, 520]);
  });

  test('a real fall in a partial week stays visible', () => {
    const history = createTestHistory([
      ...createRows('2026-12-01', '2027-01-03'),
      ...createRows('2027-01-04', '2027-01-06', { clicks: 5 }),
    ]);

    expect(
      getPlottedValues(buildChartSeries(history, weeklyOptions).current)?.at(
        -1,
      ),
    ).toBe(37.86);
  });

  test('unfinished days do not pull a month down', () => {
    const history = createTestHistory([
      ...createRows('2026-12-01', '2027-01-06'),
      createRow('2027-01-07', { clicks: 1 }),
    ]);
    const { current } = buildChartSeries(history, {
      metric: 'clicks',
      range: createPeriod('2026-12-01', '2027-01-07'),
      grouping: 'month',
    });

    expect(getPlottedValues(current)).toEqual([310, 310]);
  });

  test('the readout of a partial week gives its real count', () => {
    expect(
      describePoint(
        buildChartSeries(steadyHistory, weeklyOptions),
        4,
        'en-US',
        TODAY,
      ),
    ).toEqual({
      dateText: 'Jan 4 – Jan 6',
      valueText: '30',
      note: '3 of 7 days',
    });
  });
});

test('whole months are compared month by month', () => {
  const { comparison } = buildChartSeries(steadyHistory, {
    metric: 'clicks',
    range: createPeriod('2026-04-01', '2026-06-30'),
    compareRange: createPeriod('2026-01-01', '2026-03-31'),
    grouping: 'month',
  });

  expect(getPlottedValues(comparison)).toEqual([310, 280, 310]);
});

test('the line of a shorter comparison ends with its last day', () => {
  const { comparison } = buildChartSeries(steadyHistory, {
    metric: 'clicks',
    range: createPeriod('2026-12-01', '2026-12-14'),
    compareRange: createPeriod('2026-11-01', '2026-11-07'),
  });

  expect(comparison?.points).toHaveLength(7);
});

test('each sparkline value of 90 days covers a whole week', () => {
  const range = createPeriod('2026-10-09', '2027-01-06');

  expect(getSparklineValues(steadyHistory, 'clicks', range)).toEqual(
    Array(22).fill(70),
  );
});

test.each([
  ['clicks', 530, [0, 200, 400, 600]],
  ['clicks', 4, [0, 2, 4]],
  ['clicks', 0, [0, 1, 2]],
  ['position', 11.4, [1, 4, 8, 12]],
  ['position', 1, [1, 2]],
] as const)('the axis of %s up to %d is %j', (metric, maxValue, expected) => {
  expect(getAxisValues(metric, maxValue)).toEqual(expected);
});

test('position 1 is at the top of the plot', () => {
  const series = buildChartSeries(steadyHistory, {
    metric: 'position',
    range: createPeriod('2027-01-01', '2027-01-06'),
  });

  const { valueLabels, plot } = layOutChart(
    series,
    { width: 300, height: 160 },
    'en-US',
  );

  expect(valueLabels[0]).toEqual({ text: '1', offset: plot.top });
});
