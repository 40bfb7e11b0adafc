import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { toFailure } from '../services/failure';
import type { Failure } from '../types';
import type { ApiClient, ApiRequest } from './apiClient';

/** The server caches Google's rows for as long, so asking sooner gains nothing. */
const FRESH_SECONDS = 15 * secondsInMinute;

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
  return toQueryOutcome(extra.apiClient.send(request, z.unknown()));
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
