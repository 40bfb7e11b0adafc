import { writeFile } from 'node:fs/promises';
import { TEST_SITES } from '../../dev/testLogins';
import { SCREENSHOT_DIRECTORY } from '../support/capture';
import { pressButton } from '../support/controls';
import { chooseOption } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { createLink, receiveFile } from '../support/sharing';

test('report and links', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await page.getByRole('switch', { name: /^Compare/ }).click();
  await pressButton(page, 'Share report');
  await pressButton(page, 'Share as image');
  const image = await receiveFile(app, page);
  await capture('report');
  await writeFile(`${SCREENSHOT_DIRECTORY}/sharing/shared-image.png`, image);
  await pressButton(page, 'Share as link');
  await capture('link-warning');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Links');
  await expect(page.getByText('No active links')).toBeVisible();
  await capture('links-empty');
  await pressButton(page, 'Share a report');
  const url = await createLink(app, page);
  await pressButton(page, 'Links (1)');
  await capture('links');
  await pressButton(page, /Works until/);
  await capture('links-menu');
  await pressButton(page, 'Revoke link');
  await app.setOffline(true);
  await capture('links-revoke-offline');

  await page.goto(url);
  await capture('web-page');
  await page.goto(`${url}0`);
  await capture('web-page-expired');
});

test('report states', async ({ app, createAccount, page, capture }) => {
  const account = await createAccount('agency');
  await app.signIn(account, { siteUrl: TEST_SITES.extremeValues });
  await page.getByRole('switch', { name: /^Compare/ }).click();
  await pressButton(page, 'Share report');
  await expect(
    page.getByRole('button', { name: 'Share as image' }),
  ).toBeEnabled();
  await capture('report-extreme');

  await pressButton(page, 'Back');
  await app.setOffline(true);
  await chooseOption(page, '90 days');
  await pressButton(page, 'Share report');
  await expect(page.getByText('Top queries are left out')).toBeVisible();
  await capture('report-offline');

  await app.setOffline(false);
  await app.openProperty(account, TEST_SITES.noData);
  await pressButton(page, 'Share report');
  await expect(page.getByText('Nothing to share yet')).toBeVisible();
  await capture('report-empty');
});

test('loading', async ({ app, account, page, capture }) => {
  await account.setFault('searchAnalytics', 'hang');
  await app.signIn(account);
  await pressButton(page, 'Share report');
  await capture('report-loading');
});
