import { millisecondsInDay } from 'date-fns/constants';
import pLimit from 'p-limit';
import { baseApi } from '../api/baseApi';
import { zQueryHistoryList } from '../api/generated/zod.gen';
import { LONG_TIMEOUT_MS } from '../api/httpRequest';
import { createPropertyKey } from '../services/account';
import { getFetchRange, mergeHistory } from '../services/dailyHistory';
import { type Day, getReportingDay } from '../services/dates/days';
import { isDataFresh } from '../services/freshness';
import {
  groupIntoBatches,
  type QueryBatch,
  validateNewQueries,
} from '../services/watchlist';
import type { AppThunk } from '../store/appStore';
import type { HistoryRef } from '../store/historySlice';
import { createRecordKey } from '../store/recordKeys';
import {
  selectWatchHistories,
  selectWatchHistory,
  watchHistoriesUpdated,
} from '../store/watchHistorySlice';
import {
  queriesPinned,
  selectWatchItem,
  selectWatchItems,
} from '../store/watchlistSlice';
import type {
  PropertyRef,
  QueryHistoriesRequest,
  QueryHistory,
} from '../types';
import { runQueryThunk } from './queryThunk';

const MAX_PARALLEL_BATCHES = 2;
/** A query that is pinned again within this time has its history back. */
const UNPINNED_RETENTION_MS = 30 * millisecondsInDay;

interface WatchlistArgs extends HistoryRef {
  queries: string[];
  /** The property's. A report for single queries has none of its own. */
  latestFinalDate: Day;
}

function storeHistories(
  args: WatchlistArgs,
  reports: QueryHistory[],
): AppThunk<void> {
  return (dispatch, getState, { dependencies: { clock } }) => {
    const state = getState();
    const time = clock.getTime();
    const fetched = reports.map(({ query, rows }) => ({
      query,
      fetchedAt: time,
      history: mergeHistory(
        selectWatchHistory(state, args, query)?.history,
        { rows, latestFinalDate: args.latestFinalDate },
        getReportingDay(time),
      ),
    }));
    // An unreadable watchlist may hold any of the queries.
    const isWatchlistUnreadable = state.storage.unreadableKeys.includes(
      createRecordKey('watchlist', createPropertyKey(args)),
    );
    const retained = selectWatchHistories(state, args)
      .filter(({ query }) => !reports.some(report => report.query === query))
      .filter(
        ({ query, fetchedAt }) =>
          isWatchlistUnreadable ||
          time - fetchedAt < UNPINNED_RETENTION_MS ||
          selectWatchItem(state, args, query) !== undefined,
      );
    const histories = [...retained, ...fetched];
    dispatch(watchHistoriesUpdated({ ref: args, histories }));
  };
}

function fetchStaleHistories(
  args: WatchlistArgs,
  isForced: boolean,
): AppThunk<Promise<null>> {
  return async (dispatch, getState, { apiClient, dependencies: { clock } }) => {
    const { accountId, siteUrl, searchType } = args;
    const time = clock.getTime();
    const staleQueries = args.queries.flatMap(query => {
      const stored = selectWatchHistory(getState(), args, query);
      const isFresh =
        stored?.history.latestFinalDate === args.latestFinalDate &&
        isDataFresh(stored.fetchedAt, time);
      const range = getFetchRange(stored?.history, getReportingDay(time));
      return isFresh && !isForced ? [] : { query, range };
    });

    async function fetchBatch(batch: QueryBatch): Promise<void> {
      const body: QueryHistoriesRequest = { siteUrl, searchType, ...batch };
      const { histories } = await apiClient.sendRequest(
        {
          accountId,
          method: 'POST',
          path: '/performance/query-histories',
          body,
          timeoutMs: LONG_TIMEOUT_MS,
        },
        zQueryHistoryList,
      );
      dispatch(storeHistories(args, histories));
    }

    await pLimit(MAX_PARALLEL_BATCHES).map(
      groupIntoBatches(staleQueries),
      fetchBatch,
    );
    return null;
  };
}

export const watchlistRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Updates the watchHistory slice. A refetch also updates fresh histories. */
    updateWatchHistories: build.query<null, WatchlistArgs>({
      queryFn: (args, { dispatch, startReason }) =>
        runQueryThunk(
          dispatch,
          fetchStaleHistories(args, startReason === 'refetch'),
        ),
    }),
  }),
});

export const { useUpdateWatchHistoriesQuery } = watchlistRepository;

/** Pins those of `queries` that are not watched yet. With an `error`, it pins none. */
export function pinQueries(
  property: PropertyRef,
  queries: string[],
): AppThunk<{ pinnedCount: number; error?: string }> {
  return (dispatch, getState, { dependencies: { clock } }) => {
    const watchedQueries = new Set(
      selectWatchItems(getState(), property).map(item => item.query),
    );
    const newQueries = queries.filter(query => !watchedQueries.has(query));
    const error = validateNewQueries(newQueries, watchedQueries.size);
    if (error !== undefined) {
      return { pinnedCount: 0, error };
    }
    const createdAt = clock.getTime();
    const items = newQueries.map(query => ({ query, createdAt }));
    dispatch(queriesPinned({ property, items }));
    return { pinnedCount: items.length };
  };
}
