import { expect, test } from './support/fixtures';
import { revokeGrant } from './support/grants';
import { getPropertyRows, openPropertyPicker } from './support/propertyPicker';

test('acceptance 1: the first connection lists both properties and opens a Dashboard with four metric cards', async ({
  app,
  account,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Connect Google account' }).click();
  await app.approveConsent(account);
  await expect(getPropertyRows(page)).toContainText([
    'slowpour.example',
    'trailnotes.example',
  ]);

  await page.getByRole('button', { name: 'trailnotes.example' }).click();

  for (const label of ['Clicks', 'Impressions', 'CTR', 'Avg. position']) {
    await expect(
      page.getByRole('radio', { name: new RegExp(`^${label}\\D+\\d`) }),
    ).toBeVisible();
  }
});

test('declined consent can be retried', async ({ app, account, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Connect Google account' }).click();
  await app.declineConsent();
  await expect(
    page.getByText('Access is needed to read your data'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();
  await app.approveConsent(account);

  await expect(getPropertyRows(page)).toHaveCount(2);
});

test('consent without the Search Console scope counts as declined', async ({
  app,
  account,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Connect Google account' }).click();

  await app.consentPage
    .getByRole('checkbox', { name: /Search Console/ })
    .uncheck();
  await app.approveConsent(account);

  await expect(
    page.getByText('Access is needed to read your data'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a second account is added from the property picker', async ({
  app,
  account,
  createAccount,
  page,
}) => {
  await app.signIn(await createAccount('empty'), { siteUrl: null });

  await page.getByRole('button', { name: 'Add account' }).click();
  await app.approveConsent(account);

  await expect(page.getByRole('button', { name: /^Manage / })).toHaveCount(2);
  await expect(getPropertyRows(page)).toHaveCount(2);
});

test('one of two accounts is reconnected after its grant was revoked', async ({
  app,
  account,
  createAccount,
  page,
}) => {
  const reconnectButton = page.getByRole('button', { name: /^Reconnect .+@/ });
  await app.signIn(account);
  await app.signIn(await createAccount('empty'), { siteUrl: null });
  await openPropertyPicker(page);
  await expect(getPropertyRows(page)).toHaveCount(2);

  await revokeGrant(app, page, account);
  await openPropertyPicker(page);
  await expect(reconnectButton).toHaveAccessibleName(
    `Reconnect ${account.email}`,
  );
  await expect(getPropertyRows(page)).toHaveCount(2);

  await reconnectButton.click();
  await app.approveConsent(account);
  await expect(reconnectButton).toBeHidden();
});
