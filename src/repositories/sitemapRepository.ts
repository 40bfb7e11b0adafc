import { z } from 'zod';
import type { ApiRequest } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import {
  zSitemapCoverage,
  zSitemapList,
  zSitemapPageList,
} from '../api/generated/zod.gen';
import { LONG_TIMEOUT_MS } from '../api/httpRequest';
import { createPropertyKey } from '../services/account';
import { FailureError } from '../services/failure';
import type { SitemapRef } from '../services/pageCheck';
import type { AppThunk } from '../store/appStore';
import type {
  PropertyRef,
  SitemapCoverage,
  SitemapCoverageRequest,
  SitemapList,
  SitemapPage,
  SitemapPageList,
  SitemapPagesRequest,
} from '../types';
import { type AccountArgs, createCacheKey } from './cacheRepository';

const MAX_ROW_LIMIT = 1000;
const MAX_EXPORTED_PAGE_COUNT = 100_000;

type PageFilter = Omit<SitemapPagesRequest, 'cursor'> & AccountArgs;

export const zLoadedSitemapPages = z.object({
  pages: z.array(zSitemapPageList),
});

function createCoverageTags(
  property: PropertyRef,
): [{ type: 'Coverage'; id: string }] {
  return [{ type: 'Coverage', id: createPropertyKey(property) }];
}

function createCoverageRequest({
  accountId,
  ...body
}: SitemapCoverageRequest & AccountArgs): ApiRequest {
  return {
    accountId,
    method: 'POST',
    path: '/sitemaps/coverage',
    body,
    timeoutMs: LONG_TIMEOUT_MS,
  };
}

function createPagesRequest({
  accountId,
  ...body
}: SitemapPagesRequest & AccountArgs): ApiRequest {
  return { accountId, method: 'POST', path: '/sitemaps/pages', body };
}

export const sitemapRepository = baseApi
  .enhanceEndpoints({ addTagTypes: ['Coverage', 'Sitemaps'] })
  .injectEndpoints({
    endpoints: build => ({
      listSitemaps: build.query<SitemapList, PropertyRef>({
        query: ({ accountId, siteUrl }) => ({
          accountId,
          path: '/sitemaps',
          params: { siteUrl },
        }),
        responseSchema: zSitemapList,
        providesTags: ['Sitemaps'],
      }),
      getCoverage: build.query<SitemapCoverage, SitemapRef>({
        query: createCoverageRequest,
        responseSchema: zSitemapCoverage,
        providesTags: (_result, _error, args) => createCoverageTags(args),
      }),
      listSitemapPages: build.infiniteQuery<
        SitemapPageList,
        PageFilter,
        number
      >({
        query: ({ queryArg, pageParam }) =>
          createPagesRequest({ ...queryArg, cursor: pageParam }),
        infiniteQueryOptions: {
          initialPageParam: 0,
          getNextPageParam: list => list.nextCursor,
        },
        responseSchema: zSitemapPageList,
        providesTags: (_result, _error, args) => createCoverageTags(args),
      }),
    }),
  });

export const {
  useListSitemapsQuery,
  useGetCoverageQuery,
  useListSitemapPagesInfiniteQuery,
} = sitemapRepository;
export { zSitemapCoverage, zSitemapList };

/** Fetches the mounted counts and page lists of `property` again. */
export function invalidateCoverage(property: PropertyRef): AppThunk<void> {
  return dispatch => {
    dispatch(
      sitemapRepository.util.invalidateTags(createCoverageTags(property)),
    );
  };
}

/** Makes the server download and count the sitemaps at `paths` again. */
export function recountSitemaps(
  property: PropertyRef,
  paths: string[],
): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await Promise.all(
      paths.map(path =>
        apiClient.sendRequest(
          createCoverageRequest({ ...property, path, refresh: true }),
          zSitemapCoverage,
        ),
      ),
    ).finally(() => dispatch(invalidateCoverage(property)));
  };
}

/** Resolves to the counts that were last fetched, if any. Sends no request. */
export function readCachedCoverage(
  sitemap: SitemapRef,
): AppThunk<Promise<SitemapCoverage | undefined>> {
  return async (_dispatch, _getState, { responseCache }) => {
    const entry = await responseCache.readEntry(
      createCacheKey(sitemapRepository.endpoints.getCoverage.name, sitemap),
    );
    return zSitemapCoverage.safeParse(entry?.data).data;
  };
}

/** Throws if a CSV file of `pageCount` pages is too large to build on a phone. */
export function checkExportSize(pageCount: number): void {
  if (pageCount > MAX_EXPORTED_PAGE_COUNT) {
    throw new FailureError(
      'export_too_large',
      `pageCount must be at most ${MAX_EXPORTED_PAGE_COUNT}, got ${pageCount}`,
    );
  }
}

export function fetchAllSitemapPages(
  filter: PageFilter,
): AppThunk<Promise<SitemapPage[]>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const pages: SitemapPage[] = [];
    let cursor: number | undefined = 0;
    while (cursor !== undefined) {
      const list: SitemapPageList = await apiClient.sendRequest(
        createPagesRequest({ ...filter, cursor, rowLimit: MAX_ROW_LIMIT }),
        zSitemapPageList,
      );
      pages.push(...list.pages);
      checkExportSize(pages.length);
      cursor = list.nextCursor;
    }
    return pages;
  };
}
