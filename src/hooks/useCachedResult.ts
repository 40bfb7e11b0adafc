import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { ZodType } from 'zod';
import {
  createCacheKey,
  findEarlierPeriods,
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
 * still matches `schema`. With a `periodKey`, a failed query may give a result
 * for `earlierPeriods`, which the screen must name.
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
  const earlierPeriods =
    entry && cachedData !== undefined
      ? findEarlierPeriods(entry, originalArgs)
      : undefined;
  if (isReadingCache || (earlierPeriods && resource.failure === undefined)) {
    return {
      ...resource,
      data: undefined,
      failure: undefined,
      isLoading: true,
    };
  }
  return earlierPeriods ? { ...resource, earlierPeriods } : resource;
}
