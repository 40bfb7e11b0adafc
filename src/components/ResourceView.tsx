import type { ReactElement, ReactNode } from 'react';
import { describeFailure } from '../services/failure';
import type { Tone } from '../theme';
import type { Failure, FailureCode, Resource } from '../types';
import type { IconName } from './AppIcon';
import { ListSkeleton } from './ListSkeleton';
import { StatusMessage } from './StatusMessage';
import { useRecoveryAction } from './viewmodel/useRecoveryAction';

interface FailureHeading {
  icon: IconName;
  tone: Tone;
  title: string;
}

const DEFAULT_HEADING: FailureHeading = {
  icon: 'alert-circle-outline',
  tone: 'negative',
  title: 'Couldn’t load this',
};

const HEADINGS: Partial<Record<FailureCode, FailureHeading>> = {
  offline: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'You’re offline',
  },
  permission_denied: {
    icon: 'lock-outline',
    tone: 'warning',
    title: 'No access',
  },
  quota_exceeded: {
    icon: 'timer-sand',
    tone: 'warning',
    title: 'Not available right now',
  },
  reconnect_required: {
    icon: 'account-alert-outline',
    tone: 'warning',
    title: 'Sign in again',
  },
};

interface FailureMessageProps {
  resource: Resource<unknown>;
  failure: Failure;
  accountId: string | undefined;
}

function FailureMessage({
  resource,
  failure,
  accountId,
}: FailureMessageProps): ReactElement {
  const action = useRecoveryAction(resource, accountId);
  return (
    <StatusMessage
      {...(HEADINGS[failure.code] ?? DEFAULT_HEADING)}
      message={describeFailure(failure)}
      action={action}
    />
  );
}

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton?: ReactNode;
  /** The account to reconnect. Defaults to that of the active property. */
  accountId?: string;
  children: (data: Data) => ReactNode;
}

/** Prefers stale data to a failure, so use it with a FreshnessBanner. */
export function ResourceView<Data>({
  resource,
  skeleton,
  accountId,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (resource.data !== undefined) {
    return children(resource.data);
  }
  if (resource.failure === undefined) {
    return skeleton === undefined ? <ListSkeleton /> : skeleton;
  }
  return (
    <FailureMessage
      resource={resource}
      failure={resource.failure}
      accountId={accountId}
    />
  );
}
