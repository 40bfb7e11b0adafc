import { useState } from 'react';
import {
  getClickDirection,
  type ListSubject,
  type MoverDirection,
} from '../../../services/rowList';
import { isListSupported } from '../services/listRequest';
import type { ListReport } from './useListReport';

interface MoverOption {
  value: ListSubject;
  label: string;
}

export const QUERY_CLICK_MOVERS: ListSubject = {
  kind: 'clickMovers',
  dimension: 'query',
};
export const PAGE_CLICK_MOVERS: ListSubject = {
  kind: 'clickMovers',
  dimension: 'page',
};
const POSITION_MOVERS: ListSubject = {
  kind: 'positionMovers',
  dimension: 'query',
};

const MOVER_OPTIONS: MoverOption[] = [
  { value: POSITION_MOVERS, label: 'Position' },
  { value: QUERY_CLICK_MOVERS, label: 'Query clicks' },
  { value: PAGE_CLICK_MOVERS, label: 'Page clicks' },
];

export interface MoverChoice {
  options: MoverOption[];
  subject: ListSubject;
  chooseSubject: (subject: ListSubject) => void;
  direction: MoverDirection;
  chooseDirection: (direction: MoverDirection) => void;
}

/** Until the user chooses, click movers follow the direction of the property's clicks. */
export function useMoverChoice({
  searchType,
  history,
  periods,
}: ListReport): MoverChoice {
  const [chosenSubject, chooseSubject] = useState(POSITION_MOVERS);
  const [chosenDirection, chooseDirection] = useState<MoverDirection>();
  const subject = isListSupported(chosenSubject, [], searchType)
    ? chosenSubject
    : PAGE_CLICK_MOVERS;
  const defaultDirection =
    subject.kind === 'clickMovers' && history.data && periods?.compareRange
      ? getClickDirection(history.data, periods.range, periods.compareRange)
      : 'rising';
  return {
    options: MOVER_OPTIONS.filter(option =>
      isListSupported(option.value, [], searchType),
    ),
    subject,
    chooseSubject,
    direction: chosenDirection ?? defaultDirection,
    chooseDirection,
  };
}
