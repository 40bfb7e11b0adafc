import {
  describeCheckOffer,
  describeTimeLeft,
} from '../../../../src/screens/Index/services/checkProgress';
import { createCoverage } from '../../../support/testSitemaps';

test.each([
  [120, 'About 14 seconds left'],
  [3600, 'About 4 minutes left today, the rest tomorrow'],
  [50_000, 'About 4 minutes left today, then 27 more days'],
])('%i remaining pages read "%s"', (remainingCount, expected) => {
  expect(describeTimeLeft(remainingCount, 1800)).toBe(expected);
});

test('the offer of a check that exceeds the daily limit gives its days', () => {
  const coverage = createCoverage({ uncheckedCount: 50_000 });

  expect(describeCheckOffer(coverage, Infinity, 'en-US').note).toContain(
    'Takes about 28 days',
  );
});

test.each([
  [148, Infinity, 'Check 148 remaining pages'],
  [148, 7, 'Check 7 of 148 pages'],
  [1, 7, 'Check 1 remaining page'],
])(
  '%i unchecked pages with %d inspections left: "%s"',
  (uncheckedCount, allowance, expected) => {
    expect(
      describeCheckOffer(createCoverage({ uncheckedCount }), allowance, 'en-US')
        .label,
    ).toBe(expected);
  },
);
