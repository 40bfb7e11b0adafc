import { baseApi } from '../api/baseApi';
import { zPerformanceReport } from '../api/generated/zod.gen';
import type { ReportScope } from '../services/reportScope';
import type { AppThunk } from '../store/appStore';
import type { PerformanceReport, PerformanceRequest } from '../types';
import { runQueryThunk } from './queryThunk';

const TOP_QUERY_COUNT = 5;

type TopQueriesArgs = Omit<ReportScope, 'compareRange'>;

function fetchTopQueries(
  { accountId, siteUrl, searchType, range }: TopQueriesArgs,
  { refresh }: Pick<PerformanceRequest, 'refresh'>,
): AppThunk<Promise<PerformanceReport>> {
  const body: PerformanceRequest = {
    siteUrl,
    searchType,
    range,
    dimensions: ['query'],
    rowLimit: TOP_QUERY_COUNT,
    refresh,
  };
  return (_dispatch, _getState, { apiClient }) =>
    apiClient.sendRequest(
      { accountId, method: 'POST', path: '/performance', body },
      zPerformanceReport,
    );
}

export const performanceRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Its `refetch` bypasses the server's cache. Opening the app does not. */
    getTopQueries: build.query<PerformanceReport, TopQueriesArgs>({
      queryFn: (args, { dispatch, startReason }) =>
        runQueryThunk(
          dispatch,
          fetchTopQueries(args, { refresh: startReason === 'refetch' }),
        ),
    }),
  }),
});

export const { useGetTopQueriesQuery } = performanceRepository;
export { zPerformanceReport };
