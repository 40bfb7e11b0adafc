import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { purchasePlan } from '../../../src/repositories/billingRepository';
import { PaywallScreen } from '../../../src/screens/Paywall/PaywallScreen';
import { selectIsPro } from '../../../src/store/selectors';
import type { StoreBehavior } from '../../fakes/fakeBilling';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { startRuntime, startSignedInRuntime } from '../../support/testRuntime';

async function renderPaywall(behavior: StoreBehavior = 'grant') {
  const runtime = await startSignedInRuntime();
  runtime.dependencies.billing.setBehavior(behavior);
  return { ...runtime, ...(await renderScreen(runtime, PaywallScreen)) };
}

it('states the renewal terms of the selected plan at the store’s price', async () => {
  await renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  expect(
    screen.getByText('Renews monthly at $4.99 until cancelled.'),
  ).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const { store } = await renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
  await pressButton('Continue');

  expect(store.getState().billing.entitlement).toEqual({
    plan: 'lifetime',
    expiresAt: null,
  });
});

it('returns to the previous screen after a purchase', async () => {
  const { openedRoutes } = await renderPaywall();

  await pressButton('Continue');

  await waitFor(() => expect(openedRoutes).toEqual([{ name: 'GO_BACK' }]));
});

it.each([
  ['cancel', 'Continue', 'Purchase cancelled. You weren’t charged.'],
  ['fail', 'Continue', 'The store couldn’t complete the purchase. Try again.'],
  [
    'grant',
    'Restore purchases',
    'No purchase to restore for this store account.',
  ],
  [
    'fail',
    'Restore purchases',
    'The store couldn’t be asked for your purchases. Try again later.',
  ],
] as const)(
  'with store behavior %s, "%s" says: %s',
  async (behavior, buttonName, expected) => {
    await renderPaywall(behavior);

    await pressButton(buttonName);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

it('restores a purchase of the store account', async () => {
  const { store, dependencies } = await renderPaywall();
  await dependencies.billing.purchase('yearly');

  await pressButton('Restore purchases');

  expect(selectIsPro(store.getState())).toBe(true);
});

it('offers the plans on Retry once the store is available', async () => {
  const { dependencies } = await renderPaywall('unavailable');
  await screen.findByText('Purchases aren’t available');
  dependencies.billing.setBehavior('grant');

  await pressButton('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

it.each([
  [30, true],
  [32, false],
])(
  'offline, %d days after a monthly purchase and a restart, Pro is %s',
  async (dayCount, expected) => {
    const { dependencies, runTask } = await startRuntime();
    await runTask(purchasePlan('monthly'));
    dependencies.network.setOnline(false);
    dependencies.clock.advance(dayCount * millisecondsInDay);

    const { store } = await startRuntime(dependencies);

    expect(selectIsPro(store.getState())).toBe(expected);
  },
);
