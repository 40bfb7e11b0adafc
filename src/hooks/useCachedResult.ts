import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { ZodType } from 'zod';
import {
  createCacheKey,
  useGetCacheEntryQuery,
} from '../repositories/cacheRepository';
import type { Resource } from '../types';
import { isAccountArgs, type QueryStatus, useResource } from './useResource';

interface QueryResult<Data> extends QueryStatus {
  endpointName?: string;
  currentData?: Data;
  fulfilledTimeStamp?: number;
}

/**
 * Gives the result of a query whose arguments include `accountId`. Until the
 * query succeeds, it gives the cached result for the same arguments, if that
 * still matches `schema`.
 */
export function useCachedResult<Data>(
  query: QueryResult<Data>,
  schema: ZodType<Data>,
): Resource<Data> {
  const { endpointName, originalArgs, currentData, fulfilledTimeStamp } = query;
  const needsCache = currentData === undefined;
  const cacheKey =
    needsCache && endpointName !== undefined && isAccountArgs(originalArgs)
      ? createCacheKey(endpointName, originalArgs)
      : skipToken;
  const { currentData: entry } = useGetCacheEntryQuery(cacheKey);
  const cachedData = useMemo(
    () => (entry ? schema.safeParse(entry.data).data : undefined),
    [entry, schema],
  );

  const resource = useResource(
    query,
    needsCache ? cachedData : currentData,
    needsCache ? entry?.fetchedAt : fulfilledTimeStamp,
  );
  // Offline, the request fails sooner than the cache answers.
  const isReadingCache =
    needsCache && entry === undefined && !query.isUninitialized;
  return isReadingCache
    ? { ...resource, failure: undefined, isLoading: true }
    : resource;
}
