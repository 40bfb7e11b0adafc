import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useCachedResult } from '../../../hooks/useCachedResult';
import type { CsvSource } from '../../../hooks/useCsvSharing';
import {
  checkExportSize,
  fetchAllSitemapPages,
  useListSitemapPagesInfiniteQuery,
  zLoadedSitemapPages,
} from '../../../repositories/sitemapRepository';
import type { CsvTable } from '../../../services/csv';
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
  const reasons = state === 'not_indexed' ? coverage?.reasons ?? [] : [];
  // The chosen reason disappears when an inspection finds its last page indexed.
  const reason = reasons.find(item => item.coverageState === chosenReason);
  const coverageState = reason?.coverageState;
  const pageCount =
    reason?.pageCount ?? coverage?.[PAGE_STATES[state].countKey];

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
    if (search === '') {
      checkExportSize(pageCount ?? 0);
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
