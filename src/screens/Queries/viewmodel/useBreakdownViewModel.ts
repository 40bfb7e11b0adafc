import { useMemo, useState } from 'react';
import { useRouteParams } from '../../../hooks/useAppNavigation';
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
  const {
    dimension: initialDimension,
    filters,
    sort,
    fixedReport,
  } = useRouteParams<'Breakdown'>();
  const [chosenDimension, setChosenDimension] = useState(initialDimension);
  const isPro = useIsPro();
  const report = useListReport({ fixedReport });
  const dimensions = getRemainingDimensions(filters, report.searchType);
  const dimension = dimensions.includes(chosenDimension)
    ? chosenDimension
    : dimensions[0] ?? chosenDimension;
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
    chooseDimension(newDimension) {
      list.searchState.changeText('');
      setChosenDimension(newDimension);
    },
    filters,
    list,
  };
}
