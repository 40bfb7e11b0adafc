import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { describeFailure } from '../services/failure';
import type { Resource } from '../types';
import { NoticeBanner } from './NoticeBanner';
import { useRecoveryAction } from './viewmodel/useRecoveryAction';

interface FreshnessBannerProps {
  resource: Resource<unknown>;
  /** The account to reconnect. Defaults to that of the active property. */
  accountId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless `resource` has both data and a failure. */
export function FreshnessBanner({
  resource,
  accountId,
  style,
}: FreshnessBannerProps): ReactElement | null {
  const { formatAge, formatDateTime } = useTimeFormatter();
  const action = useRecoveryAction(resource, accountId);
  const { data, failure, fetchedAt } = resource;
  if (data === undefined || failure === undefined || fetchedAt === undefined) {
    return null;
  }
  const message = `Cached at ${formatDateTime(fetchedAt)} · ${formatAge(
    fetchedAt,
  )}`;
  if (failure.code === 'offline') {
    return (
      <NoticeBanner icon="cloud-off-outline" message={message} style={style} />
    );
  }
  return (
    <NoticeBanner
      message={message}
      detail={describeFailure(failure)}
      action={action}
      style={style}
    />
  );
}
