import { TEST_SITES } from '../dev/testLogins';
import {
  emitAlert,
  enableFirstRule,
  getNotifications,
  openAlertsScreen,
  openServiceAccountSheet,
  runBackgroundTask,
} from './support/alerts';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, account, page }) => {
  await account.scaleLatestClicks(TEST_SITES.blog, 1);
  await app.signIn(account, { plan: 'yearly' });
  await openAlertsScreen(page);
});

test('acceptance 11: a 40% fall notifies, and the tap opens that property', async ({
  app,
  account,
  page,
}) => {
  await enableFirstRule(page, 'Traffic drop');
  await app.openProperty(account, TEST_SITES.threeWeeksOld);
  await expect(
    page.getByRole('button', { name: /^slowpour.example, switch/ }),
  ).toBeVisible();
  await account.scaleLatestClicks(TEST_SITES.blog, 0.6);
  await expect(getNotifications(page)).toHaveCount(0);

  await runBackgroundTask(app);

  await expect(getNotifications(page)).toContainText(
    /Clicks fell 40%.*trailnotes.example/,
  );
  await getNotifications(page).click();
  await expect(
    page.getByRole('button', { name: /^trailnotes.example, switch/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Dashboard', selected: true }),
  ).toBeVisible();
  await page.getByRole('button', { name: /^Clicks fell 40%/ }).click();
  await expect(page.getByRole('heading', { name: /^Clicks, / })).toBeVisible();
});

test('an alert whose acknowledgement was lost is not shown again', async ({
  app,
  account,
  page,
}) => {
  const acknowledgementUrl = '**/alerts/acknowledgements';
  await page.route(acknowledgementUrl, route => route.abort());
  await account.scaleLatestClicks(TEST_SITES.blog, 0.6);
  await enableFirstRule(page, 'Traffic drop');
  await expect(getNotifications(page)).toHaveCount(1);

  await app.reopen();
  await Promise.all([
    page.waitForRequest(acknowledgementUrl),
    runBackgroundTask(app),
  ]);

  await expect(
    page.getByRole('button', { name: 'Past alerts, 1 unread' }),
  ).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(0);
});

test('the summary of two properties comes at its time and opens the property list', async ({
  app,
  page,
}) => {
  await enableFirstRule(page, 'Daily summary');
  await page.getByRole('button', { name: 'Use for all my properties' }).click();
  await page.getByRole('button', { name: 'Use for all', exact: true }).click();
  await runBackgroundTask(app);
  await app.setOffline(true);

  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await app.reopen();

  await expect(getNotifications(page)).toContainText(
    /Daily summary for .*trailnotes.example.*slowpour.example/s,
  );
  await getNotifications(page).click();
  await expect(page.getByRole('heading', { name: 'Properties' })).toBeVisible();
});

test('the bell loses its unread mark after a visit', async ({
  app,
  account,
  page,
}) => {
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await emitAlert(app, {
    accountId: account.id,
    siteUrl: TEST_SITES.blog,
    type: 'reachedOne',
    firedAt: new Date().toISOString(),
  });
  await page.getByRole('button', { name: 'Clear notification' }).click();

  await page.getByRole('button', { name: 'Past alerts, 1 unread' }).click();
  await expect(
    page.getByRole('button', { name: /rye starter.*Unread/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Past alerts', exact: true }),
  ).toBeVisible();
});

test('the guided step turns on checks without the phone', async ({
  app,
  account,
  page,
}) => {
  // All tests share the service account, so no other one grants it this site.
  const siteUrl = TEST_SITES.threeWeeksOld;
  await app.openProperty(account, siteUrl);
  await openAlertsScreen(page);
  await enableFirstRule(page, 'Traffic drop');
  await account.addServiceAccount(siteUrl, await openServiceAccountSheet(page));

  await page.getByRole('button', { name: 'Confirm access' }).click();

  await expect(page.getByText('Rankline checks every six hours')).toBeVisible();
});

test('an alert that no reply contains arrives over the WebSocket', async ({
  account,
  page,
}) => {
  await enableFirstRule(page, 'Traffic spike');
  await openServiceAccountSheet(page);
  await account.scaleLatestClicks(TEST_SITES.blog, 2);

  // A verification evaluates the property, but returns only the status.
  await page.getByRole('button', { name: 'Confirm access' }).click();

  await expect(getNotifications(page)).toContainText('Clicks rose 100%');
});
