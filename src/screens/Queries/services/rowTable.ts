import type { CsvCell, CsvTable } from '../../../services/csv';
import {
  isMoverList,
  type ListRequest,
  type ListSubject,
  type MoverDirection,
} from '../../../services/rowList';
import type { ReportScope } from '../../../services/reportScope';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type { MetricName, Metrics, PerformanceRow } from '../../../types';
import { DIMENSION_LABELS, formatRowKey, getPluralNoun } from './dimensions';
import type { WatchedQuery } from './trendSummary';

interface Column {
  header: string;
  getCell: (row: PerformanceRow) => CsvCell;
}

const METRIC_HEADERS: Record<MetricName, string> = {
  clicks: 'Clicks',
  impressions: 'Impressions',
  ctr: 'CTR (%)',
  position: 'Position',
};

function roundCell(value: number | null | undefined, factor = 1): CsvCell {
  return value && Math.round(value * factor * 100) / 100;
}

function createMetricColumns(
  { searchType }: ReportScope,
  getMetrics: (row: PerformanceRow) => Metrics | undefined,
  headerSuffix = '',
): Column[] {
  return getSupportedMetrics(searchType).map(metric => ({
    header: METRIC_HEADERS[metric] + headerSuffix,
    getCell: row =>
      roundCell(getMetrics(row)?.[metric], metric === 'ctr' ? 100 : 1),
  }));
}

function createColumns(request: ListSubject & ReportScope): Column[] {
  const { kind, dimension, siteUrl, compareRange } = request;
  const columns: Column[] = [
    {
      header: DIMENSION_LABELS[dimension].singular,
      getCell: row =>
        row.page ?? formatRowKey(dimension, row[dimension] ?? '', siteUrl),
    },
    ...createMetricColumns(request, row => row),
  ];
  if (compareRange) {
    const suffix = ` ${compareRange.startDate} to ${compareRange.endDate}`;
    columns.push(
      ...createMetricColumns(request, row => row.comparison, suffix),
    );
  }
  if (kind === 'positionMovers') {
    columns.push({
      header: 'Places gained',
      getCell: row => roundCell(row.change),
    });
  }
  if (kind === 'clickMovers') {
    columns.push(
      { header: 'Clicks gained', getCell: row => row.change },
      { header: 'New or lost', getCell: row => row.presence },
    );
  }
  return columns;
}

/** Pages keep their full URL, so that other tools can match them. */
export function createRowTable(
  rows: PerformanceRow[],
  request: ListSubject & ReportScope,
): CsvTable {
  const columns = createColumns(request);
  return {
    headers: columns.map(column => column.header),
    rows: rows.map(row => columns.map(column => column.getCell(row))),
  };
}

/** A query whose history has not loaded has empty cells, not zeros. */
export function createWatchlistTable(
  watchedQueries: WatchedQuery[],
  scope: ReportScope,
): CsvTable {
  const columns = createColumns({ ...scope, kind: 'all', dimension: 'query' });
  return {
    headers: columns.map(column => column.header),
    rows: watchedQueries.map(({ query, trend }) =>
      trend
        ? columns.map(column => column.getCell({ ...trend.totals, query }))
        : [query],
    ),
  };
}

export function createTableTitle(
  listName: string,
  { searchType, range }: ReportScope,
): string {
  return `${searchType} ${listName} ${range.startDate} to ${range.endDate}`;
}

export function getListName(
  request: ListRequest,
  direction: MoverDirection | undefined,
): string {
  const noun = getPluralNoun(request.dimension);
  if (isMoverList(request)) {
    const metric = request.kind === 'clickMovers' ? 'clicks' : 'position';
    return `${noun} ${direction} in ${metric}`;
  }
  return request.kind === 'quickWins' ? 'quick wins' : noun;
}
