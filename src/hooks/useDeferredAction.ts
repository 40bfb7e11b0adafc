import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

interface DeferredAction {
  /** True from `requestAction` until the action runs. */
  isRequested: boolean;
  requestAction: () => void;
}

/**
 * Lets a control paint its answer before `action` runs. This is for an action
 * that updates the store, which React renders at once even in a transition.
 */
export function useDeferredAction(action: () => void): DeferredAction {
  const [isRequested, setIsRequested] = useState(false);
  const isDue = useDeferredValue(isRequested) && isRequested;
  const runAction = useEffectEvent(action);

  useEffect(() => {
    if (isDue) {
      setIsRequested(false);
      runAction();
    }
  }, [isDue]);

  return { isRequested, requestAction: () => setIsRequested(true) };
}
