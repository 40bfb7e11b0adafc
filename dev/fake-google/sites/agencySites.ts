import { TEST_SITES } from '../../testLogins';
import type { PermissionLevel } from '../control/protocol';
import { BLOG_SITE } from './bloggerSites';
import {
  ACCOUNTING,
  BAKING,
  COFFEE,
  CYCLING,
  DENTISTRY,
  GARDENING,
  GERMAN_BOOKS,
  HIKING,
  TEXTILES,
  TRAVEL,
} from './niches';
import { defineSitemap } from './sitemapSpecs';
import type {
  Niche,
  PropertySpec,
  QuerySpec,
  SitemapSpec,
  SiteSpec,
} from './types';

const EXTREME_QUERIES: QuerySpec[] = [
  {
    text: 'what is the cheapest way to travel from lisbon to the azores in the off season with two children, a dog and more luggage than the airline allows',
    paths: [
      'guides/the-cheapest-way-to-travel-from-lisbon-to-the-azores-in-the-off-season-with-children-and-a-dog?utm_source=newsletter&page=2',
    ],
  },
  { text: 'أفضل الأماكن السياحية في مراكش', paths: [encodeURI('ar/مراكش')] },
  { text: '京都 おすすめ 観光スポット', paths: [encodeURI('ja/京都')] },
  { text: '=1+1', paths: ['tools/currency-calculator'] },
  { text: 'café near me', paths: ['caf%C3%A9'] },
  { text: '50% off flights', paths: ['50%'] },
  { text: 'טיסות זולות לליסבון', paths: ['he/lisbon'] },
  { text: '서울 3박 4일 여행 코스', paths: ['ko/seoul#itinerary'] },
  { text: '<b>"bed & breakfast"</b>, porto', paths: ['stays/porto'] },
  {
    text: 'llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    paths: ['destinations/anglesey'],
  },
];

const DUPLICATE_CHILD = defineSitemap('sitemap-herbs.xml', 'herbs/', 20);

const SITEMAPS_OF_EVERY_FORMAT: SitemapSpec[] = [
  defineSitemap('sitemap-small.xml', 'seeds/', 12, { visibleShare: 0.4 }),
  defineSitemap('sitemap.txt', 'plants/', 40, { format: 'text' }),
  defineSitemap('feed.rss', 'journal/', 20, { format: 'rss' }),
  defineSitemap('feed.atom', 'notes/', 15, { format: 'atom' }),
  defineSitemap('sitemap.xml.gz', 'archive/', 248, {
    format: 'gzip',
    mediaCounts: { image: 515 },
  }),
  { path: 'unreachable.xml', format: 'unreachable', errorCount: 1 },
  { path: 'not-a-sitemap.html', format: 'html', errorCount: 1 },
  {
    path: 'sitemap_index.xml',
    format: 'index',
    warningCount: 1,
    children: [
      DUPLICATE_CHILD,
      DUPLICATE_CHILD,
      defineSitemap('sitemap-plain.xml.gz', 'bulbs/', 10),
      { path: 'sitemap-missing.xml', format: 'missing', errorCount: 1 },
    ],
  },
];

function defineSite(
  siteUrl: string,
  niche: Niche,
  dailyClicks: number,
  recentChange: number,
  overrides: Partial<SiteSpec> = {},
): SiteSpec {
  const queryCount = Math.min(320, Math.round(14 * Math.sqrt(dailyClicks)));
  const sitemaps = [
    defineSitemap('sitemap.xml', niche.directory, queryCount + 8, {
      fixedPaths: ['', 'about', 'contact'],
    }),
  ];
  return {
    siteUrl,
    niche,
    dailyClicks,
    recentChange,
    queryCount,
    sitemaps,
    ...overrides,
  };
}

function grantAccess(
  permissionLevel: PermissionLevel,
  sites: SiteSpec[],
): PropertySpec[] {
  return sites.map(site => ({ site, permissionLevel }));
}

