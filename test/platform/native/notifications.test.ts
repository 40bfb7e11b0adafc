import { Linking, Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { notifications } from '../../../src/platform/native/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const PROPERTY = { accountId: 'account-1', siteUrl: 'sc-domain:example.com' };
const NOTIFICATION = {
  id: 'drop-1',
  title: '“<b> & i” reached position 1',
  body: 'one\ntwo',
  property: PROPERTY,
};
const PRESS_DETAIL = { notification: { id: 'drop-1', data: PROPERTY } };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifyKit.getInitialNotification.mockResolvedValue(null);
  notifyKit.isChannelBlocked.mockResolvedValue(false);
});

async function registerPressHandler() {
  const handler = jest.fn();
  notifications.onPress(handler);
  await notifyKit.getInitialNotification();
  return handler;
}

test('shows a notification on the alerts channel, with its property', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(notifyKit.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'drop-1',
    title: '“<b> & i” reached position 1',
    data: PROPERTY,
    android: {
      channelId: 'alerts',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

test('escapes the text on Android, where it is read as HTML', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.showNotification(NOTIFICATION);

  expect(notifyKit.displayNotification.mock.lastCall[0]).toMatchObject({
    title: '“&lt;b> &amp; i” reached position 1',
    body: 'one<br>two',
  });
});

test('schedules with an inexact alarm', async () => {
  await notifications.scheduleNotification(NOTIFICATION, 1_800_000_000_000);

  expect(notifyKit.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_800_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false, 'undetermined'],
  [AuthorizationStatus.DENIED, false, 'denied'],
  [AuthorizationStatus.AUTHORIZED, true, 'denied'],
  [AuthorizationStatus.AUTHORIZED, false, 'granted'],
])(
  'status %i with isChannelBlocked %s is %s',
  async (authorizationStatus, isBlocked, expected) => {
    notifyKit.requestPermission.mockResolvedValue({ authorizationStatus });
    notifyKit.isChannelBlocked.mockResolvedValue(isBlocked);

    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test("opens the app's settings on iOS", async () => {
  await notifications.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports only a press from %s',
  async method => {
    const handler = await registerPressHandler();
    const [emitEvent] = notifyKit[method].mock.lastCall;

    await emitEvent({
      type: EventType.DELIVERED,
      detail: { notification: { id: 'spike-1' } },
    });
    await emitEvent({ type: EventType.PRESS, detail: PRESS_DETAIL });

    expect(handler.mock.calls).toEqual([
      [{ id: 'drop-1', property: PROPERTY }],
    ]);
  },
);

test('reports the press that started the app once', async () => {
  notifyKit.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const handler = await registerPressHandler();
  expect(handler).toHaveBeenCalledTimes(1);

  await notifyKit.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: PRESS_DETAIL,
  });

  expect(handler).toHaveBeenCalledTimes(1);
});

test('dismisses only the displayed notifications that match', async () => {
  notifyKit.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'drop-1', data: PROPERTY } },
    { notification: { id: 'daily-1' } },
  ]);

  await notifications.dismissNotifications(
    ({ property }) => property?.accountId === 'account-1',
  );

  expect(notifyKit.cancelDisplayedNotification.mock.calls).toEqual([
    ['drop-1'],
  ]);
});
