import {
  fetchAlertEvents,
  receiveAlertEvents,
} from '../../src/repositories/alertEventRepository';
import { selectPastAlerts } from '../../src/store/pastAlertsSlice';
import { propertyActivated } from '../../src/store/settingsSlice';
import {
  createEvent,
  SECOND_PROPERTY,
  startAlertRuntime,
} from '../support/testAlerts';
import {
  addTestAccount,
  startRuntime,
  TEST_PROPERTY,
} from '../support/testRuntime';

describe('an event', () => {
  test('shows a notification that names the property and the day', async () => {
    const { pushGateway, notifications } = await startAlertRuntime();

    pushGateway.emitMessage({
      type: 'alert',
      events: [createEvent({ notificationId: 'drop-1' })],
    });

    expect(notifications.shown).toEqual([
      {
        id: 'drop-1',
        title: 'Clicks fell 40%',
        body: 'example.com: 186 on Jan 6, against an average of 310',
        property: TEST_PROPERTY,
      },
    ]);
  });

  test('is acknowledged', async () => {
    const { runtime, server } = await startAlertRuntime();

    await runtime.runTask(
      receiveAlertEvents([{ ...createEvent(), id: 'event-1' }]),
    );

    expect(server.getRequests('POST /alerts/acknowledgements')).toMatchObject([
      { body: { eventIds: ['event-1'] } },
    ]);
  });

  test('that arrives twice at once is shown and listed once', async () => {
    const { store, notifications } = await startAlertRuntime();
    const delivery = receiveAlertEvents([createEvent()]);

    await Promise.all([store.dispatch(delivery), store.dispatch(delivery)]);

    expect(notifications.shown).toHaveLength(1);
    expect(selectPastAlerts(store.getState())).toHaveLength(1);
  });

  test('that arrives again after a restart is not shown again', async () => {
    const { runtime, notifications } = await startAlertRuntime();
    await runtime.runTask(receiveAlertEvents([createEvent()]));
    const restartedRuntime = await startRuntime(runtime.dependencies);

    await restartedRuntime.runTask(receiveAlertEvents([createEvent()]));

    expect(notifications.shown).toHaveLength(1);
  });

  test('is shown once for two accounts that share the property', async () => {
    const { runtime, notifications } = await startAlertRuntime();
    await addTestAccount(runtime, { accountId: 'account-2' });

    await runtime.runTask(receiveAlertEvents([createEvent()]));
    await runtime.runTask(
      receiveAlertEvents([createEvent({ accountId: 'account-2' })]),
    );

    expect(notifications.shown).toHaveLength(1);
  });

  test('that the server stored again under a new id is listed once', async () => {
    const { store } = await startAlertRuntime();
    await store.dispatch(receiveAlertEvents([createEvent()]));

    await store.dispatch(
      receiveAlertEvents([{ ...createEvent(), id: 'event-2' }]),
    );

    expect(selectPastAlerts(store.getState())).toHaveLength(1);
  });

  test('that is muted is listed as read, without a notification', async () => {
    const { store, notifications } = await startAlertRuntime();

    await store.dispatch(receiveAlertEvents([createEvent({ isMuted: true })]));

    expect(notifications.shown).toEqual([]);
    expect(selectPastAlerts(store.getState())).toMatchObject([
      { isRead: true },
    ]);
  });

  test('of an account that is not connected is ignored', async () => {
    const { store, notifications } = await startAlertRuntime();

    await store.dispatch(
      receiveAlertEvents([createEvent({ accountId: 'account-9' })]),
    );

    expect(notifications.shown).toEqual([]);
    expect(store.getState().pastAlerts).toEqual({});
  });

  test('is listed as unread when the system refuses its notification', async () => {
    const { store, notifications } = await startAlertRuntime();
    jest
      .spyOn(notifications, 'showNotification')
      .mockRejectedValue(new Error('not authorized'));

    await store.dispatch(receiveAlertEvents([createEvent()]));

    expect(selectPastAlerts(store.getState())).toMatchObject([
      { isRead: false },
    ]);
  });

  test('that was acknowledged earlier is fetched without a notification', async () => {
    const { store, server, notifications } = await startAlertRuntime();
    server.setHandler('GET /alerts/events', () => ({
      events: [{ ...createEvent(), isAcknowledged: true }],
    }));

    await store.dispatch(fetchAlertEvents());

    expect(notifications.shown).toEqual([]);
    expect(selectPastAlerts(store.getState())).toHaveLength(1);
  });
});

describe('a press on a notification', () => {
  test('activates its property', async () => {
    const { store, notifications } = await startAlertRuntime();

    await notifications.pressNotification({
      id: 'drop-1',
      property: SECOND_PROPERTY,
    });

    expect(store.getState().settings.activeProperty).toEqual(SECOND_PROPERTY);
  });

  test('marks its alert as read', async () => {
    const { store, notifications } = await startAlertRuntime();
    await store.dispatch(receiveAlertEvents([createEvent()]));

    await notifications.pressNotification(notifications.shown[0]);

    expect(selectPastAlerts(store.getState())[0].isRead).toBe(true);
  });

  test('marks an alert that arrives afterwards as read', async () => {
    const { store, notifications } = await startAlertRuntime();
    const event = createEvent({ type: 'daily', notificationId: 'daily-1' });

    await notifications.pressNotification({ id: 'daily-1' });
    await store.dispatch(receiveAlertEvents([event]));

    expect(selectPastAlerts(store.getState())[0].isRead).toBe(true);
  });

  test('activates its own account when two have the property', async () => {
    const { runtime, store, notifications } = await startAlertRuntime();
    await addTestAccount(runtime, { accountId: 'account-2' });
    store.dispatch(propertyActivated(SECOND_PROPERTY));
    const property = { ...TEST_PROPERTY, accountId: 'account-2' };

    await notifications.pressNotification({ id: 'drop-1', property });

    expect(store.getState().settings.activeProperty).toEqual(property);
  });

  test("of a removed account activates another account's same property", async () => {
    const { store, notifications } = await startAlertRuntime();

    await notifications.pressNotification({
      id: 'drop-1',
      property: { ...SECOND_PROPERTY, accountId: 'account-9' },
    });

    expect(store.getState().settings.activeProperty).toEqual(SECOND_PROPERTY);
  });

  test('of an unlisted property opens the list above the active property', async () => {
    const { store, notifications } = await startAlertRuntime();

    await notifications.pressNotification({
      id: 'drop-1',
      property: { ...TEST_PROPERTY, siteUrl: 'sc-domain:sold.example' },
    });

    expect(store.getState().settings.activeProperty).toEqual(TEST_PROPERTY);
    expect(store.getState().navigation.isPropertyListRequested).toBe(true);
  });
});
