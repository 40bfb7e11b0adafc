import {
  explainCounts,
  getIndexedFigure,
  getTotalFigure,
} from '../../../../src/screens/Index/services/sitemapCounts';
import { getSitemapBadge } from '../../../../src/screens/Index/services/sitemapFacts';
import {
  createCoverage,
  createSitemap,
  SITEMAP_URL,
  UNKNOWN_COUNTS,
} from '../../../support/testSitemaps';

const LOCALE = 'en-US';

describe('the indexed figure', () => {
  test('is a lower bound while a page is unchecked', () => {
    const coverage = createCoverage({ indexedCount: 1102, uncheckedCount: 1 });

    expect(getIndexedFigure(coverage, LOCALE)?.value).toBe('1,102+');
  });

  test('is a lower bound while a child is unread', () => {
    const coverage = createCoverage({
      uncheckedCount: 0,
      children: [{ path: SITEMAP_URL, ...UNKNOWN_COUNTS }],
    });

    expect(getIndexedFigure(coverage, LOCALE)?.value).toBe('100+');
  });

  test('reads "Not checked yet" in place of "0+"', () => {
    expect(
      getIndexedFigure(createCoverage({ indexedCount: 0 }), LOCALE),
    ).toEqual({ label: 'Not checked yet' });
  });

  test('is 0 only after every page was checked', () => {
    const coverage = createCoverage({ indexedCount: 0, uncheckedCount: 0 });

    expect(getIndexedFigure(coverage, LOCALE)?.value).toBe('0');
  });

  test('is unknown before the first count', () => {
    expect(getIndexedFigure(UNKNOWN_COUNTS, LOCALE)).toBeUndefined();
  });

  test('is Google’s own count if that is not 0', () => {
    expect(getIndexedFigure(createCoverage(), LOCALE, 231)?.value).toBe('231');
  });
});

test('the total is that of the file until Google has read it', () => {
  expect(getTotalFigure(createCoverage(), LOCALE, 0)).toEqual({
    value: '248',
    label: 'in the file',
  });
});

describe('the explanation', () => {
  test('names a difference from what Google last read', () => {
    expect(explainCounts(createCoverage(), LOCALE, 240)).toContain(
      'The file now lists 248 pages; Google last read 240.',
    );
  });

  test('does not take skipped entries for a change of the file', () => {
    expect(
      explainCounts(createCoverage({ skippedCount: 2 }), LOCALE, 250),
    ).not.toContain('now lists');
  });
});

test.each([
  [{}, 'Success'],
  [{ warnings: 2 }, '2 warnings'],
  [{ warnings: 2, errors: 1 }, '1 error'],
  [{ isPending: true, errors: 1 }, 'Pending'],
  [{ lastDownloaded: undefined }, 'Pending'],
])('a sitemap with %o has the badge "%s"', (overrides, expected) => {
  expect(getSitemapBadge(createSitemap(overrides), LOCALE).label).toBe(
    expected,
  );
});
