import { millisecondsInSecond } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { countPagesToCheck } from '../../../services/pageCheck';
import type { SitemapCoverage } from '../../../types';
import { formatCount } from './countFormat';

// The server inspects a batch in parallel, so it takes as long as one page.
const BATCH_SIZE = 60;
const BATCH_DURATION_MS = 7 * millisecondsInSecond;

function formatDuration(pageCount: number): string {
  const batchCount = Math.max(Math.ceil(pageCount / BATCH_SIZE), 1);
  return formatDistanceStrict(0, batchCount * BATCH_DURATION_MS);
}

/** `dailyAllowance` is what batch checks may still use of Google's quota. */
export function describeTimeLeft(
  remainingCount: number,
  dailyAllowance: number,
): string {
  return remainingCount > dailyAllowance
    ? `About ${formatDuration(dailyAllowance)} left today, the rest tomorrow`
    : `About ${formatDuration(remainingCount)} left`;
}

/** `allowance` is the user's inspections left today; Infinity for Pro. */
export function describeCheckOffer(
  coverage: SitemapCoverage,
  allowance: number,
  locale: string,
): { label: string; note?: string } {
  const pageCount = countPagesToCheck(coverage);
  const pages = formatCount(pageCount, 'remaining page', locale);
  if (allowance === Infinity) {
    return {
      label: `Check ${pages}`,
      note:
        coverage.recheckCount > 0
          ? `Includes ${formatCount(
              coverage.recheckCount,
              'unindexed page',
              locale,
            )} last checked over a day ago.`
          : undefined,
    };
  }
  if (allowance === 0) {
    return {
      label: `Check ${pages}`,
      note: 'No free inspections left today. Pro checks them all.',
    };
  }
  if (allowance < pageCount) {
    return {
      label: `Check ${allowance} of ${pages}`,
      note: `Uses the ${formatCount(
        allowance,
        'free inspection',
        locale,
      )} left today.`,
    };
  }
  return {
    label: `Check ${pages}`,
    note: `Uses ${formatCount(
      pageCount,
      'free inspection',
      locale,
    )}; you have ${allowance} left today.`,
  };
}
