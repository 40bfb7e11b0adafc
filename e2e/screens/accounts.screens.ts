import { expect, test } from '../support/fixtures';
import { revokeGrant } from '../support/grants';
import { getPropertyRows, openPropertyPicker } from '../support/propertyPicker';

test('welcome', async ({ app, page, capture }) => {
  await app.open();
  await expect(page.getByText('Read-only access')).toBeVisible();
  await capture('welcome');

  await page.getByRole('button', { name: 'Connect Google account' }).click();
  await app.declineConsent();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('welcome-declined');
});

test('two accounts', async ({ app, account, createAccount, page, capture }) => {
  const agency = await createAccount('agency');
  await app.signIn(account);
  await app.signIn(agency, { siteUrl: null });
  await openPropertyPicker(page);
  await expect(getPropertyRows(page).nth(9)).toBeVisible();
  await capture('properties');

  await revokeGrant(app, page, agency);
  await openPropertyPicker(page);
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await capture(
    'properties-reconnect',
    page.getByRole('button', { name: 'Reconnect' }),
  );

  await app.setOffline(true);
  await capture('properties-offline');
});

test('sorting, pinning and search', async ({
  app,
  createAccount,
  page,
  capture,
}) => {
  await app.signIn(await createAccount('agency'), { siteUrl: null });
  await page.getByRole('button', { name: 'Sort by' }).click();
  await capture('sort-options');

  await page.getByRole('radio', { name: 'Biggest fall' }).click();
  await expect(
    page.getByRole('button', { name: 'ovenfresh' }),
  ).toBeInViewport();
  await capture('sorted-by-fall');

  await page.getByRole('button', { name: 'Pin properties' }).click();
  await page.getByRole('button', { name: 'Pin ovenfresh.example' }).click();
  await capture('pinning');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Search properties').fill('fernway');
  await capture('search');

  await page.getByLabel('Search properties').fill('unknown');
  await capture('search-without-match');
});

test('loading', async ({ app, account, page, capture }) => {
  await account.setFault('sites', 'hang');
  await app.signIn(account, { siteUrl: null });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('properties-loading');
});

test('failures', async ({ app, account, page, capture }) => {
  await account.setFault('sites', 'unavailable');
  await app.signIn(account, { siteUrl: null });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('properties-error');

  await account.clearFaults();
  await account.setFault('searchAnalytics', 'loadQuota', { skipCount: 1 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(
    page.getByRole('button', { name: 'Couldn’t load' }),
  ).toBeVisible();
  await capture('properties-row-error');
});

test('no properties', async ({ app, createAccount, page, capture }) => {
  await app.signIn(await createAccount('empty'), { siteUrl: null });
  await expect(page.getByText('No properties on this account')).toBeVisible();
  await capture('properties-empty');

  await page.getByRole('button', { name: 'How to verify a site' }).click();
  await expect(
    page.getByTitle('Web view').contentFrame().getByText('DNS record'),
  ).toBeVisible();
  await capture('guide');
});

test('unverified property', async ({ app, createAccount, page, capture }) => {
  await app.signIn(await createAccount('agency'), { siteUrl: null });
  await page.getByLabel('Search properties').fill('newclient');
  await page.getByRole('button', { name: 'Unverified' }).click();
  await expect(page.getByText('isn’t verified yet')).toBeVisible();
  await capture('guide-unverified');
});
