import type {
  DimensionFilter,
  ListTotals,
  MoversReport,
  PerformanceReport,
  PerformanceRow,
  ReportPeriod,
  RowSearch,
  RowSort,
} from '../types';
import type { DailyHistory } from './dailyHistory';
import { computePeriodChange } from './metrics';
import type { ReportScope } from './reportScope';

export type ListDimension = DimensionFilter['dimension'];
export type MoverDirection = 'rising' | 'falling';

/** What a list contains. */
export type ListSubject =
  | { kind: 'all'; dimension: ListDimension }
  | { kind: 'quickWins'; dimension: 'page' }
  | { kind: 'positionMovers' | 'clickMovers'; dimension: 'query' | 'page' };

export type ListRequest = ListSubject &
  ReportScope & {
    filters: DimensionFilter[];
    search?: RowSearch;
    sort?: RowSort;
    topRowCount?: number;
  };

/** One response. That of a list of movers holds both directions. */
export type ListPage = PerformanceReport | MoversReport;

/** The loaded part of a list. */
export interface RowList {
  rows: PerformanceRow[];
  hasMore: boolean;
  isTruncated: boolean;
  /** Like `totals`, it is absent until the server has read every row. */
  matchCount?: number;
  totals?: ListTotals;
  moverCounts?: Record<MoverDirection, number>;
}

const EMPTY_LIST: RowList = { rows: [], hasMore: false, isTruncated: false };

export function isMoverList({ kind }: ListSubject): boolean {
  return kind === 'positionMovers' || kind === 'clickMovers';
}

function readPage(page: ListPage, direction: MoverDirection): RowList {
  if ('rows' in page) {
    return page;
  }
  const moverCounts = { rising: page.riserCount, falling: page.fallerCount };
  return {
    rows: direction === 'rising' ? page.risers : page.fallers,
    hasMore: page.hasMore,
    isTruncated: page.isTruncated,
    matchCount: moverCounts[direction],
    moverCounts,
  };
}

/**
 * Lists each row once. A row repeats on a later page if Google revised its
 * figures between the two requests.
 */
export function joinPages(
  pages: ListPage[],
  dimension: ListDimension,
  direction: MoverDirection = 'rising',
): RowList {
  const lists = pages.map(page => readPage(page, direction));
  const lastList = lists[lists.length - 1] ?? EMPTY_LIST;
  const rows = lists.flatMap(list => list.rows);
  return {
    ...lastList,
    rows: [...new Map(rows.map(row => [row[dimension], row])).values()],
    hasMore:
      lastList.hasMore && rows.length < (lastList.matchCount ?? Infinity),
  };
}

export function getClickDirection(
  history: DailyHistory,
  range: ReportPeriod,
  compareRange: ReportPeriod,
): MoverDirection {
  const change = computePeriodChange(history, 'clicks', range, compareRange);
  return typeof change?.ratio === 'number' && change.ratio < 0
    ? 'falling'
    : 'rising';
}
