import { isFulfilled } from '@reduxjs/toolkit';
import { z } from 'zod';
import { baseApi } from '../api/baseApi';
import { createAccountKey } from '../services/account';
import { areSamePeriods } from '../services/dates/periods';
import { type CacheEntry, zComparedPeriods } from '../storage/responseCache';
import type { AppThunk, StartListening } from '../store/appStore';
import type { ComparedPeriods } from '../types';
import { runQueryThunk } from './queryThunk';

/** In characters. A list of 100,000 rows would evict every other entry. */
const MAX_ENTRY_SIZE = 2_000_000;

const DATE_ARG_NAMES = ['range', 'compareRange', 'latestFinalDate'];

export interface AccountArgs {
  accountId: string;
}

const zPagedResponse = z.object({ pages: z.array(z.unknown()) });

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
  return async (_dispatch, _getState, { dependencies, responseCache }) => {
    await responseCache.removeEntries(() => true);
    await dependencies.sharing.deleteSharedFiles();
  };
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

/** A `periodKey` replaces the dates, so the entry is still found after a preset moves. */
export function createCacheKey(
  endpointName: string,
  args: AccountArgs & { periodKey?: string },
): string {
  const omittedNames = args.periodKey === undefined ? [] : DATE_ARG_NAMES;
  const sortedArgs = Object.entries(args)
    .filter(
      ([name, value]) => value !== undefined && !omittedNames.includes(name),
    )
    .sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1));
  return createAccountKey(
    args.accountId,
    endpointName,
    JSON.stringify(sortedArgs),
  );
}

/** Returns the dates of `entry` if `args` ask for other ones. */
export function findEarlierPeriods(
  { periods }: CacheEntry,
  args: unknown,
): ComparedPeriods | undefined {
  const requestedPeriods = zComparedPeriods.safeParse(args).data;
  return periods &&
    requestedPeriods &&
    !areSamePeriods(periods, requestedPeriods)
    ? periods
    : undefined;
}

/** Returns the first pages that fit of a paged response, and null if nothing fits. */
function limitEntrySize(response: unknown): unknown {
  const pages = zPagedResponse.safeParse(response).data?.pages;
  if (pages === undefined) {
    return JSON.stringify(response).length > MAX_ENTRY_SIZE ? null : response;
  }
  const firstPages: unknown[] = [];
  let size = 0;
  for (const page of pages) {
    size += JSON.stringify(page).length;
    if (size > MAX_ENTRY_SIZE) {
      break;
    }
    firstPages.push(page);
  }
  return firstPages.length > 0 ? { pages: firstPages } : null;
}

/** Stores the result of every successful account query, unless it has none. */
export function registerCacheEffects(startListening: StartListening): void {
  startListening({
    matcher: isFulfilled,
    async effect(action, { extra: { dependencies, responseCache } }) {
      const query = zAccountQueryMeta.safeParse(action.meta).data?.arg;
      const data = query && limitEntrySize(action.payload);
      if (query === undefined || data === null) {
        return;
      }
      const entry = {
        data,
        fetchedAt: dependencies.clock.getTime(),
        periods: zComparedPeriods.safeParse(query.originalArgs).data,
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
