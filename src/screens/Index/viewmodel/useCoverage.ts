import { useCachedResult } from '../../../hooks/useCachedResult';
import {
  sitemapRepository,
  useGetCoverageQuery,
  zSitemapCoverage,
} from '../../../repositories/sitemapRepository';
import type { SitemapRef } from '../../../services/pageCheck';
import type { Resource, SitemapCoverage } from '../../../types';

const POLLING_INTERVAL_MS = 1000;

/** Gives a sitemap's counts, and polls while the server is counting. */
export function useCoverage(sitemap: SitemapRef): Resource<SitemapCoverage> {
  const { currentData, isError } =
    sitemapRepository.endpoints.getCoverage.useQueryState(sitemap);
  const isCounting = currentData?.status === 'pending' && !isError;
  const query = useGetCoverageQuery(sitemap, {
    pollingInterval: isCounting ? POLLING_INTERVAL_MS : 0,
  });
  return useCachedResult(query, zSitemapCoverage);
}
