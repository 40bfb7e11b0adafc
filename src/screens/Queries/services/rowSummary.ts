import {
  type ChangeLabel,
  createArrowLabel,
  describeChange,
  describePositionMove,
} from '../../../services/changeFormat';
import { countDays } from '../../../services/dates/periods';
import { formatMetric, formatRowDetails } from '../../../services/metricFormat';
import { computeChange, isCountMetric } from '../../../services/metrics';
import type { ListRequest } from '../../../services/rowList';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type {
  ComparedPeriods,
  MetricName,
  Metrics,
  PerformanceRow,
  RowPresence,
} from '../../../types';

/** The figures of one row, as a list shows them. */
export interface RowSummary {
  /** The metric of `valueText` and `change`. */
  metric: MetricName;
  valueText: string;
  /** A mover's value in the comparison period. */
  previousText?: string;
  change: ChangeLabel | null;
  details: string;
}

const PRESENCE_LABELS: Record<RowPresence, ChangeLabel> = {
  new: { text: 'new', spokenText: 'new', tone: 'positive' },
  lost: { text: 'lost', spokenText: 'lost', tone: 'negative' },
};

/** Gives a position's change in places, and compares counts by daily average. */
export function describeRowChange(
  row: Metrics & { comparison?: Metrics },
  metric: MetricName,
  { range, compareRange }: ComparedPeriods,
  locale: string,
): ChangeLabel | null {
  if (row.comparison === undefined || compareRange === undefined) {
    return null;
  }
  const current = row[metric];
  const previous = row.comparison[metric];
  if (metric === 'position' && current !== null && previous !== null) {
    return describePositionMove(current, previous, locale);
  }
  const scale = isCountMetric(metric)
    ? countDays(range) / countDays(compareRange)
    : 1;
  const change = computeChange(metric, current, previous && previous * scale);
  return change && describeChange(change, locale);
}

function summarizeClickMover(row: PerformanceRow, locale: string): RowSummary {
  const { clicks, change = 0, presence } = row;
  const amount = formatMetric('clicks', Math.abs(change), locale);
  return {
    metric: 'clicks',
    valueText: formatMetric('clicks', clicks, locale),
    // Unlike `comparison`, `change` is scaled to the length of the range.
    previousText: formatMetric('clicks', clicks - change, locale),
    change: presence
      ? PRESENCE_LABELS[presence]
      : createArrowLabel(change > 0, amount),
    details:
      presence === 'lost'
        ? 'No impressions in this period'
        : formatRowDetails(row, locale, ['impressions', 'position']),
  };
}

function summarizeRowMetric(
  row: PerformanceRow,
  metric: MetricName,
  request: ListRequest,
  locale: string,
): RowSummary {
  const otherMetrics = getSupportedMetrics(request.searchType).filter(
    name => name !== metric,
  );
  return {
    metric,
    valueText: formatMetric(metric, row[metric], locale),
    change: describeRowChange(row, metric, request, locale),
    details: formatRowDetails(row, locale, otherMetrics),
  };
}

export function summarizeQuickWin(
  row: PerformanceRow,
  request: ListRequest,
  locale: string,
): RowSummary {
  return {
    ...summarizeRowMetric(row, 'position', request, locale),
    details: formatRowDetails(row, locale, ['impressions', 'ctr']),
  };
}

/** Leads with the metric that moved, or by which the list is sorted. */
export function summarizeRow(
  row: PerformanceRow,
  request: ListRequest,
  locale: string,
): RowSummary {
  if (request.kind === 'clickMovers') {
    return summarizeClickMover(row, locale);
  }
  if (request.kind === 'positionMovers') {
    const previousPosition = row.comparison?.position ?? null;
    return {
      ...summarizeRowMetric(row, 'position', request, locale),
      previousText: formatMetric('position', previousPosition, locale),
      details: formatRowDetails(row, locale, ['impressions']),
    };
  }
  const metric = request.sort?.metric ?? 'clicks';
  return summarizeRowMetric(row, metric, request, locale);
}
