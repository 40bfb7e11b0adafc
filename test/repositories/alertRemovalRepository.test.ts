import { waitFor } from '@testing-library/react-native';
import { removeAccount } from '../../src/repositories/accountRepository';
import { receiveAlertEvents } from '../../src/repositories/alertEventRepository';
import { pinQueries } from '../../src/repositories/watchlistRepository';
import { selectPastAlerts } from '../../src/store/pastAlertsSlice';
import type { Alert } from '../../src/types';
import { createErrorResponse } from '../fakes/fakeServer';
import {
  createAlert,
  createEvent,
  setAlertTypes,
  startAlertRuntime,
  waitForSync,
} from '../support/testAlerts';
import { addTestAccount, TEST_PROPERTY } from '../support/testRuntime';

async function startWithTwoAccounts() {
  const context = await startAlertRuntime();
  await addTestAccount(context.runtime, { accountId: 'account-2' });
  context.server.setHandler('DELETE /device/links/account-2', () => null);
  return context;
}

async function startWithSecondAccountAlert(overrides: Partial<Alert> = {}) {
  const context = await startWithTwoAccounts();
  await context.runtime.runTask(
    receiveAlertEvents([createEvent({ ...overrides, accountId: 'account-2' })]),
  );
  return context;
}

describe('removing one of two accounts that share a property', () => {
  test('does not show its latest alert again', async () => {
    const { runtime, notifications } = await startWithSecondAccountAlert();
    await runtime.runTask(removeAccount('account-2'));

    await runtime.runTask(receiveAlertEvents([createEvent()]));

    expect(notifications.shown).toEqual([]);
  });

  test('keeps the alert of a query that the other account watches', async () => {
    const { runtime, store } = await startWithSecondAccountAlert({
      type: 'reachedOne',
    });
    store.dispatch(pinQueries(TEST_PROPERTY, ['rye starter']));

    await runtime.runTask(removeAccount('account-2'));

    expect(selectPastAlerts(store.getState())).toMatchObject([
      { alert: { type: 'reachedOne', accountId: 'account-1' } },
    ]);
  });

  test.each<[string, Partial<Alert>]>([
    ['another property', { siteUrl: 'sc-domain:client.example' }],
    ['a query that only it watched', { type: 'reachedOne' }],
  ])('deletes its alert for %s', async (_name, overrides) => {
    const { runtime, store } = await startWithSecondAccountAlert(overrides);

    await runtime.runTask(removeAccount('account-2'));

    expect(selectPastAlerts(store.getState())).toEqual([]);
  });

  test('schedules the next summary for the other account', async () => {
    const { runtime, replies, notifications } = await startWithTwoAccounts();
    const summary = createAlert({
      type: 'daily',
      firedAt: '2027-01-10T13:00:00Z',
    });
    replies.status.upcomingSummaries = [{ ...summary, accountId: 'account-2' }];
    await setAlertTypes(runtime, ['daily']);
    replies.status.upcomingSummaries = [summary];

    await runtime.runTask(removeAccount('account-2'));

    await waitFor(() =>
      expect([...notifications.scheduled.values()]).toMatchObject([
        { property: TEST_PROPERTY },
      ]),
    );
  });
});

test('an account that is added again before its removal reached the server clears its old rules', async () => {
  const { runtime, server } = await startAlertRuntime();
  await setAlertTypes(runtime, ['drop']);
  server.setHandler('DELETE /device/links/account-1', () =>
    createErrorResponse(503, 'database_unavailable'),
  );
  await runtime.runTask(removeAccount('account-1'));

  await addTestAccount(runtime);
  await waitForSync(runtime);

  expect(server.getRequests('PUT /alerts/settings').at(-1)).toMatchObject({
    body: { properties: [] },
  });
});
