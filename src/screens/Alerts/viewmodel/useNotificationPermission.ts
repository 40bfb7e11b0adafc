import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useFailureToast } from '../../../hooks/useToast';
import type { NotificationPermission } from '../../../platform/Notifications';
import { useGetNotificationPermissionQuery } from '../../../repositories/notificationRepository';

export interface PermissionViewModel {
  /** Undefined while it is being read or asked for. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
  openSettings: () => void;
}

/** The permission is read again whenever the user returns to the app. */
export function useNotificationPermission(): PermissionViewModel {
  const { notifications } = useDependencies();
  const { data, refetch } = useGetNotificationPermissionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const change = useAsyncAction(async (askUser: () => Promise<unknown>) => {
    await askUser();
    await refetch();
  });
  useFailureToast(change.failure);
  return {
    permission: change.isPending && data === 'undetermined' ? undefined : data,
    requestPermission: () => change.runAction(notifications.requestPermission),
    openSettings: () => change.runAction(notifications.openSettings),
  };
}
