import { openAlert } from '../../../repositories/alertEventRepository';
import { useAppDispatch } from '../../../store/hooks';
import type { Alert } from '../../../types';

/** Does what a press on the alert's notification does. */
export function useOpenAlert(): (alert: Alert) => void {
  const dispatch = useAppDispatch();
  return alert =>
    dispatch(openAlert({ id: alert.notificationId, property: alert }));
}
