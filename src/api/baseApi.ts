import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';
import { toFailure } from '../services/failure';
import { MAX_FRESH_AGE_MS } from '../services/freshness';
import type { Failure } from '../types';
import type { ApiClient, ApiRequest } from './apiClient';

const FRESH_SECONDS = MAX_FRESH_AGE_MS / millisecondsInSecond;

export type QueryOutcome<Data> = { data: Data } | { error: Failure };

export async function toQueryOutcome<Data>(
  promise: Promise<Data>,
): Promise<QueryOutcome<Data>> {
  try {
    return { data: await promise };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

function hasApiClient(extra: unknown): extra is { apiClient: ApiClient } {
  return typeof extra === 'object' && extra !== null && 'apiClient' in extra;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = (
  request,
  { extra },
) => {
  if (!hasApiClient(extra)) {
    throw new Error("the store's thunk argument must have an apiClient");
  }
  // The endpoint's responseSchema validates the body.
  return toQueryOutcome(extra.apiClient.sendRequest(request, z.unknown()));
};

/** Each repository injects its endpoints here. */
export const baseApi = createApi({
  baseQuery,
  catchSchemaFailure: (error): Failure => ({
    code: 'invalid_response',
    message: error.message,
  }),
  keepUnusedDataFor: FRESH_SECONDS,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