export const AGENCY_PROPERTIES: PropertySpec[] = [
  ...grantAccess('siteOwner', [
    defineSite(TEST_SITES.large, TEXTILES, 3100, 0.18, {
      queryCount: 60_000,
      sitemaps: [defineSitemap('sitemap.xml', 'shop/', 4800)],
    }),
    defineSite(TEST_SITES.weekendDip, ACCOUNTING, 520, 0.04),
    defineSite(TEST_SITES.lowTraffic, GARDENING, 4, 0.1, { hasZeroRows: true }),
    defineSite(TEST_SITES.silent, TRAVEL, 45, 0.3, { silentDays: 10 }),
    defineSite(TEST_SITES.noData, ACCOUNTING, 0, 0, { sitemaps: [] }),
    defineSite(TEST_SITES.httpTwin, TRAVEL, 12, 0, {
      hasZeroRows: true,
      silentDays: 200,
      sitemaps: [],
    }),
    defineSite(TEST_SITES.httpsTwin, TRAVEL, 260, 0.12),
    defineSite(TEST_SITES.wwwTwin, TRAVEL, 31, -0.08),
    defineSite(TEST_SITES.unicodeHost, GERMAN_BOOKS, 140, 0.09),
    defineSite(TEST_SITES.creatorProfile, BAKING, 0, 0, { sitemaps: [] }),
    defineSite(TEST_SITES.extremeValues, TRAVEL, 4_400_000, 0.3, {
      featuredQueries: EXTREME_QUERIES.map((query, index) => ({
        ...query,
        positions: [2.6 + index / 2, 2.4 + index / 3],
      })),
    }),
    defineSite(TEST_SITES.sitemapFormats, GARDENING, 180, 0.05, {
      sitemaps: SITEMAPS_OF_EVERY_FORMAT,
    }),
    defineSite('sc-domain:alpinekit.example', HIKING, 690, 0.14),
    defineSite('sc-domain:beanledger.example', COFFEE, 96, -0.06),
    defineSite('https://shop.beanledger.example/', COFFEE, 38, 0.22),
    defineSite('sc-domain:crumbandcrust.example', BAKING, 1240, 0.07),
    defineSite('sc-domain:gravelgarage.example', CYCLING, 205, -0.04),
    defineSite('https://www.harborsmiles.example/', DENTISTRY, 58, 0.11),
    defineSite('sc-domain:slowtrains.example', TRAVEL, 870, 0.31),
    defineSite('sc-domain:thimbleandthread.example', TEXTILES, 127, 0.06),
  ]),
  ...grantAccess('siteFullUser', [
    defineSite(TEST_SITES.worstFalling, BAKING, 318, -0.62),
    defineSite(TEST_SITES.pathPrefix, CYCLING, 23, -0.09),
    defineSite('sc-domain:copperkettle.example', COFFEE, 152, 0.06),
    defineSite('https://docs.tallybook.example/', ACCOUNTING, 275, 0.17),
    defineSite('sc-domain:flaxhouse.example', TEXTILES, 410, -0.1),
    defineSite('https://www.islandhopper.example/', TRAVEL, 1580, 0.08),
    defineSite('sc-domain:meadowseeds.example', GARDENING, 330, 0.26),
    defineSite('https://northpeak.example/journal/', HIKING, 74, 0.01),
    defineSite('sc-domain:pedalworks.example', CYCLING, 118, 0.08),
    defineSite(
      'https://www.riverside-family-dental-and-orthodontics.example/',
      DENTISTRY,
      36,
      0.05,
    ),
    defineSite('sc-domain:wildyeast.example', BAKING, 545, 0.19),
  ]),
  ...grantAccess('siteRestrictedUser', [
    BLOG_SITE,
    defineSite(TEST_SITES.restricted, DENTISTRY, 43, 0.04),
    defineSite('sc-domain:eastsideroasters.example', COFFEE, 67, -0.07),
    defineSite('https://www.juniperhome.example/', TEXTILES, 920, 0.1),
    defineSite('sc-domain:kitchenplot.example', GARDENING, 88, -0.02),
    defineSite('https://quillpay.example/', ACCOUNTING, 164, 0.13),
    defineSite('sc-domain:urbanspokes.example', CYCLING, 51, 0.03),
    defineSite('https://vistatours.example/en/', TRAVEL, 235, -0.05),
  ]),
  ...grantAccess('siteUnverifiedUser', [
    defineSite(TEST_SITES.unverified, DENTISTRY, 0, 0, { sitemaps: [] }),
  ]),
];
