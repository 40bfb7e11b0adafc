import type { Inspection, Sitemap, SitemapCoverage } from '../../src/types';
import type { TestRuntime } from './testRuntime';

export const SITEMAP_URL = 'https://example.com/sitemap.xml';
export const PAGE_URL = 'https://example.com/guide';

export function createSitemap(overrides: Partial<Sitemap> = {}): Sitemap {
  return {
    path: SITEMAP_URL,
    type: 'sitemap',
    lastSubmitted: '2027-01-04T12:00:00Z',
    lastDownloaded: '2027-01-05T12:00:00Z',
    isPending: false,
    isIndex: false,
    submitted: 248,
    imageCount: 0,
    videoCount: 0,
    newsCount: 0,
    warnings: 0,
    errors: 0,
    ...overrides,
  };
}

/** By default: 248 pages, of which 100 are indexed and 148 are unchecked. */
export function createCoverage(
  overrides: Partial<SitemapCoverage> = {},
): SitemapCoverage {
  return {
    status: 'ready',
    countedAt: '2027-01-07T10:30:00Z',
    urlCount: 248,
    indexedCount: 100,
    notIndexedCount: 0,
    uncheckedCount: 148,
    recheckCount: 0,
    skippedCount: 0,
    remainingAllowance: 1800,
    reasons: [],
    children: [],
    ...overrides,
  };
}

export const UNKNOWN_COUNTS = {
  countedAt: undefined,
  urlCount: 0,
  indexedCount: 0,
  notIndexedCount: 0,
  uncheckedCount: 0,
};

export function createInspection(
  overrides: Partial<Inspection> = {},
): Inspection {
  return {
    url: PAGE_URL,
    verdict: 'PASS',
    coverageState: 'Submitted and indexed',
    robotsTxtState: 'ALLOWED',
    indexingState: 'INDEXING_ALLOWED',
    crawledAs: 'MOBILE',
    lastCrawlTime: '2027-01-03T10:30:00Z',
    googleCanonical: PAGE_URL,
    checkedAt: '2027-01-09T17:00:00Z',
    ...overrides,
  };
}

/** Serves one sitemap. A batch finds up to 60 of its unchecked pages indexed. */
export function setSitemapHandlers({ dependencies: { server } }: TestRuntime) {
  const coverage = createCoverage();
  server.setHandler('GET /sitemaps', () => ({ sitemaps: [createSitemap()] }));
  server.setHandler('POST /sitemaps/coverage', () => coverage);
  server.setHandler('POST /inspect', ({ body }) =>
    createInspection({ url: body.url }),
  );
  server.setHandler('POST /inspect/stored', () => ({}));
  server.setHandler('POST /sitemaps/check', ({ body }) => {
    const checkedCount = Math.min(body.maxCount, 60);
    coverage.indexedCount += checkedCount;
    coverage.uncheckedCount -= checkedCount;
    return { checkedCount, failedCount: 0, isLimitReached: false, coverage };
  });
}
