import {
  createCsvTable,
  type CsvColumn,
  type CsvTable,
} from '../../../services/csv';
import {
  createMetricColumns,
  roundCell,
} from '../../../services/metricColumns';
import {
  isMoverList,
  type ListRequest,
  type ListSubject,
  type MoverDirection,
} from '../../../services/rowList';
import type { ReportScope } from '../../../services/reportScope';
import type { PerformanceRow } from '../../../types';
import { DIMENSION_LABELS, formatRowKey, getPluralNoun } from './dimensions';
import type { WatchedQuery } from './trendSummary';

type Column = CsvColumn<PerformanceRow>;

function createColumns(request: ListSubject & ReportScope): Column[] {
  const { kind, dimension, siteUrl, searchType, compareRange } = request;
  const columns: Column[] = [
    {
      header: DIMENSION_LABELS[dimension].singular,
      getCell: row =>
        row.page ?? formatRowKey(dimension, row[dimension] ?? '', siteUrl),
    },
    ...createMetricColumns<PerformanceRow>(searchType, row => row),
  ];
  if (compareRange) {
    const suffix = ` ${compareRange.startDate} to ${compareRange.endDate}`;
    columns.push(
      ...createMetricColumns<PerformanceRow>(
        searchType,
        row => row.comparison,
        suffix,
      ),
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
  return createCsvTable(rows, createColumns(request));
}

/**
 * Each row names its days, because a history may cover only a part of the range.
 * A query without figures has empty cells, not zeros.
 */
export function createWatchlistTable(
  watchedQueries: WatchedQuery[],
  scope: ReportScope,
): CsvTable {
  const columns = createColumns({ ...scope, kind: 'all', dimension: 'query' });
  return {
    headers: [...columns.map(column => column.header), 'From', 'To'],
    rows: watchedQueries.map(({ query, trend }) =>
      trend
        ? [
            ...columns.map(column =>
              column.getCell({ ...trend.totals, query }),
            ),
            trend.range.startDate,
            trend.range.endDate,
          ]
        : [query],
    ),
  };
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
