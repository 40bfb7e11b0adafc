import { isFulfilled } from '@reduxjs/toolkit';
import { z } from 'zod';
import { baseApi } from '../api/baseApi';
import { createAccountKey } from '../services/account';
import type { CacheEntry } from '../storage/responseCache';
import type { AppThunk, StartListening } from '../store/appStore';
import { runQueryThunk } from './queryThunk';

/** In characters. A list of 100,000 rows would evict every other entry. */
const MAX_ENTRY_SIZE = 2_000_000;

export interface AccountArgs {
  accountId: string;
}

/** Matches the completion of a query whose arguments name an account. */
const zAccountQueryMeta = z.object({
  arg: z.object({
    type: z.literal('query'),
    endpointName: z.string(),
    originalArgs: z.looseObject({ accountId: z.string() }),
  }),
});

function readCacheEntry(key: string): AppThunk<Promise<CacheEntry | null>> {
  return (_dispatch, _getState, { responseCache }) =>
    responseCache.readEntry(key);
}

function readCacheSize(): AppThunk<Promise<number>> {
  return (_dispatch, _getState, { responseCache }) => responseCache.getSize();
}

export function clearCache(): AppThunk {
  return (_dispatch, _getState, { responseCache }) =>
    responseCache.removeEntries(() => true);
}

export const { useGetCacheEntryQuery, useGetCacheSizeQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getCacheEntry: build.query<CacheEntry | null, string>({
        queryFn: (key, { dispatch }) =>
          runQueryThunk(dispatch, readCacheEntry(key)),
        keepUnusedDataFor: 0,
      }),
      getCacheSize: build.query<number, void>({
        queryFn: (_args, { dispatch }) =>
          runQueryThunk(dispatch, readCacheSize()),
      }),
    }),
  });

export function createCacheKey(
  endpointName: string,
  args: AccountArgs,
): string {
  const sortedArgs = Object.entries(args)
    .filter(([, value]) => value !== undefined)
    .sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1));
  return createAccountKey(
    args.accountId,
    endpointName,
    JSON.stringify(sortedArgs),
  );
}

/** Stores the result of every successful account query, unless it has none. */
export function registerCacheEffects(startListening: StartListening): void {
  startListening({
    matcher: isFulfilled,
    async effect(action, { extra: { dependencies, responseCache } }) {
      const query = zAccountQueryMeta.safeParse(action.meta).data?.arg;
      if (query === undefined || action.payload === null) {
        return;
      }
      // A paged list keeps the entry that its earlier pages wrote.
      if (JSON.stringify(action.payload).length > MAX_ENTRY_SIZE) {
        return;
      }
      const entry = {
        data: action.payload,
        fetchedAt: dependencies.clock.getTime(),
      };
      // With a full disk the response is still shown, from memory.
      await responseCache
        .writeEntry(
          createCacheKey(query.endpointName, query.originalArgs),
          entry,
        )
        .catch(() => undefined);
    },
  });
}
