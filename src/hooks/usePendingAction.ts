import { useState } from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: () => Promise<void>;
}

/** Tracks whether the promise that `action` returned is still pending. */
export function usePendingAction(
  action: (() => Promise<unknown>) | undefined,
): PendingAction {
  const [isPending, setIsPending] = useState(false);

  async function runAction(): Promise<void> {
    setIsPending(true);
    try {
      await action?.();
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
