import { TEST_SITES } from '../../dev/testLogins';
import {
  applyPeriod,
  chooseOption,
  getChart,
  getDatesButton,
  getFirstTopQuery,
  getMetricCards,
  getPastDay,
  scrubChart,
  typePeriod,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';

test('report', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await getFirstTopQuery(page).waitFor();
  await capture('free');
  await app.setPlan('yearly');
  await page.getByRole('switch').click();
  await page.getByText(/^vs /).first().waitFor();
  await capture('comparison');
  await scrubChart(page, 0.7);
  await capture('scrubbing', getChart(page));
  await page.mouse.up();
  await capture(
    'top-queries',
    page.getByRole('button', { name: /impressions/ }).nth(2),
  );
  await capture('still-counting', page.getByText(/^Google takes two/));
});

test('groupings', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await page.getByRole('switch').click();
  await chooseOption(page, '90 days');
  await page.getByRole('button', { name: /^Chart grouping/ }).click();
  await chooseOption(page, 'Weekly');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await capture('weekly', getChart(page));
  await scrubChart(page, 1);
  await capture('weekly-scrubbing', getChart(page));
  await page.mouse.up();
  await getDatesButton(page).click();
  await chooseOption(page, 'All time');
  await applyPeriod(page);
  await chooseOption(page, /^Avg. position/);
  await capture('all-time-position', getChart(page));
});

test('short ranges', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await page.getByRole('switch').click();
  await typePeriod(page, getPastDay(14), getPastDay(1));
  await applyPeriod(page);
  await capture('unfinished-days', getChart(page));
  await typePeriod(page, getPastDay(60), getPastDay(60));
  await applyPeriod(page);
  await capture('single-day', getChart(page));
  await app.openProperty(account, TEST_SITES.threeWeeksOld);
  await page.getByText('No data for these dates').waitFor();
  await capture('dates-without-data');
  await page.getByRole('button', { name: 'Show the latest 28 days' }).click();
  await capture('three-weeks-old');
});

test('search types', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await getFirstTopQuery(page).waitFor();
  await page.getByRole('button', { name: /^Search type/ }).click();
  await page.getByRole('radio', { name: /^Discover/ }).hover();
  await capture('search-type');
  await chooseOption(page, /^Discover/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expect(getMetricCards(page)).toHaveCount(3);
  await capture('discover');
});

test('loading', async ({ app, account, page, capture }) => {
  await page.route('**/performance', () => undefined);
  await app.signIn(account);
  await page.getByRole('progressbar').waitFor();
  await capture('loading');
});

test('failure', async ({ app, account, page, capture }) => {
  await account.setFault('searchAnalytics', 'loadQuota');
  await app.signIn(account);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('failure');
});

test('stored report', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await getFirstTopQuery(page).waitFor();
  await page.getByRole('switch').click();
  await app.setOffline(true);
  await capture('offline');
  await account.revokeTokens();
  await page.clock.install({ time: Date.now() + 2 * 3_600_000 });
  await app.setOffline(false);
  await app.reopen();
  await page.getByRole('button', { name: 'Reconnect' }).waitFor();
  await capture('reconnect');
});

const AGENCY_STATES = [
  ['no-data', TEST_SITES.noData, 'No search data yet'],
  ['silent', TEST_SITES.silent, 'Google has reported nothing'],
  ['creator-profile', TEST_SITES.creatorProfile, 'No figures for this'],
  ['extreme-values', TEST_SITES.extremeValues, 'Top queries'],
  ['low-traffic', TEST_SITES.lowTraffic, 'Top queries'],
] as const;

for (const [name, siteUrl, text] of AGENCY_STATES) {
  test(name, async ({ app, createAccount, page, capture }) => {
    await app.signIn(await createAccount('agency'), { siteUrl });
    await page.getByText(text).waitFor();
    await capture(name);
  });
}
