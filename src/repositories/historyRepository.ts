import { baseApi } from '../api/baseApi';
import { zPerformanceReport } from '../api/generated/zod.gen';
import { getFetchRange, mergeHistory } from '../services/dailyHistory';
import { getReportingDay } from '../services/dates/days';
import { toFailure } from '../services/failure';
import { isDataFresh } from '../services/freshness';
import type { AppThunk } from '../store/appStore';
import {
  historyFetched,
  historyInvalidated,
  type HistoryRef,
  selectStoredHistory,
} from '../store/historySlice';
import type { RootState } from '../store/slices';
import type { Failure, PerformanceRequest } from '../types';
import { runQueryThunk } from './queryThunk';

function isFresh(state: RootState, ref: HistoryRef, time: number): boolean {
  const stored = selectStoredHistory(state, ref);
  return (
    stored !== undefined &&
    !stored.isInvalidated &&
    isDataFresh(stored.fetchedAt, time)
  );
}

function fetchHistoryIfStale(ref: HistoryRef): AppThunk<Promise<null>> {
  return async (dispatch, getState, { apiClient, dependencies: { clock } }) => {
    if (isFresh(getState(), ref, clock.getTime())) {
      return null;
    }
    const stored = selectStoredHistory(getState(), ref)?.history;
    const today = getReportingDay(clock.getTime());
    const body: PerformanceRequest = {
      siteUrl: ref.siteUrl,
      searchType: ref.searchType,
      range: getFetchRange(stored, today),
      dimensions: ['date'],
    };
    const report = await apiClient.sendRequest(
      { accountId: ref.accountId, method: 'POST', path: '/performance', body },
      zPerformanceReport,
    );
    const history = mergeHistory(stored, report, today);
    dispatch(historyFetched({ ref, history, fetchedAt: clock.getTime() }));
    return null;
  };
}

const historyRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Updates the history slice. Concurrent calls share one request. */
    updateHistory: build.query<null, HistoryRef>({
      queryFn: (ref, { dispatch }) =>
        runQueryThunk(dispatch, fetchHistoryIfStale(ref)),
    }),
  }),
});

export const { useUpdateHistoryQuery } = historyRepository;

/**
 * Updates the stored history of any property. Sends no request if it was
 * fetched in the last 15 minutes, unless `isForced`. Never rejects.
 */
export function refreshHistory(
  { accountId, siteUrl, searchType }: HistoryRef,
  { isForced = false } = {},
): AppThunk<Promise<Failure | undefined>> {
  return async dispatch => {
    const ref = { accountId, siteUrl, searchType };
    if (isForced) {
      dispatch(historyInvalidated(ref));
    }
    const { error } = await dispatch(
      historyRepository.endpoints.updateHistory.initiate(ref, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    return error && toFailure(error);
  };
}
