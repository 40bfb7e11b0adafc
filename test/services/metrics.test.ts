import {
  describeChange,
  describePositionMove,
} from '../../src/services/changeFormat';
import {
  formatMetric,
  formatRowDetails,
} from '../../src/services/metricFormat';
import { computeChange } from '../../src/services/metrics';
import { summarizeMetric } from '../../src/services/metricSummary';
import { createPeriod, createTestHistory } from '../support/testHistory';

test.each([
  ['clicks', 1182, 1000, '↑ 18.2%', 'positive'],
  ['clicks', 0, 40, '↓ 100%', 'negative'],
  ['clicks', 510, 100, '↑ 410%', 'positive'],
  ['clicks', 5, 0, 'new', 'positive'],
  ['clicks', 0, 0, '0%', 'neutral'],
  ['clicks', 100001, 100000, '0%', 'neutral'],
  ['ctr', 0.05, null, 'new', 'positive'],
  ['position', 9, 10, '10.0% better', 'positive'],
  ['position', 11, 10, '10.0% worse', 'negative'],
] as const)(
  '%s of %d after %s reads "%s"',
  (metric, current, previous, text, tone) => {
    const change = computeChange(metric, current, previous)!;

    expect(describeChange(change, 'en-US')).toMatchObject({ text, tone });
  },
);

test('a metric without a current value has no change', () => {
  expect(computeChange('position', null, 8)).toBeNull();
});

test.each([
  [4.1, 18.2, '↑ 14.1'],
  [12.6, 10.3, '↓ 2.3'],
  [3.21, 3.2, '0.0'],
])(
  'a move to position %d from %d reads "%s"',
  (current, previous, expected) => {
    expect(describePositionMove(current, previous, 'en-US').text).toBe(
      expected,
    );
  },
);

test('periods of unequal length compare daily averages', () => {
  const periods = {
    range: createPeriod('2026-12-01', '2026-12-14'),
    compareRange: createPeriod('2026-11-01', '2026-11-07'),
  };

  expect(
    summarizeMetric(createTestHistory(), 'clicks', periods, 'en-US'),
  ).toMatchObject({
    valueText: '140',
    change: { text: '0%' },
  });
});

test.each([
  ['clicks', 99999, 'short', '99,999'],
  ['clicks', 100000, 'short', '100K'],
  ['clicks', 999600, 'short', '1M'],
  ['impressions', 1254000, 'short', '1.25M'],
  ['impressions', 386214, 'exact', '386,214'],
  ['clicks', 7500, 'axis', '7.5K'],
  ['ctr', 0.05446, 'short', '5.4%'],
  ['ctr', 0.05446, 'exact', '5.45%'],
  ['ctr', null, 'short', '—'],
  ['position', 3.366, 'exact', '3.37'],
  ['position', null, 'short', '—'],
] as const)(
  '%s of %s in the %s style is "%s"',
  (metric, value, style, expected) => {
    expect(formatMetric(metric, value, 'en-US', style)).toBe(expected);
  },
);

test('numbers follow the locale', () => {
  expect(formatMetric('clicks', 12480, 'de-DE')).toBe('12.480');
});

test('the details of a row omit a missing position', () => {
  const metrics = {
    clicks: 141,
    impressions: 6120,
    ctr: 0.023,
    position: null,
  };

  expect(formatRowDetails(metrics, 'en-US')).toBe(
    '6,120 impressions · 2.3%\u00a0CTR',
  );
});
