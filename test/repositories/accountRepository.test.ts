import { waitFor } from '@testing-library/react-native';
import { removeAccount } from '../../src/repositories/accountRepository';
import { appOpened } from '../../src/store/deviceSlice';
import { propertiesFetched } from '../../src/store/propertiesSlice';
import { createDeferred } from '../support/deferred';
import { sampleRepository } from '../support/sampleRepository';
import { createFixtureDependencies } from '../support/storageFixture';
import {
  addTestAccount,
  startRuntime,
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
  waitForStorage,
} from '../support/testRuntime';

const DELETE_LINK = 'DELETE /device/links/account-1';

function fetchSample({ store }: TestRuntime, accountId: string, id = 'a') {
  return store.dispatch(
    sampleRepository.endpoints.getSample.initiate({ accountId, id }),
  );
}

async function findStoredRows(runtime: TestRuntime, text: string) {
  await waitForStorage(runtime);
  const { secureStorage, userStorage, cacheStorage } = runtime.dependencies;
  return [...secureStorage.items, ...userStorage.items, ...cacheStorage.items]
    .filter(row => row.join().includes(text))
    .map(([key]) => key);
}

async function startRuntimeWithCache() {
  const runtime = await startSignedInRuntime();
  runtime.dependencies.server.setHandler('GET /sample', () => ({
    text: 'report',
  }));
  runtime.dependencies.server.setHandler(DELETE_LINK, () => null);
  await fetchSample(runtime, 'account-1');
  return runtime;
}

it('leaves nothing of a removed account in any storage', async () => {
  const runtime = await startRuntimeWithCache();

  await runtime.runTask(removeAccount('account-1'));

  expect(await findStoredRows(runtime, 'account-1')).toEqual([]);
});

it.each(['account-1', 'example.com', 'winter hikes'])(
  'leaves no "%s" on a phone that had data in every slice',
  async text => {
    const runtime = await startRuntime(createFixtureDependencies());
    runtime.dependencies.server.setHandler(DELETE_LINK, () => null);

    await runtime.runTask(removeAccount('account-1'));

    expect(await findStoredRows(runtime, text)).toEqual([]);
  },
);

it('dismisses the notifications that can name a removed account', async () => {
  const { dependencies, runTask } = await startRuntimeWithCache();
  const { notifications } = dependencies;
  notifications.shown = [
    { id: 'own', property: TEST_PROPERTY },
    { id: 'summary' },
    { id: 'other', property: { ...TEST_PROPERTY, accountId: 'account-2' } },
  ].map(ref => ({ ...ref, title: 'Clicks fell', body: 'By 40%' }));

  await runTask(removeAccount('account-1'));

  expect(notifications.shown.map(({ id }) => id)).toEqual(['other']);
});

it('deletes the temporary copies of exported files', async () => {
  const { dependencies, runTask } = await startRuntimeWithCache();
  const { sharing } = dependencies;
  await sharing.shareFile({ name: 'a.csv', mimeType: 'text/csv', base64: '' });

  await runTask(removeAccount('account-1'));

  expect(sharing.files).toEqual([]);
});

it('deletes the unreadable records of a removed account', async () => {
  const { dependencies } = await startRuntimeWithCache();
  dependencies.userStorage.items.set('chunk/0/properties/account-1', 'damaged');
  const runtime = await startRuntime(dependencies);

  await runtime.runTask(removeAccount('account-1'));

  expect(await findStoredRows(runtime, 'account-1')).toEqual([]);
});

it('keeps the data of another account that has the same property', async () => {
  const runtime = await startRuntimeWithCache();
  await addTestAccount(runtime, { accountId: 'account-2' });
  await fetchSample(runtime, 'account-2');
  const expectedRows = await findStoredRows(runtime, 'account-2');

  await runtime.runTask(removeAccount('account-1'));

  expect(await findStoredRows(runtime, 'account-2')).toEqual(expectedRows);
});

it.each([
  ['GET /sample', 0, { text: 'report' }],
  [
    'POST /auth/refresh',
    3_600_000,
    { accessToken: 'access-2', expiresIn: 3600, scopes: [] },
  ],
])(
  'stores nothing from a response to %s that was in flight',
  async (route, elapsedMs, body) => {
    const runtime = await startSignedInRuntime();
    const { server, clock } = runtime.dependencies;
    const response = createDeferred();
    server.setHandler(DELETE_LINK, () => null);
    server.setHandler(route, () => response.promise);
    clock.advance(elapsedMs);
    const request = fetchSample(runtime, 'account-1');
    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));

    await runtime.runTask(removeAccount('account-1'));
    response.resolve(body);
    await request;

    expect(await findStoredRows(runtime, 'account-1')).toEqual([]);
  },
);

it('drops an entry that a late action adds for a removed account', async () => {
  const { store, runTask } = await startRuntimeWithCache();
  await runTask(removeAccount('account-1'));

  store.dispatch(
    propertiesFetched({ accountId: 'account-1', properties: [], fetchedAt: 1 }),
  );

  expect(store.getState().properties).toEqual({});
});

it('deletes the link of an account removed offline once the network returns', async () => {
  const { dependencies, runTask } = await startRuntimeWithCache();
  dependencies.network.setOnline(false);
  await runTask(removeAccount('account-1'));
  const { store } = await startRuntime(dependencies);

  dependencies.network.setOnline(true);

  await waitFor(() => expect(store.getState().pendingRemovals).toEqual([]));
  expect(dependencies.server.getRequests(DELETE_LINK)).not.toHaveLength(0);
});

it('retries a failed link deletion from the background task', async () => {
  const { dependencies, runTask, store } = await startRuntimeWithCache();
  dependencies.server.setHandler(DELETE_LINK, () => {
    throw new Error('connection reset');
  });
  await runTask(removeAccount('account-1'));
  dependencies.server.setHandler(DELETE_LINK, () => null);

  await dependencies.backgroundTask.runHandler();

  expect(dependencies.server.getRequests(DELETE_LINK)).toHaveLength(2);
  expect(store.getState().pendingRemovals).toEqual([]);
});

it('deletes the link again after a renewal that was in flight', async () => {
  const { dependencies, runTask, store } = await startRuntimeWithCache();
  const { server } = dependencies;
  const renewal = createDeferred();
  server.setHandler('PUT /device/link', () => renewal.promise);
  store.dispatch(appOpened());
  await waitFor(() =>
    expect(server.getRequests('PUT /device/link')).toHaveLength(1),
  );

  await runTask(removeAccount('account-1'));
  renewal.resolve(null);

  await waitFor(() => expect(server.getRequests(DELETE_LINK)).toHaveLength(2));
});

it('stores data again after the same account is added back', async () => {
  const runtime = await startRuntimeWithCache();
  await runtime.runTask(removeAccount('account-1'));

  await addTestAccount(runtime);

  expect(await findStoredRows(runtime, 'account-1')).toContain(
    'chunk/0/properties/account-1',
  );
});
