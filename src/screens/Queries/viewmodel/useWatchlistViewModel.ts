import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import type { CsvSource } from '../../../hooks/useCsvSharing';
import { useResource } from '../../../hooks/useResource';
import { useUpdateWatchHistoriesQuery } from '../../../repositories/watchlistRepository';
import { createExportTitle } from '../../../services/fileName';
import { getSupportedDimensions } from '../../../services/searchTypes';
import { normalizeQuery } from '../../../services/watchlist';
import { useAppSelector } from '../../../store/hooks';
import { selectWatchHistories } from '../../../store/watchHistorySlice';
import { selectWatchItems } from '../../../store/watchlistSlice';
import type { Resource } from '../../../types';
import { createWatchlistTable } from '../services/rowTable';
import { summarizeTrend, type WatchedQuery } from '../services/trendSummary';
import type { ListReport } from './useListReport';

interface WatchlistOptions {
  report: ListReport;
  searchText: string;
  /** While false, nothing is requested or computed. */
  isVisible: boolean;
}

export interface WatchlistViewModel {
  /** False for a search type that has no queries. */
  isSupported: boolean;
  isEmpty: boolean;
  isLoading: boolean;
  /** The watched queries that contain `searchText`, with or without figures. */
  matches: WatchedQuery[];
  periods: ListReport['periods'];
  /** Has data once any watched query has figures. */
  resource: Resource<unknown>;
  csvSource: CsvSource | undefined;
  refreshList: () => Promise<unknown>;
}

export function useWatchlistViewModel({
  report: { searchType, history, periods },
  searchText,
  isVisible,
}: WatchlistOptions): WatchlistViewModel {
  const ref = { ...useActivePropertyRef(), searchType };
  // While another list is visible, a new star must not render the screen.
  const items = useAppSelector(
    state => (isVisible ? selectWatchItems(state, ref) : []),
    shallowEqual,
  );
  const histories = useAppSelector(state => selectWatchHistories(state, ref));
  const isSupported = getSupportedDimensions(searchType).includes('query');
  const isActive = isVisible && isSupported;
  const latestFinalDate = history.data?.latestFinalDate;
  const update = useUpdateWatchHistoriesQuery(
    isActive && latestFinalDate
      ? { ...ref, latestFinalDate, queries: items.map(item => item.query) }
      : skipToken,
  );

  const watchedQueries = useMemo(() => {
    const storedByQuery = new Map(histories.map(entry => [entry.query, entry]));
    return (isActive ? items : []).map(({ query }): WatchedQuery => {
      const stored = storedByQuery.get(query);
      return stored && periods && latestFinalDate
        ? {
            query,
            trend: summarizeTrend(stored.history, periods, latestFinalDate),
            fetchedAt: stored.fetchedAt,
          }
        : { query };
    });
  }, [histories, isActive, items, latestFinalDate, periods]);

  const fetchTimes = watchedQueries.flatMap(entry => entry.fetchedAt ?? []);
  const oldestFetchTime =
    fetchTimes.length > 0 ? Math.min(...fetchTimes) : undefined;
  const resource = useResource(
    update,
    oldestFetchTime === undefined ? undefined : watchedQueries,
    oldestFetchTime,
  );
  const substring = normalizeQuery(searchText);
  const matches = watchedQueries.filter(({ query }) =>
    normalizeQuery(query).includes(substring),
  );
  const scope = periods && { ...ref, ...periods };

  return {
    isSupported,
    isEmpty: items.length === 0,
    isLoading: history.isLoading || update.isFetching,
    matches,
    periods,
    resource: periods ? resource : history,
    csvSource:
      scope && matches.length > 0
        ? {
            title: createExportTitle('watchlist', scope),
            loadTable: () => createWatchlistTable(matches, scope),
          }
        : undefined,
    refreshList: () =>
      Promise.all([history.refreshData(), resource.refreshData()]),
  };
}
