import { formatDay, parseDay } from '../calendar';
import { getOrCreate } from '../getOrCreate';
import { aggregateSeries, type Totals } from './aggregate';
import { formatHour, getIntervals } from './intervals';
import type { Model } from './model';
import { isAggregatedByPage, isFeedType, type ReportRequest } from './request';

const MAX_CACHED_ROWS_PER_MODEL = 300_000;

export interface ReportRow {
  keys?: (string | null)[];
  clicks: number;
  impressions: number;
  ctr: number;
  position?: number;
}

/** The reply of searchanalytics.query. JSON omits the undefined members. */
interface Report {
  rows?: ReportRow[];
  responseAggregationType: 'byPage' | 'byProperty';
  metadata?: { firstIncompleteDate: string } | { firstIncompleteHour: string };
}

const caches = new WeakMap<Model, Map<string, Totals[]>>();
const dailyHistories = new WeakMap<Model, Totals[]>();

function isDailyHistoryRequest({
  dimensions,
  filters,
  aggregationType,
}: ReportRequest): boolean {
  return (
    dimensions.join() === 'date' &&
    filters.length === 0 &&
    aggregationType !== 'byPage'
  );
}

/** Aggregates the whole history once, since it is the costliest common report. */
function getDailyTotals(model: Model, request: ReportRequest): Totals[] {
  const { oldestDay, today } = model.calendar;
  const history =
    dailyHistories.get(model) ??
    aggregateSeries(model, {
      ...request,
      startDate: formatDay(oldestDay),
      endDate: formatDay(today),
      dataState: 'all',
    });
  dailyHistories.set(model, history);
  const dates = new Set(getIntervals(model, request).keys);
  return history.filter(totals => dates.has(totals.intervalKey));
}

/** Aggregates once for all pages of a report. */
function getTotals(model: Model, request: ReportRequest): Totals[] {
  const cache = caches.get(model) ?? new Map<string, Totals[]>();
  caches.set(model, cache);
  const key = JSON.stringify({ ...request, startRow: 0, rowLimit: 0 });
  const rowCount = [...cache.values()].reduce(
    (sum, rows) => sum + rows.length,
    0,
  );
  if (!cache.has(key) && rowCount > MAX_CACHED_ROWS_PER_MODEL) {
    cache.clear();
  }
  return getOrCreate(cache, key, () => aggregateSeries(model, request));
}

function formatRow(
  totals: Totals,
  { dimensions, searchType }: ReportRequest,
): ReportRow {
  const { series, intervalKey, clicks, impressions, positionSum } = totals;
  const keys = dimensions.map(dimension =>
    dimension === 'date' || dimension === 'hour'
      ? intervalKey
      : series[dimension],
  );
  const divisor = Math.max(1, impressions);
  return {
    keys: keys.length > 0 ? keys : undefined,
    clicks,
    impressions,
    ctr: clicks / divisor,
    position: isFeedType(searchType) ? undefined : positionSum / divisor,
  };
}

function getMetadata(
  { calendar }: Model,
  request: ReportRequest,
): Report['metadata'] {
  const day = Math.max(
    calendar.latestFinalDay + 1,
    parseDay(request.startDate),
  );
  if (
    request.dataState === 'final' ||
    day > Math.min(calendar.today, parseDay(request.endDate))
  ) {
    return undefined;
  }
  if (request.dimensions.includes('hour')) {
    return { firstIncompleteHour: formatHour(day, 0) };
  }
  return request.dimensions.includes('date')
    ? { firstIncompleteDate: formatDay(day) }
    : undefined;
}

export function createReport(
  model: Model,
  request: ReportRequest,
  hasZeroRows = false,
): Report {
  const allTotals = isDailyHistoryRequest(request)
    ? getDailyTotals(model, request)
    : getTotals(model, request);
  const rows = allTotals
    .filter(totals => hasZeroRows || totals.impressions > 0)
    .slice(request.startRow, request.startRow + request.rowLimit)
    .map(totals => formatRow(totals, request));
  return {
    rows: rows.length > 0 ? rows : undefined,
    responseAggregationType: isAggregatedByPage(request)
      ? 'byPage'
      : 'byProperty',
    metadata: getMetadata(model, request),
  };
}
