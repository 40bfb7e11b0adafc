import { useMemo } from 'react';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import { useIsPro } from '../../../hooks/useIsPro';
import type { ListDimension, ListSubject } from '../../../services/rowList';
import type { DimensionFilter } from '../../../types';
import { getRemainingDimensions } from '../services/dimensions';
import { useListReport } from './useListReport';
import {
  type RowListViewModel,
  useRowListViewModel,
} from './useRowListViewModel';

interface BreakdownViewModel {
  isLocked: boolean;
  dimension: ListDimension;
  dimensions: ListDimension[];
  chooseDimension: (dimension: ListDimension) => void;
  filters: DimensionFilter[];
  list: RowListViewModel;
}

export function useBreakdownViewModel(): BreakdownViewModel {
  const navigation = useAppNavigation();
  const {
    dimension: routeDimension,
    filters,
    sort,
    fixedReport,
  } = useRouteParams<'Breakdown'>();
  const isPro = useIsPro();
  const report = useListReport({ fixedReport });
  const dimensions = getRemainingDimensions(filters, report.searchType);
  const dimension = dimensions.includes(routeDimension)
    ? routeDimension
    : dimensions[0] ?? routeDimension;
  const subject = useMemo(
    (): ListSubject => ({ kind: 'all', dimension }),
    [dimension],
  );
  const list = useRowListViewModel({
    subject: isPro ? subject : undefined,
    report,
    filters,
    initialSort: sort,
  });
  return {
    isLocked: !isPro,
    dimension,
    dimensions,
    chooseDimension(chosenDimension) {
      list.searchState.changeText('');
      navigation.setParams({ dimension: chosenDimension });
    },
    filters,
    list,
  };
}
