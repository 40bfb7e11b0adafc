import type { PerformanceRequest, PerformanceRow } from '../../src/types';
import { createRows, LATEST_FINAL_DATE } from './testHistory';
import type { TestRuntime } from './testRuntime';

type ReportHandler = (request: PerformanceRequest) => unknown;

const DAILY_ROWS = createRows('2025-09-09', '2027-01-08');
const QUERY_ROWS = [
  {
    query: 'winter hiking layers',
    clicks: 4,
    impressions: 80,
    ctr: 0.05,
    position: 4.1,
  },
];

export function createReport(
  rows: PerformanceRow[],
  latestFinalDate = LATEST_FINAL_DATE,
) {
  return { rows, hasMore: false, isTruncated: false, latestFinalDate };
}

/** By default: 16 months of 10 clicks a day, and one query with 4 clicks. */
export function setPerformanceHandlers(
  { dependencies }: TestRuntime,
  {
    byDate = () => createReport(DAILY_ROWS),
    byQuery = () => createReport(QUERY_ROWS),
  }: { byDate?: ReportHandler; byQuery?: ReportHandler } = {},
) {
  dependencies.server.setHandler('POST /performance', ({ body }) =>
    body.dimensions[0] === 'date' ? byDate(body) : byQuery(body),
  );
}

export function getHistoryRequests({
  dependencies,
}: TestRuntime): PerformanceRequest[] {
  return dependencies.server
    .getRequests('POST /performance')
    .map(request => request.body)
    .filter(body => body.dimensions[0] === 'date');
}
