import { waitFor } from '@testing-library/react-native';
import { removeAccount } from '../../src/repositories/accountRepository';
import { propertiesFetched } from '../../src/store/propertiesSlice';
import { createDeferred } from '../support/deferred';
import { sampleRepository } from '../support/sampleRepository';
import {
  addTestAccount,
  startRuntime,
  startSignedInRuntime,
  type TestRuntime,
  waitForStorage,
} from '../support/testRuntime';

const DELETE_LINK = 'DELETE /device/links/account-1';

function fetchSample({ store }: TestRuntime, accountId: string, id = 'a') {
  return store.dispatch(
    sampleRepository.endpoints.getSample.initiate({ accountId, id }),
  );
}

async function findStoredRows(runtime: TestRuntime, accountId: string) {
  await waitForStorage(runtime);
  const { secureStorage, userStorage, cacheStorage } = runtime.dependencies;
  return [...secureStorage.items, ...userStorage.items, ...cacheStorage.items]
    .filter(row => row.join().includes(accountId))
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

it('stores data again after the same account is added back', async () => {
  const runtime = await startRuntimeWithCache();
  await runtime.runTask(removeAccount('account-1'));

  await addTestAccount(runtime);

  expect(await findStoredRows(runtime, 'account-1')).toContain(
    'chunk/0/properties/account-1',
  );
});
