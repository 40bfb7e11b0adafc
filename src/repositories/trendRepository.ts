import { baseApi } from '../api/baseApi';
import { zPerformanceReport } from '../api/generated/zod.gen';
import { getFetchRange } from '../services/dailyHistory';
import { type Day, getReportingDay } from '../services/dates/days';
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
  /** The property's. The report repeats it, since a filtered one has none of its own. */
  latestFinalDate: Day;
  /** Keeps the cached copy readable after `latestFinalDate` moves. */
  periodKey: 'allDays';
}

function fetchTrend(args: TrendArgs): AppThunk<Promise<PerformanceReport>> {
  return async (
    _dispatch,
    _getState,
    { apiClient, dependencies: { clock } },
  ) => {
    const { accountId, siteUrl, searchType, filters, latestFinalDate } = args;
    const body: PerformanceRequest = {
      siteUrl,
      searchType,
      filters,
      range: getFetchRange(undefined, getReportingDay(clock.getTime())),
      dimensions: ['date'],
    };
    const report = await apiClient.sendRequest(
      { accountId, method: 'POST', path: '/performance', body },
      zPerformanceReport,
    );
    return { ...report, latestFinalDate };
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
