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
  isFetching: boolean;
  loadMoreRows: () => void;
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

  async function refresh(): Promise<void> {
    if (request) {
      await dispatch(refreshRowList(request));
    }
  }

  return {
    resource: { ...pagesResource, data, refresh },
    isFetching: query.isFetching,
    loadMoreRows: () => query.fetchNextPage(),
  };
}
