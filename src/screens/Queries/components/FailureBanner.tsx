import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { describeFailure } from '../../../services/failure';
import type { Resource } from '../../../types';

interface FailureBannerProps {
  resource: Resource<unknown>;
  message: string;
}

/** Reports that one part of a screen failed. Renders nothing without a failure. */
export function FailureBanner({
  resource,
  message,
}: FailureBannerProps): ReactElement | null {
  const action = useRecoveryAction(resource);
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
