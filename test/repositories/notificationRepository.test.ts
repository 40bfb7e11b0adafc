import { waitFor } from '@testing-library/react-native';
import { removeAccount } from '../../src/repositories/accountRepository';
import { receiveAlertEvents } from '../../src/repositories/alertEventRepository';
import { entitlementChanged } from '../../src/store/billingSlice';
import {
  createAlert,
  createEvent,
  setAlertTypes,
  startAlertRuntime,
} from '../support/testAlerts';
import { startRuntime } from '../support/testRuntime';

const HOUR_MS = 3_600_000;
/** Fires 20 hours after the test's start. */
const SUMMARY = createAlert({
  type: 'daily',
  notificationId: 'daily-1',
  firedAt: '2027-01-10T13:00:00Z',
  date: '2027-01-06',
});

async function startWithScheduledSummary() {
  const context = await startAlertRuntime();
  context.replies.status.upcomingSummaries = [SUMMARY];
  await setAlertTypes(context.runtime, ['daily']);
  return context;
}

test('a check schedules the next summary', async () => {
  const { notifications } = await startWithScheduledSummary();

  expect([...notifications.scheduled.values()]).toMatchObject([
    {
      title: expect.stringMatching(/^Daily summary for Wed,\sJan\s6$/),
      fireTime: Date.parse('2027-01-10T13:00:00Z'),
    },
  ]);
});

test.each([
  ['newer figures', 'daily-1'],
  ['another summary time', 'daily-2'],
])(
  'a check with %s replaces the scheduled summary',
  async (_name, notificationId) => {
    const { replies, notifications, backgroundTask } =
      await startWithScheduledSummary();
    replies.status.upcomingSummaries = [
      createAlert({
        type: 'daily',
        notificationId,
        firedAt: SUMMARY.firedAt,
        date: '2027-01-07',
      }),
    ];

    await backgroundTask.runHandler();

    expect([...notifications.scheduled.values()]).toMatchObject([
      {
        id: notificationId,
        title: expect.stringMatching(/^Daily summary for Thu,\sJan\s7$/),
      },
    ]);
  },
);

test('the event of a summary that the system showed is not shown again', async () => {
  const { runtime, clock, notifications, backgroundTask } =
    await startWithScheduledSummary();
  clock.advance(21 * HOUR_MS);
  const restartedRuntime = await startRuntime(runtime.dependencies);
  await backgroundTask.runHandler();

  await restartedRuntime.runTask(receiveAlertEvents([createEvent(SUMMARY)]));

  expect(notifications.shown).toEqual([]);
});

test("an event that precedes the phone's clock replaces the scheduled summary", async () => {
  const { runtime, clock, notifications } = await startWithScheduledSummary();
  clock.advance(20 * HOUR_MS - 5000);

  await runtime.runTask(receiveAlertEvents([createEvent(SUMMARY)]));

  expect(notifications.shown).toHaveLength(1);
  expect(notifications.scheduled.size).toBe(0);
});

test('a summary that could not be scheduled is shown when its event arrives', async () => {
  const { runtime, replies, clock, notifications } = await startAlertRuntime();
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('refused'));
  replies.status.upcomingSummaries = [SUMMARY];
  await setAlertTypes(runtime, ['daily']);
  clock.advance(21 * HOUR_MS);

  await runtime.runTask(receiveAlertEvents([createEvent(SUMMARY)]));

  expect(notifications.shown).toHaveLength(1);
});

test('a summary that was turned off offline is not shown when its event arrives', async () => {
  const { runtime, clock, network, notifications } =
    await startWithScheduledSummary();
  network.setOnline(false);
  await setAlertTypes(runtime, []);
  clock.advance(21 * HOUR_MS);

  await runtime.runTask(receiveAlertEvents([createEvent(SUMMARY)]));

  expect(notifications.shown).toEqual([]);
});

test('of several missed summaries, only the newest is shown', async () => {
  const { runtime, notifications } = await startAlertRuntime();

  await runtime.runTask(
    receiveAlertEvents([
      createEvent({ type: 'daily', firedAt: '2027-01-09T13:00:00Z' }),
      createEvent({ type: 'daily', firedAt: '2027-01-08T13:00:00Z' }),
    ]),
  );

  expect(notifications.shown).toMatchObject([
    { title: expect.stringMatching(/^Daily summary for Wed,\sJan\s6$/) },
  ]);
});

test('a missed summary that arrives after a newer one is not shown', async () => {
  const { runtime, notifications } = await startAlertRuntime();
  const newer = createEvent({ type: 'daily', firedAt: '2027-01-09T13:00:00Z' });
  const older = createEvent({ type: 'daily', firedAt: '2026-12-27T13:00:00Z' });
  await runtime.runTask(receiveAlertEvents([newer]));

  await runtime.runTask(receiveAlertEvents([older]));

  expect(notifications.shown).toMatchObject([
    { id: newer.alert.notificationId },
  ]);
});

type Context = Awaited<ReturnType<typeof startWithScheduledSummary>>;

test.each<[string, (context: Context) => unknown]>([
  ['turning the rule off', ({ runtime }) => setAlertTypes(runtime, [])],
  ['a refund', ({ billing }) => billing.setPlan(null)],
  [
    'an expiry before its time',
    ({ store, clock }) =>
      store.dispatch(
        entitlementChanged({
          plan: 'monthly',
          expiresAt: clock.getTime() + HOUR_MS,
        }),
      ),
  ],
  [
    "the account's removal",
    ({ runtime }) => runtime.runTask(removeAccount('account-1')),
  ],
])(
  '%s cancels the scheduled summary, also offline',
  async (_name, applyChange) => {
    const context = await startWithScheduledSummary();
    context.network.setOnline(false);

    await applyChange(context);

    await waitFor(() => expect(context.notifications.scheduled.size).toBe(0));
  },
);
