import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { verifyServiceAccount } from '../../../repositories/alertRepository';
import { describeFailure } from '../../../services/failure';
import { useAppDispatch } from '../../../store/hooks';
import type { PropertyRef } from '../../../types';

interface ServiceAccountVerification {
  verifyAccess: () => void;
  isPending: boolean;
  isDisabled: boolean;
  /** To be shown while the service account is not active. */
  errorText: string | undefined;
}

export function useServiceAccountVerification(
  property: PropertyRef,
): ServiceAccountVerification {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [hasResult, setHasResult] = useState(false);
  const { runAction, isPending, failure } = useAsyncAction(async () => {
    setHasResult(false);
    await dispatch(verifyServiceAccount(property));
    setHasResult(true);
  });

  function describeError(): string | undefined {
    if (!isOnline) {
      return describeFailure({ code: 'offline' });
    }
    return hasResult
      ? 'The address has no access yet. If you just added it, try again in a minute.'
      : failure && describeFailure(failure);
  }

  return {
    verifyAccess: runAction,
    isPending,
    isDisabled: !isOnline,
    errorText: describeError(),
  };
}
