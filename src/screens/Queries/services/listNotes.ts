import {
  aggregatePeriod,
  type DailyHistory,
  getRetentionStart,
} from '../../../services/dailyHistory';
import { formatDay, formatPeriod } from '../../../services/dates/dayFormat';
import type { Day } from '../../../services/dates/days';
import { countDays } from '../../../services/dates/periods';
import { formatInteger } from '../../../services/metricFormat';
import type {
  ListDimension,
  ListRequest,
  RowList,
} from '../../../services/rowList';
import type { ComparedPeriods } from '../../../types';
import { DIMENSION_LABELS } from './dimensions';

/** "300 Queries", or "Queries" while the count is unknown. */
export function formatRowCount(
  rowCount: number | undefined,
  dimension: ListDimension,
  locale: string,
): string {
  const { singular, plural } = DIMENSION_LABELS[dimension];
  return rowCount === undefined
    ? plural
    : `${formatInteger(rowCount, locale)} ${
        rowCount === 1 ? singular : plural
      }`;
}

export function formatComparisonCaption(
  { range, compareRange }: ComparedPeriods,
  locale: string,
  today: Day,
): string | undefined {
  if (compareRange === undefined) {
    return undefined;
  }
  const suffix = countDays(range) === countDays(compareRange) ? '' : ' average';
  return `vs ${formatPeriod(compareRange, locale, today)}${suffix}`;
}

/** Says why a list lacks rows or days, if it does. */
export function describePartialList(
  list: RowList,
  { range }: ListRequest,
  locale: string,
  today: Day,
): string | undefined {
  const retentionStart = getRetentionStart(today);
  if (list.isTruncated) {
    return 'It covers the 100,000 rows with the most clicks. A shorter period has fewer rows.';
  }
  if (range.startDate < retentionStart) {
    const day = formatDay(retentionStart, locale, 'medium');
    return `Google keeps these details for 16 months, back to about ${day}.`;
  }
  return undefined;
}

/** True when Google has more rows than the free tier shows. */
export function isLimitedByPlan(
  { totals }: RowList,
  { topRowCount }: ListRequest,
): boolean {
  return (
    topRowCount !== undefined && (totals?.rowCount ?? Infinity) > topRowCount
  );
}

/** Explains why the complete list of queries adds up to less than the Dashboard. */
export function describeHiddenClicks(
  list: RowList,
  request: ListRequest,
  history: DailyHistory,
  { locale, today }: { locale: string; today: Day },
): string | undefined {
  const isEveryQueryRequested =
    request.kind === 'all' &&
    request.dimension === 'query' &&
    request.filters.length === 0 &&
    request.search === undefined;
  const isComplete =
    !list.hasMore &&
    !isLimitedByPlan(list, request) &&
    describePartialList(list, request, locale, today) === undefined;
  if (!isEveryQueryRequested || !isComplete || list.totals === undefined) {
    return undefined;
  }
  const clicks =
    aggregatePeriod(history, request.range).clicks - list.totals.clicks;
  const amount =
    clicks === 1
      ? '1 more click'
      : `${formatInteger(clicks, locale)} more clicks`;
  return clicks > 0
    ? `${amount} came from rare queries that Google hides.`
    : undefined;
}
