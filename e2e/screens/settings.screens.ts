import type { Page } from '@playwright/test';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('settings', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await openSettings(page);
  await capture('settings-free');
  await pressButton(page, /^Appearance/);
  await capture('appearance');
  await page.getByRole('radio', { name: 'System' }).click();
  await pressButton(page, /^Privacy/);
  await capture('privacy');
  await capture('privacy-end', page.getByText('Addresses that you enter'));
});

test('accounts', async ({ app, account, createAccount, page, capture }) => {
  await app.signIn(await createAccount('empty'), { siteUrl: null });
  await app.signIn(account, { plan: 'yearly' });
  await openSettings(page);
  await pressButton(page, /blogger@example.com/);
  await capture('account');
  await pressButton(page, /^Remove account/);
  await capture('account-remove');

  await account.revokeTokens();
  await app.reopen();
  await page.getByRole('tab', { name: 'Index' }).click();
  await openSettings(page);
  await expect(
    page.getByRole('button', { name: /blogger.*Reconnect/ }),
  ).toBeVisible();
  await capture('settings-pro');
  await pressButton(page, /blogger@example.com/);
  await capture('account-reconnect');
});

test('paywall', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await app.evaluate(({ standIns }) =>
    standIns.billing.setBehavior('unavailable'),
  );
  await openSettings(page);
  await pressButton(page, 'Upgrade');
  await expect(page.getByText('Purchases aren’t available')).toBeVisible();
  await capture('paywall-unavailable');

  await app.evaluate(({ standIns }) => standIns.billing.setBehavior('cancel'));
  await pressButton(page, 'Retry');
  await capture('paywall');
  await pressButton(page, 'Continue');
  await capture('paywall-cancelled');
  await pressButton(page, 'Restore purchases');
  await capture('paywall-nothing-to-restore');

  await app.evaluate(({ standIns }) => standIns.billing.setBehavior('fail'));
  await pressButton(page, 'Continue');
  await capture('paywall-failed');

  await app.evaluate(({ standIns }) => {
    standIns.billing.purchase = () => new Promise(() => {});
  });
  await pressButton(page, 'Continue');
  await capture('paywall-purchasing');
  await pressButton(page, 'Terms');
  await capture('paywall-terms');

  await app.setPlan('lifetime');
  await capture('paywall-pro');
});
