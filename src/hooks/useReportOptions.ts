import { createContext, useContext } from 'react';
import type { PeriodChoice } from '../services/dates/periodChoice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  periodChosen,
  type ReportOptions,
  searchTypeChosen,
} from '../store/reportOptionsSlice';
import type { SearchType } from '../types';

export const ShownOptionsContext = createContext<ReportOptions | null>(null);

/** The latest options, for the controls that change them. */
export function useReportOptions(): ReportOptions {
  return useAppSelector(state => state.reportOptions);
}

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

/**
 * For figures and the dates that label them. These options follow the latest
 * ones once the controls have painted, in one commit for a whole screen.
 */
export function useShownOptions(): ReportOptions {
  const options = useContext(ShownOptionsContext);
  if (options === null) {
    throw new Error('useShownOptions requires a ShownOptionsProvider ancestor');
  }
  return options;
}
