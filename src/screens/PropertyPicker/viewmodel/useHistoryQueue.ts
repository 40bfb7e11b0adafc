import pLimit from 'p-limit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { refreshHistory } from '../../../repositories/historyRepository';
import { createPropertyKey } from '../../../services/account';
import { isReportExpected } from '../../../services/property';
import { historyInvalidated } from '../../../store/historySlice';
import { useAppDispatch } from '../../../store/hooks';
import type { Failure, Property, SearchType } from '../../../types';

const MAX_CONCURRENT_REQUESTS = 4;

export interface HistoryQueue {
  /** The outcome of each property's latest update, by property key. */
  failures: Record<string, Failure | undefined>;
  /** Gives priority to the properties with these keys. */
  setVisibleKeys: (keys: string[]) => void;
  /** Updates one history without waiting in the queue. */
  updateHistory: (property: Property) => Promise<Failure | undefined>;
  /** Queues every history again, including those that are still fresh. */
  invalidateHistories: () => void;
}

/** Updates the stale histories of `properties`, until unmounted. */
export function useHistoryQueue(
  properties: Property[],
  searchType: SearchType,
): HistoryQueue {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [enqueueRequest] = useState(() => pLimit(MAX_CONCURRENT_REQUESTS));
  const [failures, setFailures] = useState<HistoryQueue['failures']>({});
  const [invalidationCount, setInvalidationCount] = useState(0);
  const visibleKeys = useRef<string[]>([]);

  const setVisibleKeys = useCallback((keys: string[]) => {
    visibleKeys.current = keys;
  }, []);

  const updateHistory = useCallback(
    async (property: Property) => {
      const key = createPropertyKey(property);
      const setFailure = (failure: Failure | undefined): void =>
        setFailures(current =>
          current[key] === failure ? current : { ...current, [key]: failure },
        );
      setFailure(undefined);
      const failure = await dispatch(
        refreshHistory({ ...property, searchType }),
      );
      setFailure(failure);
      return failure;
    },
    [dispatch, searchType],
  );

  useEffect(() => {
    const pending = properties.filter(isReportExpected);

    // A task chooses its property when it starts, so priority follows scrolling.
    async function updateNextHistory(): Promise<void> {
      const visibleIndex = pending.findIndex(property =>
        visibleKeys.current.includes(createPropertyKey(property)),
      );
      const [property] = pending.splice(Math.max(visibleIndex, 0), 1);
      if (property !== undefined) {
        await updateHistory(property);
      }
    }

    pending.forEach(() => enqueueRequest(updateNextHistory));
    return () => enqueueRequest.clearQueue();
  }, [invalidationCount, isOnline, enqueueRequest, properties, updateHistory]);

  function invalidateHistories(): void {
    properties.forEach(property =>
      dispatch(historyInvalidated({ ...property, searchType })),
    );
    setInvalidationCount(count => count + 1);
  }

  return { failures, setVisibleKeys, updateHistory, invalidateHistories };
}
