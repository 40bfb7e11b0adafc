import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type {
  FailureCode,
  SitemapCheckResult,
  SitemapCoverage,
} from '../types';
import { toFailure } from './failure';

const zSitemapRef = z.object({
  accountId: z.string(),
  siteUrl: z.string(),
  /** The sitemap's URL as Google lists it. */
  path: z.string(),
  /** Narrows the reference to one child of the index at `path`. */
  childPath: z.string().optional(),
});

export const zPageCheck = z.object({
  sitemap: zSitemapRef,
  checkedCount: z.number(),
  remainingCount: z.number(),
  /** Absent while the check runs. */
  pause: z
    .object({ failure: z.unknown().transform(toFailure), time: z.number() })
    .optional(),
});

export type SitemapRef = z.infer<typeof zSitemapRef>;
/** An unfinished batch inspection of a sitemap's pages. */
export type PageCheck = z.infer<typeof zPageCheck>;

const DEFAULT_RESUME_DELAY_MS = 15 * millisecondsInMinute;
const RESUME_DELAYS_MS: Partial<Record<FailureCode, number>> = {
  database_unavailable: millisecondsInMinute,
  free_limit_reached: 0,
  // Google's quota is a rolling window, so there is no reset time to wait for.
  inspection_limit_reached: millisecondsInHour,
  rate_limited: millisecondsInMinute,
  reconnect_required: 0,
  timeout: 0,
  unreachable: 0,
};

export function countPagesToCheck(coverage: SitemapCoverage): number {
  return coverage.uncheckedCount + coverage.recheckCount;
}

/**
 * Unindexed pages that become due again during a check of several days are not
 * added to it, because it would then never end.
 */
export function applyBatchResult(
  check: PageCheck,
  { checkedCount, coverage }: SitemapCheckResult,
): PageCheck {
  const plannedCount = Math.min(
    check.remainingCount - checkedCount,
    countPagesToCheck(coverage),
  );
  return {
    ...check,
    checkedCount: check.checkedCount + checkedCount,
    remainingCount: Math.max(plannedCount, coverage.uncheckedCount),
  };
}

/** A paused check never spends free inspections unless the user resumes it. */
export function isCheckDue(
  { pause }: PageCheck,
  isPro: boolean,
  currentTime: number,
): boolean {
  if (pause === undefined) {
    return true;
  }
  const delayMs =
    RESUME_DELAYS_MS[pause.failure.code] ?? DEFAULT_RESUME_DELAY_MS;
  return isPro && currentTime >= pause.time + delayMs;
}
