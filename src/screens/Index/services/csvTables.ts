import type { CsvTable } from '../../../services/csv';
import type { PageIndexState, Sitemap, SitemapPage } from '../../../types';
import {
  getKnownCounts,
  PAGE_STATE_ORDER,
  PAGE_STATES,
  type PageCounts,
} from './sitemapCounts';

export function createPagesTable(
  pages: SitemapPage[],
  state: PageIndexState,
): CsvTable {
  return {
    headers: ['Page', 'Status', 'Coverage', 'Checked'],
    rows: pages.map(({ url, coverageState, checkedAt }) => [
      url,
      PAGE_STATES[state].label,
      coverageState,
      checkedAt,
    ]),
  };
}

/** `coverages` is in the order of `sitemaps`. An unknown count is an empty cell. */
export function createSitemapsTable(
  sitemaps: Sitemap[],
  coverages: (PageCounts | undefined)[],
): CsvTable {
  const states = PAGE_STATE_ORDER.map(state => PAGE_STATES[state]);
  return {
    headers: [
      'Sitemap',
      'Last submitted',
      'Last read',
      'Submitted',
      ...states.map(({ label }) => label),
      'Warnings',
      'Errors',
    ],
    rows: sitemaps.map((sitemap, index) => [
      sitemap.path,
      sitemap.lastSubmitted,
      sitemap.lastDownloaded,
      sitemap.submitted || undefined,
      ...states.map(
        ({ countKey }) => getKnownCounts(coverages[index])?.[countKey],
      ),
      sitemap.warnings,
      sitemap.errors,
    ]),
  };
}
