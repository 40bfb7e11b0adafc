import { DAY_MS, getCalendar } from '../calendar';
import { createRandom } from '../random';
import type { Coverage } from '../sites/content';
import type { Site } from '../sites/Site';

const MOBILE_CRAWL_SHARE = 0.95;

interface IndexStatus {
  verdict: 'PASS' | 'NEUTRAL' | 'FAIL';
  coverageState: string;
  robotsTxtState: string;
  indexingState: string;
  pageFetchState: string;
  lastCrawlTime?: string;
  crawledAs?: 'MOBILE' | 'DESKTOP';
  googleCanonical?: string;
  userCanonical?: string;
  sitemap?: string[];
  referringUrls?: string[];
}

const UNKNOWN_URL: IndexStatus = {
  verdict: 'NEUTRAL',
  coverageState: 'URL is unknown to Google',
  robotsTxtState: 'ROBOTS_TXT_STATE_UNSPECIFIED',
  indexingState: 'INDEXING_STATE_UNSPECIFIED',
  pageFetchState: 'PAGE_FETCH_STATE_UNSPECIFIED',
};

const CRAWLED: IndexStatus = {
  verdict: 'NEUTRAL',
  coverageState: 'Crawled - currently not indexed',
  robotsTxtState: 'ALLOWED',
  indexingState: 'INDEXING_ALLOWED',
  pageFetchState: 'SUCCESSFUL',
};

const FETCH_FAILED: IndexStatus = { ...UNKNOWN_URL, robotsTxtState: 'ALLOWED' };

const STATUSES: Record<Coverage, IndexStatus> = {
  indexed: {
    ...CRAWLED,
    verdict: 'PASS',
    coverageState: 'Submitted and indexed',
  },
  crawled: CRAWLED,
  discovered: {
    ...UNKNOWN_URL,
    coverageState: 'Discovered - currently not indexed',
  },
  redirect: { ...CRAWLED, coverageState: 'Page with redirect' },
  alternate: {
    ...CRAWLED,
    coverageState: 'Alternate page with proper canonical tag',
  },
  duplicate: {
    ...CRAWLED,
    coverageState: 'Duplicate without user-selected canonical',
  },
  noindex: {
    ...CRAWLED,
    coverageState: 'Excluded by ‘noindex’ tag',
    indexingState: 'BLOCKED_BY_META_TAG',
  },
  notFound: {
    ...FETCH_FAILED,
    coverageState: 'Not found (404)',
    pageFetchState: 'NOT_FOUND',
  },
  blocked: {
    ...FETCH_FAILED,
    coverageState: 'Blocked by robots.txt',
    robotsTxtState: 'DISALLOWED',
    pageFetchState: 'BLOCKED_ROBOTS_TXT',
  },
  serverError: {
    ...FETCH_FAILED,
    verdict: 'FAIL',
    coverageState: 'Server error (5xx)',
    pageFetchState: 'SERVER_ERROR',
  },
};

function getCanonicals(
  coverage: Coverage,
  url: string,
  homeUrl: string,
): Pick<IndexStatus, 'googleCanonical' | 'userCanonical'> {
  switch (coverage) {
    case 'indexed':
    case 'crawled':
      return { googleCanonical: url, userCanonical: url };
    case 'redirect':
    case 'alternate':
      return { googleCanonical: homeUrl, userCanonical: homeUrl };
    case 'duplicate':
      return { googleCanonical: homeUrl };
    default:
      return {};
  }
}

/** Returns the `indexStatusResult` of `url`, which must be inside `site`. */
export function getIndexStatus(site: Site, url: string): IndexStatus {
  const page = site.findPage(url);
  if (!page) {
    return UNKNOWN_URL;
  }
  const { coverage, sitemapPath } = page;
  const status = {
    ...STATUSES[coverage],
    sitemap: sitemapPath ? [site.baseUrl + sitemapPath] : undefined,
  };
  if (coverage === 'discovered') {
    return status;
  }
  const random = createRandom(site.seed, url);
  const crawlDay =
    getCalendar(Date.now()).today -
    random(0.5, coverage === 'indexed' ? 9 : 60);
  return {
    ...status,
    ...getCanonicals(coverage, new URL(url).href, site.baseUrl),
    lastCrawlTime: new Date(crawlDay * DAY_MS)
      .toISOString()
      .replace(/\.\d+/, ''),
    crawledAs: random() < MOBILE_CRAWL_SHARE ? 'MOBILE' : 'DESKTOP',
    referringUrls: [site.baseUrl],
  };
}
