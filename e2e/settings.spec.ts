import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openRemovalDialog(page: Page, email: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: 'Remove account' }).click();
}

async function confirmRemoval(page: Page) {
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
}

/** Returns every stored key and value of the phone as one text. */
function readPhoneStorage(app: AppDriver, accountId: string) {
  return app.evaluate(async ({ standIns }, id) => {
    const { userStorage, cacheStorage, secureStorage, homeWidget } = standIns;
    return JSON.stringify([
      await userStorage.getMany(await userStorage.getAllKeys()),
      await cacheStorage.getMany(await cacheStorage.getAllKeys()),
      await secureStorage.getItem(`tokens.${id}`),
      homeWidget.getSnapshot(),
    ]);
  }, accountId);
}

test('removing an account leaves nothing of it on the phone', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'yearly' });
  await page.getByRole('tab', { name: 'Index' }).click();
  await expect(page.getByText('/sitemap_index.xml')).toBeVisible();
  const accountTraces = new RegExp(
    `${account.id}|${account.email}|trailnotes|refreshToken`,
  );
  expect(await readPhoneStorage(app, account.id)).toMatch(accountTraces);

  await openRemovalDialog(page, account.email);
  await confirmRemoval(page);

  await expect
    .poll(() => readPhoneStorage(app, account.id))
    .not.toMatch(accountTraces);
});

test('an account removed offline with a dead token is deleted on the server later', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await app.setOffline(true);
  await account.revokeTokens();
  await openRemovalDialog(page, account.email);
  await confirmRemoval(page);
  await app.reopen();

  const deletion = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await app.setOffline(false);

  expect((await deletion).status()).toBe(204);
});

test('removing the last account and revoking its access returns to Welcome', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);

  await openRemovalDialog(page, account.email);
  await page.getByRole('switch', { name: 'Revoke access' }).click();
  await confirmRemoval(page);

  await expect(
    page.getByRole('button', { name: 'Connect Google account' }),
  ).toBeVisible();
});

test('removing another account returns to Settings', async ({
  app,
  account,
  createAccount,
  page,
}) => {
  const otherAccount = await createAccount('empty');
  await app.signIn(otherAccount, { siteUrl: null });
  await app.signIn(account);

  await openRemovalDialog(page, otherAccount.email);
  await confirmRemoval(page);

  await expect(page.getByRole('button', { name: '@example.com' })).toHaveText([
    /blogger@example.com/,
  ]);
});
