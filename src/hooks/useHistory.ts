import { useCallback } from 'react';
import {
  refreshHistory,
  useUpdateHistoryQuery,
} from '../repositories/historyRepository';
import type { DailyHistory } from '../services/dailyHistory';
import { selectStoredHistory } from '../store/historySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { PropertyRef, Resource, SearchType } from '../types';
import { useResource } from './useResource';

/** Gives the stored history at once, and updates it if it is stale. */
export function useHistory(
  { accountId, siteUrl }: PropertyRef,
  searchType: SearchType,
): Resource<DailyHistory> {
  const dispatch = useAppDispatch();
  const ref = { accountId, siteUrl, searchType };
  const stored = useAppSelector(state => selectStoredHistory(state, ref));
  const query = useUpdateHistoryQuery(ref, {
    // The endpoint itself decides whether a request is due.
    refetchOnMountOrArgChange: true,
    // Each screen that opens runs the query, which must not render the others.
    selectFromResult: ({ error, isFetching, isUninitialized }) => ({
      error,
      isUninitialized,
      isFetching: isFetching && stored === undefined,
    }),
  });
  const refetch = useCallback(
    () =>
      dispatch(
        refreshHistory({ accountId, siteUrl, searchType }, { isForced: true }),
      ),
    [accountId, dispatch, searchType, siteUrl],
  );
  return useResource(
    { ...query, originalArgs: ref, refetch },
    stored?.history,
    stored?.fetchedAt,
  );
}
