import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useCachedResult } from '../../../hooks/useCachedResult';
import {
  refreshRowList,
  useGetRowListInfiniteQuery,
  zListPages,
} from '../../../repositories/rowListRepository';
import {
  joinPages,
  type ListRequest,
  type MoverDirection,
  type RowList,
} from '../../../services/rowList';
import { useAppDispatch } from '../../../store/hooks';
import type { Resource } from '../../../types';

export interface PagedRowList {
  resource: Resource<RowList>;
  /** Has the dates of the rows that are shown, which may be `resource.earlierPeriods`. */
  request: ListRequest | undefined;
  isFetching: boolean;
  /** True when the loaded rows are current, and only a further page failed. */
  hasNextPageFailed: boolean;
  loadMoreRows: () => Promise<void>;
}

/** Loads a list page by page. Sends nothing without a `request`. */
export function useRowList(
  request: ListRequest | undefined,
  direction?: MoverDirection,
): PagedRowList {
  const dispatch = useAppDispatch();
  const query = useGetRowListInfiniteQuery(request ?? skipToken);
  const pagesResource = useCachedResult(query, zListPages);
  const pages = pagesResource.data?.pages;
  const dimension = request?.dimension;
  const data = useMemo(
    () => pages && dimension && joinPages(pages, dimension, direction),
    [dimension, direction, pages],
  );
  const { earlierPeriods } = pagesResource;
  const shownRequest = useMemo(
    () =>
      request && earlierPeriods
        ? { ...request, compareRange: undefined, ...earlierPeriods }
        : request,
    [earlierPeriods, request],
  );

  async function refreshData(): Promise<void> {
    if (request) {
      await dispatch(refreshRowList(request));
    }
  }

  return {
    resource: { ...pagesResource, data, refreshData },
    request: shownRequest,
    isFetching: query.isFetching,
    hasNextPageFailed: query.isFetchNextPageError,
    async loadMoreRows() {
      await query.fetchNextPage();
    },
  };
}
