import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccountScreen } from '../../../src/screens/Settings/AccountScreen';
import { READ_SCOPE, WRITE_SCOPE } from '../../../src/services/account';
import {
  reconnectRequired,
  selectAccounts,
} from '../../../src/store/accountsSlice';
import { createErrorResponse } from '../../fakes/fakeServer';
import { createDeferred } from '../../support/deferred';
import { renderScreen } from '../../support/render';
import { startSignedInRuntime } from '../../support/testRuntime';

const REVOKE = 'POST /auth/revoke';

async function renderAccount(scopes = [READ_SCOPE]) {
  const runtime = await startSignedInRuntime({ scopes });
  runtime.dependencies.server.setHandler(REVOKE, () => null);
  await renderScreen(runtime, AccountScreen, { accountId: 'account-1' });
  return {
    ...runtime,
    ...runtime.dependencies,
    getAccounts: () => selectAccounts(runtime.store.getState()),
  };
}

async function openRemovalDialog() {
  await userEvent.press(screen.getByRole('button', { name: /Remove account/ }));
}

async function removeAndRevoke() {
  await openRemovalDialog();
  await userEvent.press(screen.getByRole('switch'));
  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
}

it.each([
  [[READ_SCOPE], 1],
  [[READ_SCOPE, WRITE_SCOPE], 2],
])(
  'shows the scopes %j as %d kinds of allowed access',
  async (scopes, expectedCount) => {
    await renderAccount(scopes);

    expect(screen.getAllByText('Allowed')).toHaveLength(expectedCount);
  },
);

it('reconnects an expired account', async () => {
  const { store, getAccounts } = await renderAccount();
  await act(async () => store.dispatch(reconnectRequired('account-1')));

  await userEvent.press(screen.getByRole('button', { name: 'Reconnect' }));

  await waitFor(() => expect(getAccounts()[0].needsReconnect).toBe(false));
});

it('keeps the account when the removal is cancelled', async () => {
  const { getAccounts } = await renderAccount();
  await openRemovalDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(getAccounts()).toHaveLength(1);
});

it('leaves other devices signed in by default', async () => {
  const { server } = await renderAccount();
  await openRemovalDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await screen.findByText('Account removed');

  expect(server.getRequests(REVOKE)).toEqual([]);
});

it('revokes access at Google on request', async () => {
  const { server } = await renderAccount();

  await removeAndRevoke();
  await screen.findByText('Account removed');

  expect(server.getRequests(REVOKE)[0].body).toEqual({
    refreshToken: 'refresh-1',
  });
});

it('keeps the account when revoking fails', async () => {
  const { server, getAccounts } = await renderAccount();
  server.setHandler(REVOKE, () =>
    createErrorResponse(502, 'google_unavailable'),
  );

  await removeAndRevoke();
  await screen.findByText('Couldn’t revoke access');

  expect(getAccounts()).toHaveLength(1);
});

it('keeps the dialog open when Cancel is pressed during a revocation', async () => {
  const { server } = await renderAccount();
  const revocation = createDeferred();
  server.setHandler(REVOKE, () => revocation.promise);
  await removeAndRevoke();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Remove this account?')).toBeOnTheScreen();
  await act(async () => revocation.resolve(null));
});

it('cannot revoke access while offline', async () => {
  const { network } = await renderAccount();
  await act(async () => network.setOnline(false));

  await openRemovalDialog();

  expect(screen.getByRole('switch')).toBeDisabled();
});
