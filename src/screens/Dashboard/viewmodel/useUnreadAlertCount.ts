import { useAppSelector } from '../../../store/hooks';
import { selectPastAlerts } from '../../../store/pastAlertsSlice';

export function useUnreadAlertCount(): number {
  return useAppSelector(selectPastAlerts).filter(({ isRead }) => !isRead)
    .length;
}
