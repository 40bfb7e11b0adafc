import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { RowSearch } from '../../../types';

const DEBOUNCE_MS = 250;

export interface RowSearchState {
  text: string;
  changeText: (text: string) => void;
  operator: RowSearch['operator'];
  chooseOperator: (operator: RowSearch['operator']) => void;
  /** Follows `text` once typing pauses. Undefined while `text` is blank. */
  search: RowSearch | undefined;
}

export function useRowSearch(): RowSearchState {
  const [text, changeText] = useState('');
  const [operator, chooseOperator] =
    useState<RowSearch['operator']>('contains');
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const expression = text === '' ? '' : debouncedText;
  const search = useMemo(
    () => (expression.trim() === '' ? undefined : { operator, expression }),
    [expression, operator],
  );
  return { text, changeText, operator, chooseOperator, search };
}
