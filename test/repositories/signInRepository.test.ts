import { connectAccount } from '../../src/repositories/signInRepository';
import { READ_SCOPE, WRITE_SCOPE } from '../../src/services/account';
import {
  createSignInGrant,
  startRuntime,
  startSignedInRuntime,
} from '../support/testRuntime';

const WRITE_CONSENT = { accountId: 'account-1', needsWriteAccess: true };

it('keeps tokens and the device secret out of the backed-up storage', async () => {
  const { dependencies } = await startSignedInRuntime();

  expect([...dependencies.userStorage.items.values()].join()).not.toMatch(
    /access-1|refresh-1|secret-1/,
  );
});

it('reports a declined consent', async () => {
  const { store, dependencies } = await startRuntime();
  dependencies.browser.requestAuthorization.mockResolvedValue(null);

  await expect(store.dispatch(connectAccount())).rejects.toMatchObject({
    code: 'consent_declined',
  });
});

it('treats a consent without the Search Console scope as declined', async () => {
  const { store, dependencies } = await startRuntime();
  dependencies.server.setHandler('POST /auth/exchange', () =>
    createSignInGrant({ scopes: ['openid'] }),
  );

  await expect(store.dispatch(connectAccount())).rejects.toMatchObject({
    code: 'consent_declined',
  });
});

describe('write consent', () => {
  async function grantWriteAccess() {
    const { store, dependencies } = await startSignedInRuntime();
    dependencies.server.setHandler('POST /auth/exchange', () =>
      createSignInGrant({
        accessToken: 'access-2',
        refreshToken: undefined,
        scopes: [READ_SCOPE, WRITE_SCOPE],
      }),
    );
    await store.dispatch(connectAccount(WRITE_CONSENT));
    return dependencies;
  }

  it('keeps the old refresh token when Google returns none', async () => {
    const { secureStorage } = await grantWriteAccess();

    expect(
      JSON.parse(secureStorage.items.get('tokens.account-1')!),
    ).toMatchObject({
      accessToken: 'access-2',
      refreshToken: 'refresh-1',
    });
  });

  it('names the expected account and this device to the server', async () => {
    const { server } = await grantWriteAccess();

    expect(server.getRequests('POST /auth/exchange')[1].body).toMatchObject({
      expectedAccountId: 'account-1',
      deviceSecret: 'secret-1',
    });
  });

  it('is declined when the write scope was left unticked', async () => {
    const { store } = await startSignedInRuntime();

    await expect(
      store.dispatch(connectAccount(WRITE_CONSENT)),
    ).rejects.toMatchObject({ code: 'consent_declined' });
  });
});
