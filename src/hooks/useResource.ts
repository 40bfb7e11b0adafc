import { useCallback, useMemo } from 'react';
import type { AccountArgs } from '../repositories/cacheRepository';
import { toFailure } from '../services/failure';
import { selectAccount } from '../store/accountsSlice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/slices';
import type { Failure, Resource } from '../types';

const OFFLINE: Failure = {
  code: 'offline',
  message: 'the phone has no network connection',
};
const RECONNECT_REQUIRED: Failure = {
  code: 'reconnect_required',
  message: 'the account has no valid refresh token',
};

/** The fields that these hooks read from the result of an RTK Query hook. */
export interface QueryStatus {
  originalArgs?: unknown;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export function isAccountArgs(args: unknown): args is AccountArgs {
  return typeof args === 'object' && args !== null && 'accountId' in args;
}

function selectBlockingFailure(
  state: RootState,
  args: unknown,
): Failure | undefined {
  if (!state.device.isOnline) {
    return OFFLINE;
  }
  const account = isAccountArgs(args)
    ? selectAccount(state, args.accountId)
    : undefined;
  return account?.needsReconnect ? RECONNECT_REQUIRED : undefined;
}

/** Combines data that a slice holds with the status of the query that updates it. */
export function useResource<Data>(
  query: QueryStatus,
  data: Data | undefined,
  fetchedAt: number | undefined,
): Resource<Data> {
  const { originalArgs, error, isFetching, isUninitialized, refetch } = query;
  const blockingFailure = useAppSelector(state =>
    selectBlockingFailure(state, originalArgs),
  );

  const refreshData = useCallback(async () => {
    if (!isUninitialized) {
      await refetch();
    }
  }, [isUninitialized, refetch]);

  const isRetryingFirstLoad = isFetching && data === undefined;
  const visibleError = isRetryingFirstLoad ? undefined : error;

  return useMemo(() => {
    const failure =
      blockingFailure ??
      (visibleError === undefined ? undefined : toFailure(visibleError));
    return {
      data,
      fetchedAt,
      failure,
      isLoading: data === undefined && failure === undefined,
      refreshData,
    };
  }, [blockingFailure, data, fetchedAt, refreshData, visibleError]);
}
