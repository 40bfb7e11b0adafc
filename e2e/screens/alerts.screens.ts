import { TEST_SITES } from '../../dev/testLogins';
import type { Alert, AlertCheckResult } from '../../src/types';
import {
  emitAlert,
  enableFirstRule,
  getNotifications,
  openAlertsScreen,
  openServiceAccountSheet,
  runBackgroundTask,
} from '../support/alerts';
import { test } from '../support/fixtures';

const SAMPLE_ALERTS: (Partial<Alert> & Pick<Alert, 'type'>)[] = [
  { type: 'reachedOne' },
  { type: 'daily' },
  {
    type: 'spike',
    siteUrl: TEST_SITES.threeWeeksOld,
    traffic: { clicks: 123_456_789, averageClicks: 9_876_543, isUsual: false },
  },
  {
    type: 'drop',
    isMuted: true,
    traffic: { clicks: 120, averageClicks: 310, isUsual: true },
  },
  {
    type: 'reachedOne',
    ranking: {
      query: 'أفضل أحذية المشي لمسافات طويلة في الشتاء',
      position: 1,
      previousPosition: 4.2,
    },
  },
  { type: 'proofLapsed' },
  { type: 'weekly' },
];

test('first use', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await page.getByRole('button', { name: 'Past alerts' }).click();
  await capture('locked');
  await app.setPlan('yearly');
  await capture('past-empty');
  await page.getByRole('button', { name: 'Set up alerts' }).click();
  await capture('off');
  await enableFirstRule(page, 'Daily summary', 'Don’t allow');
  await capture('permission-denied');
  await page.getByRole('button', { name: /^Summary time/ }).click();
  await capture('summary-time');
  await page.getByRole('button', { name: /^Set to/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('past-quiet');
});

test('received alerts', async ({ app, account, page, capture }) => {
  await account.scaleLatestClicks(TEST_SITES.blog, 0.6);
  await app.signIn(account, { plan: 'yearly' });
  for (const [index, alert] of SAMPLE_ALERTS.entries()) {
    const firedAt = new Date(Date.now() - index * 7 * 3_600_000).toISOString();
    await emitAlert(app, {
      accountId: account.id,
      siteUrl: TEST_SITES.blog,
      firedAt,
      ...alert,
    });
  }
  await app.reopen();
  await openAlertsScreen(page);
  await enableFirstRule(page, 'Traffic drop');
  await capture('notification');
  await getNotifications(page).click();
  await page.getByText('Top queries').waitFor();
  await capture('dashboard-card');
  await page.getByRole('button', { name: /^Past alerts/ }).click();
  await capture('past');
  await capture('past-lapsed', page.getByText(/^All properties · /));
});

test('options', async ({ app, createAccount, page, capture }) => {
  const account = await createAccount('agency');
  const siteUrl = TEST_SITES.worstFalling;
  await app.signIn(account, { plan: 'yearly', siteUrl });
  await openAlertsScreen(page);
  await enableFirstRule(page, 'Weekly digest');
  await page.getByRole('button', { name: 'Use for all my properties' }).click();
  await capture('use-for-all');
  await page.getByRole('button', { name: 'Cancel' }).click();
  const email = await openServiceAccountSheet(page);
  await page.getByRole('button', { name: 'Confirm access' }).click();
  await page.getByText(/has no access yet/).waitFor();
  await capture('service-account-steps');
  await account.addServiceAccount(siteUrl, email);
  await page.getByRole('button', { name: 'Confirm access' }).click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await capture('service-account-active');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'Also send by email' }).click();
  await capture(
    'options',
    page.getByRole('button', { name: /^Check even when/ }),
  );
});

test('notices', async ({ app, createAccount, page, capture }) => {
  const account = await createAccount('agency');
  const siteUrl = TEST_SITES.lowTraffic;
  await app.signIn(account, { plan: 'yearly', siteUrl });
  await openAlertsScreen(page);
  await enableFirstRule(page, 'Traffic drop');
  await account.setFault('searchAnalytics', 'rateLimit');
  await runBackgroundTask(app);
  await capture('check-failed-below-floor');
  await account.clearFaults();
  await account.setPermissionLevel(siteUrl, 'siteUnverifiedUser');
  await runBackgroundTask(app);
  await app.setOffline(true);
  await capture('offline-lost-access');
});

test('owner and paused', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openAlertsScreen(page);
  await enableFirstRule(page, 'Weekly digest');
  await openServiceAccountSheet(page);
  await capture('service-account-owner');

  // A proof lapses only after 14 days of the server's clock.
  await page.route('**/alerts/check', async route => {
    const response = await route.fetch();
    const json: AlertCheckResult = await response.json();
    for (const property of json.status.properties) {
      property.serviceAccountState = 'lapsed';
    }
    await route.fulfill({ response, json });
  });
  await runBackgroundTask(app);
  await capture('service-account-paused');
});

test('unverified', async ({ app, createAccount, page, capture }) => {
  const account = await createAccount('agency');
  await app.signIn(account, { plan: 'yearly', siteUrl: TEST_SITES.unverified });
  await openAlertsScreen(page);
  await capture('unverified');
});
