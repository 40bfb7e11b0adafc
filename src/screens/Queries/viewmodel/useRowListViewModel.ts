import { useDeferredValue, useMemo, useState } from 'react';
import type { CsvSource } from '../../../hooks/useCsvSharing';
import { useIsPro } from '../../../hooks/useIsPro';
import type { FixedReport } from '../../../navigation/types';
import { fetchAllPages } from '../../../repositories/rowListRepository';
import type { DailyHistory } from '../../../services/dailyHistory';
import { createExportTitle } from '../../../services/fileName';
import {
  isMoverList,
  joinPages,
  type ListRequest,
  type ListSubject,
  type MoverDirection,
  type RowList,
} from '../../../services/rowList';
import { useAppDispatch } from '../../../store/hooks';
import type { DimensionFilter, RowSort } from '../../../types';
import { createListRequest, isListSupported } from '../services/listRequest';
import { createRowTable, getListName } from '../services/rowTable';
import type { ListReport } from './useListReport';
import { type PagedRowList, useRowList } from './useRowList';
import { type RowSearchState, useRowSearch } from './useRowSearch';

const NO_FILTERS: DimensionFilter[] = [];

interface RowListOptions {
  /** Memoize it. Without it, nothing is requested. */
  subject: ListSubject | undefined;
  report: ListReport;
  filters?: DimensionFilter[];
  direction?: MoverDirection;
  initialSort?: RowSort;
}

/** `request` is undefined while the dates are unknown, and with an `unavailableReason`. */
export interface RowListViewModel extends PagedRowList {
  unavailableReason: 'searchType' | 'comparison' | undefined;
  direction: MoverDirection | undefined;
  history: DailyHistory | undefined;
  fixedReport: FixedReport | undefined;
  searchState: RowSearchState;
  chooseSort: (sort: RowSort) => void;
  csvSource: CsvSource | undefined;
  refreshList: () => Promise<unknown>;
}

function useCsvSource(
  list: RowList | undefined,
  request: ListRequest | undefined,
  direction: MoverDirection | undefined,
): CsvSource | undefined {
  const dispatch = useAppDispatch();
  if (request === undefined || !list?.rows.length) {
    return undefined;
  }
  return {
    title: createExportTitle(getListName(request, direction), request),
    async loadTable() {
      if (!list.hasMore) {
        return createRowTable(list.rows, request);
      }
      const pages = await dispatch(fetchAllPages(request));
      const { rows } = joinPages(pages, request.dimension, direction);
      return createRowTable(rows, request);
    },
  };
}

function findUnavailableReason(
  subject: ListSubject,
  filters: DimensionFilter[],
  { searchType, scope }: Pick<ListReport, 'searchType' | 'scope'>,
): RowListViewModel['unavailableReason'] {
  if (!isListSupported(subject, filters, searchType)) {
    return 'searchType';
  }
  return isMoverList(subject) && scope && !scope.compareRange
    ? 'comparison'
    : undefined;
}

export function useRowListViewModel({
  subject,
  report,
  filters = NO_FILTERS,
  direction: chosenDirection,
  initialSort,
}: RowListOptions): RowListViewModel {
  const isPro = useIsPro();
  const searchState = useRowSearch();
  const [sort, chooseSort] = useState(initialSort);
  const { history, scope, searchType, fixedReport } = report;
  const { search } = searchState;
  const chosenList = useMemo(() => {
    const reason =
      subject && findUnavailableReason(subject, filters, { searchType, scope });
    return {
      direction: chosenDirection,
      unavailableReason: reason,
      request:
        subject && scope && reason === undefined
          ? createListRequest(subject, scope, { filters, isPro, search, sort })
          : undefined,
    };
  }, [
    chosenDirection,
    filters,
    isPro,
    scope,
    search,
    searchType,
    sort,
    subject,
  ]);
  // The control that chose the list paints before its rows.
  const { request, direction, unavailableReason } =
    useDeferredValue(chosenList);
  const pagedList = useRowList(request, direction);
  const { resource } = pagedList;

  return {
    ...pagedList,
    // Without dates, the list is loading or has failed as the history has.
    resource: scope ? resource : { ...history, data: undefined },
    unavailableReason,
    direction,
    history: history.data,
    fixedReport,
    searchState,
    chooseSort,
    csvSource: useCsvSource(resource.data, pagedList.request, direction),
    refreshList: () =>
      Promise.all([history.refreshData(), resource.refreshData()]),
  };
}
