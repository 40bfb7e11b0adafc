import { useDeferredValue, useState } from 'react';
import { useIsPro } from '../../../hooks/useIsPro';
import type { ListSubject } from '../../../services/rowList';
import { useListReport } from './useListReport';
import { type MoverChoice, useMoverChoice } from './useMoverChoice';
import {
  type RowListViewModel,
  useRowListViewModel,
} from './useRowListViewModel';
import {
  useWatchlistViewModel,
  type WatchlistViewModel,
} from './useWatchlistViewModel';

export type QueriesSegment = 'all' | 'movers' | 'quickWins' | 'watchlist';

const SEGMENT_SUBJECTS: Partial<Record<QueriesSegment, ListSubject>> = {
  all: { kind: 'all', dimension: 'query' },
  quickWins: { kind: 'quickWins', dimension: 'page' },
};

export interface QueriesViewModel {
  chosenSegment: QueriesSegment;
  /** The segment whose content is shown. It follows once the control has painted. */
  segment: QueriesSegment;
  chooseSegment: (segment: QueriesSegment) => void;
  /** `segment`, if it needs Pro and the user has none. */
  lockedSegment: Exclude<QueriesSegment, 'all'> | undefined;
  /** Undefined for the watchlist. */
  subject: ListSubject | undefined;
  list: RowListViewModel;
  movers: MoverChoice;
  watchlist: WatchlistViewModel;
}

export function useQueriesViewModel(): QueriesViewModel {
  const isPro = useIsPro();
  const [chosenSegment, chooseSegment] = useState<QueriesSegment>('all');
  const segment = useDeferredValue(chosenSegment);
  const lockedSegment = isPro || segment === 'all' ? undefined : segment;
  const report = useListReport({
    isAlwaysCompared: segment === 'movers' || segment === 'watchlist',
  });
  const movers = useMoverChoice(report);
  const subject =
    segment === 'movers' ? movers.subject : SEGMENT_SUBJECTS[segment];
  const list = useRowListViewModel({
    subject: lockedSegment ? undefined : subject,
    report,
    direction: movers.direction,
  });
  const watchlist = useWatchlistViewModel({
    report,
    searchText: list.searchState.text,
    isVisible: isPro && segment === 'watchlist',
  });
  return {
    chosenSegment,
    segment,
    chooseSegment,
    lockedSegment,
    subject,
    list,
    movers,
    watchlist,
  };
}
