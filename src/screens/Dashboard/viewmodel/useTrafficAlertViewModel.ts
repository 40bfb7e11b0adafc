import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { DAYS_PER_WEEK, shiftByDays } from '../../../services/dates/days';
import { getTrailingPeriod } from '../../../services/dates/periods';
import { selectDashboardAlert } from '../../../store/alertSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { alertDismissed, alertOpened } from '../../../store/pastAlertsSlice';
import type { Alert } from '../../../types';

interface TrafficAlertViewModel {
  alert: Alert;
  openCauses: () => void;
  dismissAlert: () => void;
}

/** Undefined unless the active property has a drop or spike to show. */
export function useTrafficAlertViewModel(): TrafficAlertViewModel | undefined {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { siteUrl } = useActiveProperty();
  const alert = useAppSelector(
    state => selectDashboardAlert(state, siteUrl)?.alert,
  );
  if (alert === undefined) {
    return undefined;
  }
  return {
    alert,
    openCauses() {
      dispatch(alertOpened(alert.notificationId));
      navigation.navigate('ClickChanges', {
        range: getTrailingPeriod(alert.date, 1),
        compareRange: getTrailingPeriod(
          shiftByDays(alert.date, -1),
          DAYS_PER_WEEK,
        ),
        direction: alert.type === 'drop' ? 'falling' : 'rising',
      });
    },
    dismissAlert: () => dispatch(alertDismissed(alert.notificationId)),
  };
}
