import { Linking, Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import { lightTheme } from '../../theme';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationRef,
  Notifications,
} from '../Notifications';

/** MainApplication.kt creates this channel. */
const CHANNEL_ID = 'alerts';

/** On Android, the library reads a title or body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

function encodeNotification(notification: LocalNotification): Notification {
  const body = encodeText(notification.body);
  return {
    id: notification.id,
    title: encodeText(notification.title),
    body,
    data: { ...notification.property },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primary,
      // Android 7 has no channels.
      importance: AndroidImportance.HIGH,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

function decodeNotification({ id = '', data }: Notification): NotificationRef {
  const { accountId, siteUrl } = data ?? {};
  return typeof accountId === 'string' && typeof siteUrl === 'string'
    ? { id, property: { accountId, siteUrl } }
    : { id };
}

async function resolvePermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifyKit.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

export const notifications: Notifications = {
  getPermission: () =>
    notifyKit.getNotificationSettings().then(resolvePermission),
  requestPermission: () =>
    notifyKit.requestPermission().then(resolvePermission),
  // The library's method does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android'
      ? notifyKit.openNotificationSettings()
      : Linking.openSettings(),
  async showNotification(notification) {
    await notifyKit.displayNotification(encodeNotification(notification));
  },
  async scheduleNotification(notification, fireTime) {
    await notifyKit.createTriggerNotification(
      encodeNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireTime,
        // The app has no permission for exact alarms.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancelScheduledNotification: id => notifyKit.cancelTriggerNotification(id),
  async dismissNotifications(isMatch) {
    const displayed = await notifyKit.getDisplayedNotifications();
    await Promise.all(
      displayed
        .map(({ notification }) => decodeNotification(notification))
        .filter(isMatch)
        .map(({ id }) => notifyKit.cancelDisplayedNotification(id)),
    );
  },
  onPress(handler) {
    // A press that starts the app is both an event and the initial notification.
    const reportedIds = new Set<string | undefined>();

    async function reportPress(notification?: Notification): Promise<void> {
      if (notification !== undefined && !reportedIds.has(notification.id)) {
        reportedIds.add(notification.id);
        await handler(decodeNotification(notification));
      }
    }

    async function handleEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS) {
        await reportPress(detail.notification);
      }
    }

    notifyKit.onForegroundEvent(handleEvent);
    notifyKit.onBackgroundEvent(handleEvent);
    notifyKit
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
  },
};
