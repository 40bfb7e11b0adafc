import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeFailure } from '../../../services/failure';
import type { AlertsViewModel } from '../viewmodel/useAlertsViewModel';

export function SyncNotice({
  property,
  syncFailure: failure,
  hasSentSettings,
  checkAlerts,
}: AlertsViewModel): ReactElement | null {
  const isOnline = useIsOnline();
  const action = useRecoveryAction(
    { failure, refreshData: checkAlerts },
    property.accountId,
  );
  if (!isOnline) {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        message="You’re offline"
        detail="Changes are saved on this phone, and take effect once you’re online."
      />
    );
  }
  if (failure === undefined) {
    return null;
  }
  return (
    <NoticeBanner
      message={
        hasSentSettings
          ? 'The last check failed'
          : 'Changes stay on this phone for now'
      }
      detail={describeFailure(failure)}
      action={action}
    />
  );
}
