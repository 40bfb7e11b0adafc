import { useMemo, useState } from 'react';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import { useIsPro } from '../../../hooks/useIsPro';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { isListSupported } from '../services/listRequest';
import { useListReport } from './useListReport';
import {
  type MoverChoice,
  PAGE_CLICK_MOVERS,
  QUERY_CLICK_MOVERS,
} from './useMoverChoice';
import {
  type RowListViewModel,
  useRowListViewModel,
} from './useRowListViewModel';

const OPTIONS = [
  { value: PAGE_CLICK_MOVERS, label: 'Pages' },
  { value: QUERY_CLICK_MOVERS, label: 'Queries' },
];

interface ClickChangesViewModel extends MoverChoice {
  title: string;
  isLocked: boolean;
  list: RowListViewModel;
}

export function useClickChangesViewModel(): ClickChangesViewModel {
  const navigation = useAppNavigation();
  const {
    range,
    compareRange,
    direction,
    searchType = 'web',
  } = useRouteParams<'ClickChanges'>();
  const isPro = useIsPro();
  const formatPeriod = usePeriodFormatter();
  const [subject, chooseSubject] = useState(PAGE_CLICK_MOVERS);
  const fixedReport = useMemo(
    () => ({ range, compareRange, searchType }),
    [compareRange, range, searchType],
  );
  const list = useRowListViewModel({
    subject: isPro ? subject : undefined,
    report: useListReport({ fixedReport }),
    direction,
  });
  return {
    title: `Clicks, ${formatPeriod(range)}`,
    isLocked: !isPro,
    options: OPTIONS.filter(option =>
      isListSupported(option.value, [], searchType),
    ),
    subject,
    chooseSubject,
    direction,
    chooseDirection: value => navigation.setParams({ direction: value }),
    list,
  };
}
