import { formatDayCount, formatPeriod } from './dayFormat';
import type { Day } from './days';
import type { ResolvedPeriods } from './periodChoice';
import { countDays } from './periods';

/** Says what a comparison covers, or why it gives no change. */
export function describeComparison(
  { range, comparison }: ResolvedPeriods,
  locale: string,
  today: Day,
): string {
  const dates = formatPeriod(comparison.period, locale, today);
  if (comparison.status === 'unfinished') {
    return 'Days that Google is still counting can’t be compared.';
  }
  if (comparison.status === 'beforeHistory') {
    return `Can’t compare with ${dates}: there is no data that far back.`;
  }
  const length = formatDayCount(countDays(range));
  return countDays(range) === countDays(comparison.period)
    ? `${length}, compared with ${dates}`
    : `${length}, compared by daily average with ${dates}`;
}
