import { baseApi } from '../api/baseApi';
import { zPerformanceReport } from '../api/generated/zod.gen';
import { getFetchRange } from '../services/dailyHistory';
import { type Day, getReportingDay } from '../services/days';
import type { AppThunk } from '../store/appStore';
import type { HistoryRef } from '../store/historySlice';
import type {
  DimensionFilter,
  PerformanceReport,
  PerformanceRequest,
} from '../types';
import { runQueryThunk } from './queryThunk';

interface TrendArgs extends HistoryRef {
  filters: DimensionFilter[];
  /** The property's. As part of the cache key, it excludes an outdated report. */
  latestFinalDate: Day;
}

function fetchTrend(args: TrendArgs): AppThunk<Promise<PerformanceReport>> {
  return (_dispatch, _getState, { apiClient, dependencies: { clock } }) => {
    const { accountId, siteUrl, searchType, filters } = args;
    const body: PerformanceRequest = {
      siteUrl,
      searchType,
      filters,
      range: getFetchRange(undefined, getReportingDay(clock.getTime())),
      dimensions: ['date'],
    };
    return apiClient.send(
      { accountId, method: 'POST', path: '/performance', body },
      zPerformanceReport,
    );
  };
}

export const { useGetTrendQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Every day that Google keeps, so that a new period needs no request. */
    getTrend: build.query<PerformanceReport, TrendArgs>({
      queryFn: (args, { dispatch }) =>
        runQueryThunk(dispatch, fetchTrend(args)),
    }),
  }),
});
