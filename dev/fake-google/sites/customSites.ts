import type { CustomSite } from '../control/protocol';
import { TEXTILES } from './niches';
import { defineSitemap } from './sitemapSpecs';
import type { PropertySpec, SitemapSpec } from './types';

function defineSitemaps(urlCounts: number[]): SitemapSpec[] {
  const files = urlCounts.map((urlCount, index) =>
    defineSitemap(
      `sitemap-${index + 1}.xml`,
      `catalog-${index + 1}/`,
      urlCount,
      { visibleShare: 0.1 },
    ),
  );
  return files.length > 1
    ? [{ path: 'sitemap.xml', format: 'index', children: files }]
    : files.map(file => ({ ...file, path: 'sitemap.xml' }));
}

export function defineCustomProperty({
  siteUrl,
  queryCount,
  seed,
  dailyClicks = Math.max(100, Math.round(queryCount / 20)),
  permissionLevel = 'siteOwner',
  sitemapUrlCounts = [],
}: CustomSite): PropertySpec {
  return {
    permissionLevel,
    site: {
      siteUrl,
      queryCount,
      seed,
      dailyClicks,
      niche: TEXTILES,
      recentChange: 0.05,
      sitemaps: defineSitemaps(sitemapUrlCounts),
    },
  };
}
