import { useCallback, useRef, useState } from 'react';
import { toFailure } from '../services/failure';
import type { Failure } from '../types';

export interface AsyncAction<Args extends unknown[]> {
  /** Resolves to whether the action succeeded. A call made while one is pending is ignored. */
  runAction: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  failure: Failure | undefined;
  clearFailure: () => void;
}

/** Tracks the progress and failure of something that the user started. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);
  const clearFailure = useCallback(() => setFailure(undefined), []);

  async function runAction(...args: Args): Promise<boolean> {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    clearFailure();
    let hasSucceeded = true;
    try {
      await action(...args);
    } catch (error) {
      hasSucceeded = false;
      setFailure(toFailure(error));
    }
    isPendingRef.current = false;
    setIsPending(false);
    return hasSucceeded;
  }

  return { runAction, isPending, failure, clearFailure };
}
