import { useDebounce } from 'use-debounce';
import { useCachedResult } from '../../../hooks/useCachedResult';
import {
  sitemapRepository,
  useGetCoverageQuery,
  zSitemapCoverage,
} from '../../../repositories/sitemapRepository';
import { toFailure } from '../../../services/failure';
import type { SitemapRef } from '../../../services/pageCheck';
import type { FailureCode, Resource, SitemapCoverage } from '../../../types';

const INITIAL_INTERVAL_MS = 700;
/** Keeps a list of slow sitemaps within the server's rate limit. */
const SLOW_INTERVAL_MS = 5000;
/** A count outlasts these failures, so polling continues. */
const OUTAGE_CODES: FailureCode[] = [
  'database_unavailable',
  'timeout',
  'unreachable',
];

/** Gives a sitemap's counts, and polls while the server is counting. */
export function useCoverage(sitemap: SitemapRef): Resource<SitemapCoverage> {
  const { currentData, error } =
    sitemapRepository.endpoints.getCoverage.useQueryState(sitemap);
  const isCounting =
    currentData?.status === 'pending' &&
    (error === undefined || OUTAGE_CODES.includes(toFailure(error).code));
  const [isSlow] = useDebounce(isCounting, SLOW_INTERVAL_MS);
  const intervalMs = isSlow ? SLOW_INTERVAL_MS : INITIAL_INTERVAL_MS;
  const query = useGetCoverageQuery(sitemap, {
    pollingInterval: isCounting ? intervalMs : 0,
    // A running check changes the counts with every batch.
    refetchOnMountOrArgChange: true,
  });
  return useCachedResult(query, zSitemapCoverage);
}
