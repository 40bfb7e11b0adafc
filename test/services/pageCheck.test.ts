import { millisecondsInMinute } from 'date-fns/constants';
import { applyBatchResult, isCheckDue } from '../../src/services/pageCheck';
import type { SitemapCoverage } from '../../src/types';
import { createCoverage, SITEMAP_URL } from '../support/testSitemaps';

const CHECK = {
  sitemap: {
    accountId: 'ana',
    siteUrl: 'sc-domain:example.com',
    path: SITEMAP_URL,
  },
  checkedCount: 0,
  remainingCount: 100,
};

function countRemainingAfterBatch(counts: Partial<SitemapCoverage>) {
  return applyBatchResult(CHECK, {
    checkedCount: 60,
    failedCount: 0,
    isLimitReached: false,
    coverage: createCoverage(counts),
  }).remainingCount;
}

test('pages that were added to the sitemap extend a check', () => {
  expect(countRemainingAfterBatch({ uncheckedCount: 55 })).toBe(55);
});

test('unindexed pages that became due again do not extend a check', () => {
  expect(
    countRemainingAfterBatch({ uncheckedCount: 40, recheckCount: 900 }),
  ).toBe(40);
});

test('pages that were inspected elsewhere shorten a check', () => {
  expect(countRemainingAfterBatch({ uncheckedCount: 5 })).toBe(5);
});

test('a check that a restart interrupted is due at once', () => {
  expect(isCheckDue(CHECK, false, 0)).toBe(true);
});

test.each([
  [59, false],
  [60, true],
])(
  '%i minutes after Google’s limit, a check is due: %s',
  (minutes, expected) => {
    const pause = {
      failure: { code: 'inspection_limit_reached' as const, message: '' },
      time: 0,
    };

    expect(
      isCheckDue({ ...CHECK, pause }, true, minutes * millisecondsInMinute),
    ).toBe(expected);
  },
);
