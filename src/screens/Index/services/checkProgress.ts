import { millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatInteger } from '../../../services/metricFormat';
import { countPagesToCheck, type PageCheck } from '../../../services/pageCheck';
import type { SitemapCoverage } from '../../../types';
import { formatCount } from './countFormat';

// The server inspects a batch in parallel, so it takes as long as one page.
const BATCH_SIZE = 60;
const BATCH_DURATION_MS = 7 * millisecondsInSecond;
/** The part of Google's daily quota that the server gives to batch checks. */
const DAILY_PAGE_LIMIT = 1800;

export interface CheckOffer {
  label: string;
  note?: string;
}

function formatDuration(pageCount: number): string {
  const batchCount = Math.max(Math.ceil(pageCount / BATCH_SIZE), 1);
  return formatDistanceStrict(0, batchCount * BATCH_DURATION_MS);
}

/** `dailyAllowance` is what batch checks may still use of Google's quota. */
export function describeTimeLeft(
  remainingCount: number,
  dailyAllowance: number,
): string {
  if (remainingCount <= dailyAllowance) {
    return `About ${formatDuration(remainingCount)} left`;
  }
  const today = `About ${formatDuration(dailyAllowance)} left today`;
  const dayCount = Math.ceil(
    (remainingCount - dailyAllowance) / DAILY_PAGE_LIMIT,
  );
  return dayCount === 1
    ? `${today}, the rest tomorrow`
    : `${today}, then ${dayCount} more days`;
}

function getProNote(
  coverage: SitemapCoverage,
  locale: string,
): string | undefined {
  const dayCount = Math.ceil(countPagesToCheck(coverage) / DAILY_PAGE_LIMIT);
  if (dayCount > 1) {
    return `Takes about ${dayCount} days at Google’s daily limit. It continues whenever you open Rankline.`;
  }
  const pages = formatCount(coverage.recheckCount, 'unindexed page', locale);
  return coverage.recheckCount > 0
    ? `Includes ${pages} last checked over a day ago.`
    : undefined;
}

/** `allowance` is the user's inspections left today; Infinity for Pro. */
export function describeCheckOffer(
  coverage: SitemapCoverage,
  allowance: number,
  locale: string,
): CheckOffer {
  const pageCount = countPagesToCheck(coverage);
  const label = `Check ${formatCount(pageCount, 'remaining page', locale)}`;
  if (allowance === Infinity) {
    return { label, note: getProNote(coverage, locale) };
  }
  if (allowance === 0) {
    return {
      label: `Check ${formatCount(pageCount, 'page', locale)}`,
      note: 'No free inspections left today. Pro checks them all.',
    };
  }
  const usedCount = Math.min(allowance, pageCount);
  const inspections = formatCount(usedCount, 'free inspection', locale);
  if (allowance < pageCount) {
    return {
      label: `Check ${allowance} of ${formatCount(pageCount, 'page', locale)}`,
      note: `Uses the ${inspections} left today.`,
    };
  }
  return {
    label,
    note: `Uses ${inspections} of ${allowance} left today.`,
  };
}

/** "Checked 100 of 1,284" */
export function describeCheckProgress(
  { checkedCount, remainingCount }: PageCheck,
  locale: string,
): string {
  const total = formatInteger(checkedCount + remainingCount, locale);
  return `Checked ${formatInteger(checkedCount, locale)} of ${total}`;
}
