import { TEST_SITES } from '../../testLogins';
import { COFFEE, HIKING } from './niches';
import { defineSitemap } from './sitemapSpecs';
import type { PropertySpec, QuerySpec, SiteSpec } from './types';

/** Query, previous position, current position and ranking pages. */
const TOP_QUERIES: [string, number, number, ...string[]][] = [
  [
    'winter hiking layers',
    18.2,
    4.1,
    'guides/winter-layering',
    'gear/base-layers',
  ],
  ['ultralight tent for two', 12.9, 12.6, 'gear/ultralight-tents'],
  ['day hike packing list', 2.6, 2.4, 'guides/day-hike-checklist'],
  ['how to wash a down jacket', 8.1, 8.4, 'guides/washing-down'],
  ['first backpacking trip', 11.8, 11.3, 'guides/first-overnight-trip'],
  ['snowshoe sizing chart', 9.7, 3.9, 'gear/snowshoe-sizing'],
  [
    'merino vs synthetic base layer',
    7.2,
    7.9,
    'gear/base-layers',
    'guides/winter-layering',
    'guides/washing-merino',
  ],
  ['best backpacking water filter', 6.4, 14.8, 'gear/water-filters'],
  ['microspikes vs crampons', 15.9, 6.3, 'gear/winter-traction'],
  ['trail runners vs boots', 4.8, 5.1, 'gear/trail-runners-vs-boots'],
  ['best hiking gaiters', 14.8, 8.2, 'gear/gaiters'],
  ['r value sleeping pad', 6.3, 6, 'guides/r-value-explained'],
  ['cold soak recipes', 21.4, 13, 'food/cold-soak-recipes'],
  ['bear canister sizes', 3.1, 3.2, 'gear/bear-canisters'],
  ['how to treat blisters hiking', 9.5, 17.2, 'guides/blister-care'],
  ['hand warmers for hiking', 11.6, 7.4, 'gear/hand-warmers'],
  ['how to read a topo map', 2.9, 6.8, 'guides/reading-topo-maps'],
  ['four season tent', 24, 19.1, 'gear/four-season-tents'],
  ['coastal loop trail', 15.1, 15.5, 'trails/coastal-loop'],
  ['how to cross a river safely', 16.9, 16.4, 'guides/river-crossings'],
  ['trailnotes', 1.1, 1.1, '', 'about'],
];

const featuredQueries = TOP_QUERIES.map(
  ([text, previous, current, ...paths]): QuerySpec => ({
    text,
    paths,
    positions: [previous, current],
  }),
);

function listFeaturedPaths(pattern: RegExp): string[] {
  return featuredQueries
    .flatMap(query => query.paths)
    .filter(path => pattern.test(path));
}

export const BLOG_SITE: SiteSpec = {
  siteUrl: TEST_SITES.blog,
  niche: HIKING,
  queryCount: 300,
  dailyClicks: 435,
  recentChange: 0.2,
  featuredQueries,
  sitemaps: [
    {
      path: 'sitemap_index.xml',
      format: 'index',
      submittedDaysAgo: 9,
      mediaCounts: { image: 515, video: 12 },
      children: [
        defineSitemap('post-sitemap.xml', 'guides/', 1010, {
          fixedPaths: listFeaturedPaths(/^(guides|food|trails)\//),
          visibleShare: 0.89,
          mediaCounts: { image: 515, video: 12 },
        }),
        defineSitemap('page-sitemap.xml', 'checklists/', 64, {
          fixedPaths: ['', 'about', 'contact', 'newsletter', 'start-here'],
          visibleShare: 0.95,
        }),
        defineSitemap('tag-sitemap.xml', 'tag/', 210, { visibleShare: 0.66 }),
      ],
    },
    defineSitemap('gear/sitemap.xml', 'gear/', 312, {
      fixedPaths: listFeaturedPaths(/^gear\//),
      visibleShare: 0.72,
      warningCount: 2,
      submittedDaysAgo: 25,
    }),
    defineSitemap('archive/sitemap.xml.gz', 'archive/', 640, {
      format: 'gzip',
      visibleShare: 0.33,
      errorCount: 1,
      submittedDaysAgo: 248,
    }),
    defineSitemap('news-sitemap.xml', 'news/', 12, {
      status: 'pending',
      submittedDaysAgo: 0,
      mediaCounts: { news: 12 },
    }),
    defineSitemap('sitemap.xml', 'reviews/', 20, { status: 'unsubmitted' }),
  ],
};

const THREE_WEEKS_OLD_SITE: SiteSpec = {
  siteUrl: TEST_SITES.threeWeeksOld,
  niche: COFFEE,
  queryCount: 18,
  dailyClicks: 6,
  recentChange: 0,
  ageDays: 21,
  sitemaps: [
    defineSitemap('sitemap.xml', 'brew/', 14, { status: 'unsubmitted' }),
  ],
};

export const BLOGGER_PROPERTIES: PropertySpec[] = [
  { site: BLOG_SITE, permissionLevel: 'siteOwner' },
  { site: THREE_WEEKS_OLD_SITE, permissionLevel: 'siteOwner' },
];
