import type {
  LocalNotification,
  NotificationPermission,
  NotificationRef,
  Notifications,
} from '../../src/platform/Notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system's prompt. */
  promptResult: NotificationPermission;
  /** Every notification that was shown and not dismissed, oldest first. */
  shown: LocalNotification[];
  scheduled: Map<string, LocalNotification & { fireTime: number }>;
  hasOpenedSettings: boolean;
  pressNotification(notification: NotificationRef): Promise<void>;
}

export function createFakeNotifications(): FakeNotifications {
  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    shown: [],
    scheduled: new Map(),
    hasOpenedSettings: false,
    pressNotification: () =>
      Promise.reject(new Error('onPress was not called')),
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptResult;
      }
      return fake.permission;
    },
    async openSettings() {
      fake.hasOpenedSettings = true;
    },
    async showNotification(notification) {
      fake.shown.push(notification);
    },
    async scheduleNotification(notification, fireTime) {
      fake.scheduled.set(notification.id, { ...notification, fireTime });
    },
    async cancelScheduledNotification(id) {
      fake.scheduled.delete(id);
    },
    async dismissNotifications(isMatch) {
      fake.shown = fake.shown.filter(notification => !isMatch(notification));
    },
    onPress(handler) {
      fake.pressNotification = handler;
    },
  };
  return fake;
}
