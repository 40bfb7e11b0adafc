import { decode } from 'js-base64';
import { entitlementChanged } from '../../../src/store/billingSlice';
import type { ListRequest } from '../../../src/services/rowList';
import type {
  DimensionFilter,
  PerformanceReport,
  PerformanceRow,
} from '../../../src/types';
import { createPeriod } from '../../support/testHistory';
import { setPerformanceHandlers } from '../../support/testPerformance';
import {
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
} from '../../support/testRuntime';

export function createListRow(
  row: Partial<PerformanceRow> = {},
): PerformanceRow {
  return { clicks: 4, impressions: 80, ctr: 0.05, position: 4.1, ...row };
}

/** A complete list, unless `overrides` say otherwise. */
export function createListPage(
  rows: PerformanceRow[],
  overrides: Partial<PerformanceReport> = {},
): PerformanceReport {
  const totals = {
    rowCount: rows.length,
    clicks: rows.reduce((sum, row) => sum + row.clicks, 0),
    impressions: rows.reduce((sum, row) => sum + row.impressions, 0),
  };
  return {
    rows,
    totals,
    matchCount: rows.length,
    hasMore: false,
    isTruncated: false,
    ...overrides,
  };
}

export function createMoversPage(
  risers: PerformanceRow[],
  fallers: PerformanceRow[] = [],
) {
  return {
    risers,
    fallers,
    riserCount: risers.length,
    fallerCount: fallers.length,
    hasMore: false,
    isTruncated: false,
  };
}

export function createRequest(overrides: Partial<ListRequest> = {}) {
  return {
    ...TEST_PROPERTY,
    kind: 'all',
    dimension: 'query',
    searchType: 'web',
    range: createPeriod('2026-12-24', '2027-01-06'),
    filters: [],
    ...overrides,
  } as ListRequest;
}

export function createFilter(
  dimension: DimensionFilter['dimension'],
  expression: string,
): DimensionFilter {
  return { dimension, operator: 'equals', expression };
}

export async function startQueriesRuntime({
  isPro = true,
  ...handlers
}: Parameters<typeof setPerformanceHandlers>[1] & { isPro?: boolean } = {}) {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime, {
    byQuery: () => createListPage([createListRow({ query: 'tents' })]),
    ...handlers,
  });
  runtime.store.dispatch(
    entitlementChanged(isPro ? { plan: 'lifetime', expiresAt: null } : null),
  );
  return runtime;
}

/** Returns the bodies of the requests to `path`, except those by date. */
export function getListRequests(
  { dependencies }: TestRuntime,
  path = '/performance',
) {
  return dependencies.server
    .getRequests(`POST ${path}`)
    .map(request => request.body)
    .filter(body => body.dimensions?.[0] !== 'date');
}

/** Returns the lines of the first shared file, without its headers. */
export function readExportedRows({ dependencies }: TestRuntime) {
  const [file] = dependencies.sharing.files as { base64: string }[];
  return decode(file!.base64).split('\r\n').slice(1);
}
