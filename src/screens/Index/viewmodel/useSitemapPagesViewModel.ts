import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useCachedResult } from '../../../hooks/useCachedResult';
import type { CsvSource } from '../../../hooks/useCsvSharing';
import {
  fetchAllSitemapPages,
  useListSitemapPagesInfiniteQuery,
  zLoadedSitemapPages,
} from '../../../repositories/sitemapRepository';
import type { CsvTable } from '../../../services/csv';
import { FailureError } from '../../../services/failure';
import { useAppDispatch } from '../../../store/hooks';
import type {
  CoverageReason,
  PageIndexState,
  Resource,
  SitemapPage,
} from '../../../types';
import { createPagesTable } from '../services/csvTables';
import { PAGE_STATES } from '../services/sitemapCounts';
import { formatUrlInProperty } from '../services/urlFormat';
import { useCoverage } from './useCoverage';

const SEARCH_DELAY_MS = 250;
const MAX_EXPORTED_PAGE_COUNT = 100_000;

export interface SitemapPagesViewModel {
  title: string;
  fileUrl: string;
  state: PageIndexState;
  chooseState: (state: PageIndexState) => void;
  /** Empty unless `state` is `not_indexed`. */
  reasons: CoverageReason[];
  coverageState: string | undefined;
  chooseReason: (coverageState: string | undefined) => void;
  searchText: string;
  changeSearchText: (text: string) => void;
  /** The search that `pages` answers. */
  search: string;
  /** The pages of the chosen state and reason, before the search. */
  pageCount: number | undefined;
  pages: Resource<SitemapPage[]>;
  hasMore: boolean;
  loadMore: () => void;
  csvSource: CsvSource | undefined;
}

export function useSitemapPagesViewModel(): SitemapPagesViewModel {
  const dispatch = useAppDispatch();
  const property = useActivePropertyRef();
  const { path, childPath, ...initial } = useRouteParams<'SitemapPages'>();
  const sitemapRef = { ...property, path, childPath };
  const fileUrl = childPath ?? path;
  const [state, chooseState] = useState(initial.state);
  const [chosenReason, chooseReason] = useState(initial.coverageState);
  const [searchText, changeSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);

  const coverage = useCoverage(sitemapRef).data;
  const hasReasons = state === 'not_indexed';
  const reasons = (hasReasons && coverage?.reasons) || [];
  const coverageState = hasReasons ? chosenReason : undefined;
  const pageCount =
    coverageState === undefined
      ? coverage?.[PAGE_STATES[state].countKey]
      : reasons.find(reason => reason.coverageState === coverageState)
          ?.pageCount;

  const filter = { ...sitemapRef, state, coverageState, search };
  const query = useListSitemapPagesInfiniteQuery(filter, {
    refetchOnMountOrArgChange: true,
  });
  const responses = useCachedResult(query, zLoadedSitemapPages);
  const pages = useMemo(
    () => responses.data?.pages.flatMap(response => response.pages),
    [responses.data],
  );

  async function loadTable(): Promise<CsvTable> {
    if ((pageCount ?? 0) > MAX_EXPORTED_PAGE_COUNT) {
      throw new FailureError(
        'payload_too_large',
        `pageCount must be at most ${MAX_EXPORTED_PAGE_COUNT}, got ${pageCount}`,
      );
    }
    return createPagesTable(
      await dispatch(fetchAllSitemapPages(filter)),
      state,
    );
  }

  return {
    title: formatUrlInProperty(fileUrl, property.siteUrl),
    fileUrl,
    state,
    chooseState,
    reasons,
    coverageState,
    chooseReason,
    searchText,
    changeSearchText,
    search,
    pageCount,
    pages: { ...responses, data: pages },
    hasMore: responses.data?.pages.at(-1)?.nextCursor !== undefined,
    loadMore() {
      if (query.hasNextPage) {
        query.fetchNextPage();
      }
    },
    csvSource: pages?.length
      ? { title: `pages ${PAGE_STATES[state].label.toLowerCase()}`, loadTable }
      : undefined,
  };
}
