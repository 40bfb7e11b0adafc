import { createRandom, pickItem } from '../random';
import { getPhrase, toSlug } from './phrases';
import { flattenSitemaps, listSitemapPaths } from './sitemapSpecs';
import type { QuerySpec, SiteSpec } from './types';

const LOST_QUERY_SHARE = 0.02;
const COMPETING_PAGE_INTERVAL = 7;
const COMPETING_QUERY_LIMIT = 500;
const DEFAULT_VISIBLE_SHARE = 0.85;

/** The states of pages without impressions; repeats set the proportions. */
const COVERAGE_SAMPLE = [
  'indexed',
  'indexed',
  'indexed',
  'indexed',
  'indexed',
  'crawled',
  'crawled',
  'crawled',
  'discovered',
  'discovered',
  'redirect',
  'redirect',
  'noindex',
  'notFound',
  'alternate',
  'duplicate',
  'blocked',
  'serverError',
] as const;

export type Coverage = (typeof COVERAGE_SAMPLE)[number];

export interface Page {
  coverage: Coverage;
  /** Whether anonymized queries show the page. */
  isVisible: boolean;
  sitemapPath?: string;
}

export interface SiteContent {
  queries: QuerySpec[];
  /** Queries without impressions in the latest 28 final days. */
  lostQueries: QuerySpec[];
  /** Every page that Google knows, by path relative to the base URL. */
  pages: Map<string, Page>;
}

function createQueries(
  { featuredQueries = [], niche }: SiteSpec,
  count: number,
): QuerySpec[] {
  const queries = new Map(featuredQueries.map(query => [query.text, query]));
  for (let index = 0; queries.size < count; index += 1) {
    const { text, topic } = getPhrase(niche, index);
    const paths = [niche.directory + toSlug(topic)];
    if (
      index < COMPETING_QUERY_LIMIT &&
      index % COMPETING_PAGE_INTERVAL === 1
    ) {
      paths.push(`guides/${toSlug(text)}`);
    }
    queries.set(text, queries.get(text) ?? { text, paths });
  }
  return [...queries.values()];
}

function createPages(
  spec: SiteSpec,
  queries: QuerySpec[],
  seed: number,
): Map<string, Page> {
  const random = createRandom(seed, spec.siteUrl, 'pages');
  const hasTraffic = spec.dailyClicks > 0;
  const pages = new Map<string, Page>();
  const files = flattenSitemaps(spec.sitemaps).filter(file => !file.children);
  for (const file of files) {
    for (const path of listSitemapPaths(file, spec.niche)) {
      const isVisible =
        hasTraffic && random() < (file.visibleShare ?? DEFAULT_VISIBLE_SHARE);
      const coverage = isVisible
        ? 'indexed'
        : pickItem(random, COVERAGE_SAMPLE);
      pages.set(path, { coverage, isVisible, sitemapPath: file.path });
    }
  }
  for (const path of new Set(['', ...queries.flatMap(query => query.paths)])) {
    pages.set(path, {
      ...pages.get(path),
      coverage: 'indexed',
      isVisible: hasTraffic,
    });
  }
  return pages;
}

export function createSiteContent(spec: SiteSpec, seed: number): SiteContent {
  const lostCount = Math.round(spec.queryCount * LOST_QUERY_SHARE);
  const queries = createQueries(spec, spec.queryCount + lostCount);
  return {
    queries: queries.slice(0, spec.queryCount),
    lostQueries: queries.slice(spec.queryCount),
    pages: createPages(spec, queries, seed),
  };
}
