import { useState } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { connectAccount } from '../../../repositories/signInRepository';
import { useAppDispatch } from '../../../store/hooks';
import { describeActionFailure, type Notice } from '../services/actionFailures';

export interface SitemapWriteState {
  /** The write's own sheet or dialog is shown. False while `needsConsent`. */
  isOpen: boolean;
  openPrompt: () => void;
  /** Has no effect while `isPending`, so that a failure is always seen. */
  closePrompt: () => void;
  startWrite: () => void;
  isPending: boolean;
  isOnline: boolean;
  /** Why the write failed, or cannot start. */
  notice: Notice | undefined;
  /** True from the refusal for a missing scope until the retry has ended. */
  needsConsent: boolean;
  /** Opens Google's consent page, then repeats the write. */
  giveConsent: () => void;
  /** Clears the failure and the request for consent. */
  clearFailure: () => void;
}

/** Runs a write to Google, with a stop for consent if that is missing. */
export function useSitemapWrite(
  sendWrite: () => Promise<void>,
  failureMessage: string,
): SitemapWriteState {
  const dispatch = useAppDispatch();
  const { accountId } = useActivePropertyRef();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  async function writeAndClose(): Promise<void> {
    await sendWrite();
    setIsOpen(false);
  }

  const attempt = useAsyncAction(writeAndClose);
  const retry = useAsyncAction(async () => {
    await dispatch(connectAccount({ accountId, needsWriteAccess: true }));
    await writeAndClose();
  });
  const isPending = attempt.isPending || retry.isPending;
  const needsConsent = attempt.failure?.code === 'scope_required';
  const failure = isOnline
    ? attempt.failure ?? retry.failure
    : { code: 'offline' as const };

  function clearFailure(): void {
    attempt.clearFailure();
    retry.clearFailure();
  }

  return {
    isOpen: isOpen && !needsConsent,
    openPrompt() {
      clearFailure();
      setIsOpen(true);
    },
    closePrompt() {
      if (!isPending) {
        setIsOpen(false);
      }
    },
    startWrite() {
      if (isOnline && !isPending) {
        clearFailure();
        attempt.runAction();
      }
    },
    isPending,
    isOnline,
    notice: failure && describeActionFailure(failure, failureMessage),
    needsConsent,
    giveConsent: () => retry.runAction().then(attempt.clearFailure),
    clearFailure,
  };
}
