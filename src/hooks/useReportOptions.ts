import { createContext, useContext } from 'react';
import type { PeriodChoice } from '../services/dates/periodChoice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { periodChosen, searchTypeChosen } from '../store/reportOptionsSlice';
import type { SearchType } from '../types';

export const ShownPeriodContext = createContext<PeriodChoice | null>(null);

/**
 * For figures and the dates that label them. It follows `usePeriodChoice` once
 * the controls have painted, and changes for a whole screen in one commit.
 */
export function useShownPeriodChoice(): PeriodChoice {
  const choice = useContext(ShownPeriodContext);
  if (choice === null) {
    throw new Error(
      'useShownPeriodChoice requires a ShownPeriodProvider ancestor',
    );
  }
  return choice;
}

/** The latest choice, for the controls that change it. */
export function usePeriodChoice(): [
  PeriodChoice,
  (choice: PeriodChoice) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.reportOptions.periodChoice),
    choice => dispatch(periodChosen(choice)),
  ];
}

export function useSearchType(): [
  SearchType,
  (searchType: SearchType) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.reportOptions.searchType),
    searchType => dispatch(searchTypeChosen(searchType)),
  ];
}
