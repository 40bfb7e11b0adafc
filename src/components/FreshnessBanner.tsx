import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePeriodFormatter } from '../hooks/usePeriodFormatter';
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
  const formatPeriod = usePeriodFormatter();
  const action = useRecoveryAction(resource, accountId);
  const { data, failure, fetchedAt, earlierPeriods } = resource;
  if (data === undefined || failure === undefined || fetchedAt === undefined) {
    return null;
  }
  const message = `Cached at ${formatDateTime(fetchedAt)} · ${formatAge(
    fetchedAt,
  )}`;
  const periodNote =
    earlierPeriods &&
    `These figures are for ${formatPeriod(earlierPeriods.range)}.`;
  if (failure.code === 'offline') {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        message={message}
        detail={periodNote}
        style={style}
      />
    );
  }
  return (
    <NoticeBanner
      message={message}
      detail={[periodNote, describeFailure(failure)].filter(Boolean).join(' ')}
      action={action}
      style={style}
    />
  );
}
