import type { ReactElement } from 'react';
import { describeFailure } from '../services/failure';
import type { Resource } from '../types';
import { NoticeBanner } from './NoticeBanner';
import { useRecoveryAction } from './viewmodel/useRecoveryAction';

interface FailureBannerProps {
  resource: Resource<unknown>;
  message: string;
  /** The account to reconnect. Defaults to that of the active property. */
  accountId?: string;
}

/** Reports that one part of a screen failed. Renders nothing without a failure. */
export function FailureBanner({
  resource,
  message,
  accountId,
}: FailureBannerProps): ReactElement | null {
  const action = useRecoveryAction(resource, accountId);
  if (resource.failure === undefined) {
    return null;
  }
  return (
    <NoticeBanner
      tone="neutral"
      message={message}
      detail={describeFailure(resource.failure)}
      action={action}
    />
  );
}
