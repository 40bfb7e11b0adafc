import { waitFor } from '@testing-library/react-native';
import { pinQueries } from '../../src/repositories/watchlistRepository';
import { alertTypesChosen } from '../../src/store/alertRulesSlice';
import { appOpened, clockTicked } from '../../src/store/deviceSlice';
import { propertiesFetched } from '../../src/store/propertiesSlice';
import { createErrorResponse } from '../fakes/fakeServer';
import { createDeferred } from '../support/deferred';
import {
  createEvent,
  setAlertTypes,
  startAlertRuntime,
  waitForSync,
} from '../support/testAlerts';
import type { TestDependencies } from '../support/testDependencies';
import {
  startRuntime,
  TEST_PROPERTY,
  waitForStorage,
} from '../support/testRuntime';

const SETTINGS_ROUTE = 'PUT /alerts/settings';
const CHECK_ROUTE = 'POST /alerts/check';

type Server = TestDependencies['server'];

function expectLatestSettings(server: Server, expected: object) {
  return waitFor(() =>
    expect(server.getRequests(SETTINGS_ROUTE).at(-1)?.body).toMatchObject(
      expected,
    ),
  );
}

function expectRequestCount(server: Server, route: string, expected: number) {
  return waitFor(() =>
    expect(server.getRequests(route)).toHaveLength(expected),
  );
}

async function startWithDropRule() {
  const context = await startAlertRuntime();
  await setAlertTypes(context.runtime, ['drop']);
  return context;
}

describe('settings', () => {
  test("include the time zone and Pro's expiry", async () => {
    const { server } = await startWithDropRule();

    expect(server.getRequests(SETTINGS_ROUTE).map(({ body }) => body)).toEqual([
      {
        properties: [
          {
            siteUrl: 'sc-domain:example.com',
            types: ['drop'],
            watchedQueries: [],
          },
        ],
        isPro: true,
        proExpiresAt: '2027-02-09T17:00:00.000Z',
        timeZone: 'America/New_York',
        summaryTime: '08:00',
        muteWeeklyPattern: true,
      },
    ]);
  });

  test('are not sent for an account that never turned an alert on', async () => {
    const { store, server, backgroundTask } = await startAlertRuntime();

    store.dispatch(appOpened());
    await backgroundTask.runHandler();

    expect(server.getRequests(SETTINGS_ROUTE)).toEqual([]);
  });

  test('follow the watchlist while "Reached position 1" is on', async () => {
    const { runtime, store, server } = await startAlertRuntime();
    await setAlertTypes(runtime, ['reachedOne']);

    store.dispatch(pinQueries(TEST_PROPERTY, ['rye starter']));

    await expectLatestSettings(server, {
      properties: [{ watchedQueries: ['rye starter'] }],
    });
  });

  test('omit watched queries that no rule needs', async () => {
    const { runtime, store, server } = await startAlertRuntime();
    store.dispatch(pinQueries(TEST_PROPERTY, ['rye starter']));

    await setAlertTypes(runtime, ['drop']);

    await expectLatestSettings(server, {
      properties: [{ watchedQueries: [] }],
    });
  });

  test('changed offline are sent after a restart, when the network returns', async () => {
    const { runtime, server, network } = await startAlertRuntime();
    network.setOnline(false);
    await setAlertTypes(runtime, ['spike']);
    network.isOnline = true;

    const { store } = await startRuntime(runtime.dependencies);
    store.dispatch(appOpened());

    await expectLatestSettings(server, { properties: [{ types: ['spike'] }] });
  });

  test('changed offline are sent when the network returns', async () => {
    const { runtime, server, network } = await startWithDropRule();
    network.setOnline(false);
    await setAlertTypes(runtime, []);

    network.setOnline(true);

    await expectLatestSettings(server, { properties: [] });
  });

  test('that the server refused are sent again a minute later', async () => {
    const { runtime, store, server, clock } = await startAlertRuntime();
    server.setHandler(SETTINGS_ROUTE, () =>
      createErrorResponse(503, 'database_unavailable'),
    );
    await setAlertTypes(runtime, ['drop']);
    const requestCount = server.getRequests(SETTINGS_ROUTE).length;

    store.dispatch(clockTicked(clock.getTime() + 60_000));

    await expectRequestCount(server, SETTINGS_ROUTE, requestCount + 1);
  });

  test('wait for the reply to the previous ones', async () => {
    const { runtime, store, server } = await startAlertRuntime();
    const reply = createDeferred();
    server.setHandler(SETTINGS_ROUTE, () => reply.promise);
    store.dispatch(
      alertTypesChosen({ properties: [TEST_PROPERTY], types: ['drop'] }),
    );
    await expectRequestCount(server, SETTINGS_ROUTE, 1);

    store.dispatch(
      alertTypesChosen({ properties: [TEST_PROPERTY], types: [] }),
    );
    await waitForStorage(runtime);

    expect(server.getRequests(SETTINGS_ROUTE)).toHaveLength(1);
    reply.resolve(null);
    await expectLatestSettings(server, { properties: [] });
  });

  test('report a refund', async () => {
    const { server, billing } = await startWithDropRule();

    billing.setPlan(null);

    await expectLatestSettings(server, { isPro: false });
  });

  test('report a new time zone', async () => {
    const { store, server, clock } = await startWithDropRule();
    clock.getTimeZone = () => 'Asia/Tokyo';

    store.dispatch(appOpened());

    await expectLatestSettings(server, { timeZone: 'Asia/Tokyo' });
  });

  test.each([
    ['no longer lists', []],
    [
      'lists as unverified',
      [{ siteUrl: TEST_PROPERTY.siteUrl, permissionLevel: 'unverified' }],
    ],
  ])('omit a property that Google %s', async (_name, properties) => {
    const { store, server } = await startWithDropRule();

    store.dispatch(
      propertiesFetched({
        accountId: 'account-1',
        properties,
        fetchedAt: 0,
      }),
    );

    await expectLatestSettings(server, { properties: [] });
  });
});

