import { z } from 'zod';
import type { ApiRequest } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { zMoversReport, zPerformanceReport } from '../api/generated/zod.gen';
import { LONG_TIMEOUT_MS } from '../api/httpRequest';
import { getPreviousPeriod } from '../services/dates/periods';
import type { ListPage, ListRequest } from '../services/rowList';
import type { AppThunk } from '../store/appStore';
import type {
  MoversRequest,
  PerformanceRequest,
  QuickWinsRequest,
} from '../types';

const MAX_PAGE_SIZE = 25_000;
const FIRST_PAGE = { offset: 0, rowLimit: 100 };
const PAGE_SIZE_FACTOR = 7;

type PageOptions = typeof FIRST_PAGE & { refresh?: boolean };

const zListPage = z.union([zPerformanceReport, zMoversReport]);

export const zListPages = z.object({ pages: z.array(zListPage) });

function createRoute(
  { kind, dimension, ...request }: ListRequest,
  page: PageOptions,
): Pick<ApiRequest, 'path' | 'body'> {
  const body = {
    ...request,
    ...page,
    accountId: undefined,
    periodKey: undefined,
  };
  switch (kind) {
    case 'all':
      return {
        path: '/performance',
        body: { ...body, dimensions: [dimension] } satisfies PerformanceRequest,
      };
    case 'quickWins':
      return {
        path: '/performance/quick-wins',
        body: body satisfies QuickWinsRequest,
      };
    default:
      return {
        path: '/performance/movers',
        body: {
          ...body,
          compareRange: body.compareRange ?? getPreviousPeriod(body.range),
          dimension,
          metric: kind === 'clickMovers' ? 'clicks' : 'position',
        } satisfies MoversRequest,
      };
  }
}

function createApiRequest(request: ListRequest, page: PageOptions): ApiRequest {
  return {
    accountId: request.accountId,
    method: 'POST',
    timeoutMs: LONG_TIMEOUT_MS,
    ...createRoute(request, page),
  };
}

export const rowListRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    getRowList: build.infiniteQuery<ListPage, ListRequest, PageOptions>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam: (lastPage, _pages, { offset, rowLimit }) =>
          lastPage.hasMore
            ? {
                offset: offset + rowLimit,
                rowLimit: Math.min(rowLimit * PAGE_SIZE_FACTOR, MAX_PAGE_SIZE),
              }
            : undefined,
      },
      query: ({ queryArg, pageParam }) => createApiRequest(queryArg, pageParam),
      responseSchema: zListPage,
    }),
  }),
});

export const { useGetRowListInfiniteQuery } = rowListRepository;

/** Reads a whole list, without storing it. */
export function fetchAllPages(
  request: ListRequest,
): AppThunk<Promise<ListPage[]>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const pages: ListPage[] = [];
    let hasMore = true;
    while (hasMore) {
      const offset = pages.length * MAX_PAGE_SIZE;
      const page = await apiClient.sendRequest(
        createApiRequest(request, { offset, rowLimit: MAX_PAGE_SIZE }),
        zListPage,
      );
      pages.push(page);
      hasMore = page.hasMore;
    }
    return pages;
  };
}

/** Reads the list from Google again, and keeps only its first page. Never rejects. */
export function refreshRowList(request: ListRequest): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const { initiate, select } = rowListRepository.endpoints.getRowList;
    if (select(request)(getState()).isSuccess) {
      // `refresh` must stay out of the cache key, so it is a request of its own.
      // The server drops its rows on arrival; the next request reports a failure.
      const page = { offset: 0, rowLimit: 1, refresh: true };
      await apiClient
        .sendRequest(
          { ...createApiRequest(request, page), timeoutMs: undefined },
          zListPage,
        )
        .catch(() => undefined);
    }
    await dispatch(
      initiate(request, {
        subscribe: false,
        forceRefetch: true,
        refetchCachedPages: false,
      }),
    );
  };
}
