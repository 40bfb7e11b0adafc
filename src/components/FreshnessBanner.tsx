import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePeriodFormatter } from '../hooks/usePeriodFormatter';
import { useTextWidth } from '../hooks/useTextWidth';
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
  const { isNarrow } = useTextWidth();
  const action = useRecoveryAction(resource, accountId);
  const { data, failure, fetchedAt, earlierPeriods } = resource;
  if (data === undefined || failure === undefined || fetchedAt === undefined) {
    return null;
  }
  const timeText = `Cached at ${formatDateTime(fetchedAt)}`;
  const timeAndAgeText = `${timeText} · ${formatAge(fetchedAt)}`;
  const periodNote =
    earlierPeriods &&
    `These figures are for ${formatPeriod(earlierPeriods.range)}.`;
  if (failure.code === 'offline') {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        message={timeAndAgeText}
        detail={periodNote}
        style={style}
      />
    );
  }
  // The Reconnect button already names the next step.
  const cause =
    failure.code === 'reconnect_required'
      ? 'Your Google sign-in expired.'
      : describeFailure(failure);
  return (
    <NoticeBanner
      message={isNarrow ? timeText : timeAndAgeText}
      detail={[periodNote, cause].filter(Boolean).join(' ')}
      action={action}
      style={style}
    />
  );
}
