import { millisecondsInHour } from 'date-fns/constants';
import { zPropertyList } from '../../src/api/generated/zod.gen';
import { connectAccount } from '../../src/repositories/signInRepository';
import { READ_SCOPE, WRITE_SCOPE } from '../../src/services/account';
import { selectAccounts } from '../../src/store/accountsSlice';
import { createErrorResponse } from '../fakes/fakeServer';
import { createDeferred } from '../support/deferred';
import {
  addTestAccount,
  createSignInGrant,
  startRuntime,
  startSignedInRuntime,
  type TestRuntime,
} from '../support/testRuntime';

const EMPTY_LIST = { properties: [] };

function requestProperties({ store }: TestRuntime) {
  return store.dispatch((_dispatch, _getState, { apiClient }) =>
    apiClient.sendRequest(
      { accountId: 'account-1', path: '/properties' },
      zPropertyList,
    ),
  );
}

function getReconnectFlags({ store }: TestRuntime) {
  return selectAccounts(store.getState()).map(
    account => account.needsReconnect,
  );
}

async function startClient() {
  const runtime = await startSignedInRuntime();
  const { server, clock } = runtime.dependencies;
  server.setHandler('GET /properties', () => EMPTY_LIST);
  server.setHandler('POST /auth/refresh', () => ({
    accessToken: 'access-2',
    expiresIn: 3600,
    scopes: [READ_SCOPE],
  }));
  return {
    runtime,
    server,
    expireToken: () => clock.advance(millisecondsInHour),
  };
}

afterEach(() => jest.useRealTimers());

it('sends the access token, the account id and the device secret', async () => {
  const { runtime, server } = await startClient();

  await requestProperties(runtime);

  expect(
    Object.fromEntries(server.getRequests('GET /properties')[0].headers),
  ).toMatchObject({
    authorization: 'Bearer access-1',
    'x-account-id': 'account-1',
    'x-device-secret': 'secret-1',
  });
});

it('shares one refresh between concurrent requests', async () => {
  const { runtime, server, expireToken } = await startClient();
  expireToken();

  await Promise.all([
    requestProperties(runtime),
    requestProperties(runtime),
    requestProperties(runtime),
  ]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('keeps a write consent that finished during a refresh', async () => {
  const { runtime, server, expireToken } = await startClient();
  server.setHandler('POST /auth/exchange', () =>
    createSignInGrant({ accessToken: 'access-3', scopes: [WRITE_SCOPE] }),
  );
  server.setHandler('POST /auth/refresh', async () => {
    await runtime.store.dispatch(connectAccount({ needsWriteAccess: true }));
    return { accessToken: 'access-2', expiresIn: 3600, scopes: [READ_SCOPE] };
  });
  expireToken();

  await requestProperties(runtime);

  expect(selectAccounts(runtime.store.getState())[0].scopes).toEqual([
    WRITE_SCOPE,
  ]);
});

it('repeats a request with a new token when the server rejects the old one', async () => {
  const { runtime, server } = await startClient();
  server.setHandler('GET /properties', ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? EMPTY_LIST
      : createErrorResponse(401, 'unauthenticated'),
  );

  await expect(requestProperties(runtime)).resolves.toEqual(EMPTY_LIST);
});

it('creates a missing device link and repeats the request', async () => {
  const { runtime, server } = await startClient();
  server.setHandler('PUT /device/link', () => null);
  server.setHandler('GET /properties', () =>
    server.getRequests('PUT /device/link').length > 0
      ? EMPTY_LIST
      : createErrorResponse(409, 'link_required'),
  );

  await expect(requestProperties(runtime)).resolves.toEqual(EMPTY_LIST);
});

describe('when Google refuses the refresh token', () => {
  async function refuseRefresh() {
    const client = await startClient();
    await addTestAccount(client.runtime, { accountId: 'account-2' });
    client.server.setHandler('POST /auth/refresh', () =>
      createErrorResponse(401, 'reconnect_required'),
    );
    client.expireToken();
    await Promise.allSettled([requestProperties(client.runtime)]);
    return client;
  }

  it('marks only that account', async () => {
    const { runtime } = await refuseRefresh();

    expect(getReconnectFlags(runtime)).toEqual([true, false]);
  });

  it('does not ask again', async () => {
    const { runtime, server } = await refuseRefresh();

    await Promise.allSettled([requestProperties(runtime)]);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });
});

it('keeps the account connected when a refresh fails for another reason', async () => {
  const { runtime, server, expireToken } = await startClient();
  server.setHandler('POST /auth/refresh', () =>
    createErrorResponse(502, 'google_unavailable'),
  );
  expireToken();

  await Promise.allSettled([requestProperties(runtime)]);

  expect(getReconnectFlags(runtime)).toEqual([false]);
});

it('asks a phone restored from a backup to reconnect', async () => {
  const { dependencies } = await startSignedInRuntime();
  dependencies.secureStorage.items.clear();
  const runtime = await startRuntime(dependencies);

  await Promise.allSettled([requestProperties(runtime)]);

  expect(getReconnectFlags(runtime)).toEqual([true]);
});

it.each([
  ['a body of the wrong shape', () => ({ properties: 7 }), 'invalid_response'],
  [
    'a body that is cut short',
    () => new Response('{"prop'),
    'invalid_response',
  ],
  [
    "a proxy's error page",
    () => new Response('<html>', { status: 502 }),
    'unreachable',
  ],
  [
    "the server's error",
    () => createErrorResponse(429, 'quota_exceeded'),
    'quota_exceeded',
  ],
])('rejects %s with its code', async (_description, handler, code) => {
  const { runtime, server } = await startClient();
  server.setHandler('GET /properties', handler);

  await expect(requestProperties(runtime)).rejects.toMatchObject({ code });
});

it('times out after 15 seconds', async () => {
  const { runtime, server } = await startClient();
  server.setHandler('GET /properties', () => createDeferred().promise);
  jest.useFakeTimers();

  const outcome = requestProperties(runtime).catch(error => error.code);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('timeout');
});

it('asks the server to time out first', async () => {
  const { runtime, server } = await startClient();

  await requestProperties(runtime);

  const [request] = server.getRequests('GET /properties');
  expect(request?.headers.get('X-Timeout-Ms')).toBe('13000');
});
