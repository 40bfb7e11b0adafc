import type { PeriodChoice } from '../services/periodChoice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { periodChosen, searchTypeChosen } from '../store/reportOptionsSlice';
import type { SearchType } from '../types';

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
