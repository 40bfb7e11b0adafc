import { createContext, useContext, useEffect } from 'react';
import { describeFailure } from '../services/failure';
import type { Failure } from '../types';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastHost ancestor');
  }
  return showToast;
}

/** Shows each new `failure` of an AsyncAction as a toast. */
export function useFailureToast(failure: Failure | undefined): void {
  const showToast = useToast();
  useEffect(() => {
    if (failure !== undefined) {
      showToast(describeFailure(failure));
    }
  }, [failure, showToast]);
}
