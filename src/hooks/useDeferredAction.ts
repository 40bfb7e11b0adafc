import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';

interface DeferredAction<Argument> {
  /** True from `requestAction` until the action runs. */
  isRequested: boolean;
  pendingArgument: Argument | undefined;
  /** Replaces a request that is still pending. */
  requestAction: (argument: Argument) => void;
}

/**
 * Lets a control paint its answer before `action` runs. This is for an action
 * that updates the store, which React renders at once even in a transition.
 * Do not wrap the control in `memo`, where React 19.2 keeps the first `action`.
 */
export function useDeferredAction<Argument = void>(
  action: (argument: Argument) => void,
): DeferredAction<Argument> {
  // The object tells apart two requests with the same argument.
  const [request, setRequest] = useState<{ argument: Argument }>();
  const dueRequest = useDeferredValue(request);
  const runAction = useEffectEvent(action);

  useEffect(() => {
    if (dueRequest !== undefined) {
      setRequest(current => (current === dueRequest ? undefined : current));
      runAction(dueRequest.argument);
    }
  }, [dueRequest]);

  return {
    isRequested: request !== undefined,
    pendingArgument: request?.argument,
    requestAction: argument => setRequest({ argument }),
  };
}