describe('a check', () => {
  test("runs for a property's first rule but not for its second", async () => {
    const { runtime, server } = await startWithDropRule();

    await setAlertTypes(runtime, ['drop', 'spike']);

    expect(server.getRequests(CHECK_ROUTE)).toHaveLength(1);
  });

  test.each([
    [14, 1],
    [15, 2],
  ])(
    'on opening %i minutes after the first makes the count %i',
    async (minuteCount, expected) => {
      const { runtime, store, server, clock } = await startWithDropRule();
      clock.advance(minuteCount * 60_000);

      store.dispatch(appOpened());
      await waitForSync(runtime);

      expect(server.getRequests(CHECK_ROUTE)).toHaveLength(expected);
    },
  );

  test('runs once when the server asks for each of two properties', async () => {
    const { runtime, server, clock, pushGateway } = await startWithDropRule();
    clock.advance(6 * 3_600_000);

    pushGateway.emitMessage({ type: 'checkRequested', accountId: 'account-1' });
    pushGateway.emitMessage({ type: 'checkRequested', accountId: 'account-1' });
    await waitForSync(runtime);

    expect(server.getRequests(CHECK_ROUTE)).toHaveLength(2);
  });

  test('runs in the background task of a closed app', async () => {
    const { runtime, server, backgroundTask } = await startWithDropRule();
    await startRuntime(runtime.dependencies);

    await backgroundTask.runHandler();

    expect(server.getRequests(CHECK_ROUTE)).toHaveLength(2);
  });

  test('that fails in the background task does not hold back stored events', async () => {
    const { server, notifications, backgroundTask } = await startWithDropRule();
    server.setHandler(CHECK_ROUTE, () =>
      createErrorResponse(429, 'quota_exceeded'),
    );
    server.setHandler('GET /alerts/events', () => ({
      events: [createEvent()],
    }));

    await backgroundTask.runHandler();

    expect(notifications.shown).toMatchObject([{ title: 'Clicks fell 40%' }]);
  });

  test('does not run once Pro has expired', async () => {
    const { server, clock, backgroundTask } = await startWithDropRule();
    clock.advance(32 * 24 * 3_600_000);

    await backgroundTask.runHandler();

    expect(server.getRequests(CHECK_ROUTE)).toHaveLength(1);
  });
});
