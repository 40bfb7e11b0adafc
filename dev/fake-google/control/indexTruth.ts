import { aggregateSeries } from '../analytics/aggregate';
import { parseReportRequest } from '../analytics/request';
import { REFERENCE_PERIOD_DAYS } from '../analytics/volume';
import { formatDay } from '../calendar';
import { getIndexStatus } from '../searchConsole/indexStatus';
import type { Property } from '../state/Property';
import type { IndexTruth } from './protocol';

/** Returns the pages with web impressions in the latest 28 final days. */
function findPagesWithImpressions(property: Property): Set<string> {
  const model = property.getModel('web');
  const { latestFinalDay } = model.calendar;
  const request = parseReportRequest({
    startDate: formatDay(latestFinalDay - REFERENCE_PERIOD_DAYS + 1),
    endDate: formatDay(latestFinalDay),
    dimensions: ['page'],
  });
  return new Set(aggregateSeries(model, request).map(row => row.series.page));
}

export function getIndexTruth(
  property: Property,
  sitemapUrl: string,
): IndexTruth {
  const { site } = property;
  const sitemap = site.findSitemap(sitemapUrl);
  if (!sitemap) {
    throw new Error(
      `${site.spec.siteUrl} has no sitemap file at ${sitemapUrl}`,
    );
  }
  const pagesWithImpressions = findPagesWithImpressions(property);
  const pages = site.listSitemapUrls(sitemap).map(url => {
    const { verdict, coverageState } = getIndexStatus(site, url);
    return {
      url,
      isIndexed: verdict === 'PASS',
      hasImpressions: pagesWithImpressions.has(url),
      coverageState,
    };
  });
  const indexedCount = pages.filter(page => page.isIndexed).length;
  return {
    urlCount: pages.length,
    indexedCount,
    notIndexedCount: pages.length - indexedCount,
    pages,
  };
}
