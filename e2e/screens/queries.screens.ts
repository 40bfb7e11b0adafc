import { TEST_SITES } from '../../dev/testLogins';
import type { PerformanceReport } from '../../src/types';
import { getButton, getHeading } from '../support/controls';
import { formatPastPeriod, getPastDay } from '../support/dashboard';
import { test } from '../support/fixtures';
import {
  chooseInSheet,
  chooseSegment,
  getRows,
  openQueriesTab,
  scrollScreen,
  typeFilter,
} from '../support/queriesTab';

const KEYWORDS = [
  'Winter hiking layers',
  'best backpacking water filter',
  'bear canister sizes',
  'best hut to hut hikes',
];

test('free tier', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await openQueriesTab(page);
  await getRows(page).first().waitFor();
  await scrollScreen(page, 5000);
  await capture('free-end', page.getByText(/^That’s your top/));
  await chooseSegment(page, 'Movers');
  await capture('locked-movers');
  await chooseSegment(page, 'Quick Wins');
  await capture('locked-quick-wins');
  await chooseSegment(page, 'Watchlist');
  await capture('locked-watchlist');
});

test('all queries', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);
  await getRows(page).first().waitFor();
  await capture('all');
  await getButton(page, 'Compare').click();
  await getButton(page, /^Sort/).click();
  await page.getByRole('radio', { name: 'Best position' }).hover();
  await capture('all-sort');
  await chooseSegment(page, 'Best position');
  await typeFilter(page, 'tent');
  await getHeading(page, /^\d\d? Queries/).waitFor();
  await capture('all-filtered');
  await chooseSegment(page, 'Regex');
  await typeFilter(page, '(tent');
  await getHeading(page, 'Check the expression').waitFor();
  await capture('all-invalid-expression');
  await typeFilter(page, 'submarine');
  await getHeading(page, 'Nothing matches').waitFor();
  await capture('all-no-match');
});

test('movers and quick wins', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page, 'Movers');
  await getRows(page).first().waitFor();
  await capture('movers');
  await chooseSegment(page, 'Query clicks');
  await chooseSegment(page, /^Losses \d/);
  await capture('movers-click-losses');
  await chooseSegment(page, 'Quick Wins');
  await getRows(page).first().waitFor();
  await capture('quick-wins');
  await app.setOffline(true);
  await capture('state-offline');
  await app.setOffline(false);
  await chooseInSheet(page, /^Search type/, /^Discover/);
  await capture('state-discover');
});

test('earlier dates', async ({ app, account, page, capture }) => {
  // The list is cached while the latest final day is one day earlier.
  await page.route('**/performance', async route => {
    const response = await route.fetch();
    const json: PerformanceReport = await response.json();
    json.latestFinalDate &&= getPastDay(4);
    await route.fulfill({ response, json });
  });
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);
  await getRows(page).first().waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  await page.clock.install({ time: Date.now() + 2 * 3_600_000 });
  await app.reopen();
  await getButton(page, `Date range: ${formatPastPeriod(30, 3)}`).waitFor();
  await app.setOffline(true);
  await openQueriesTab(page);
  await page
    .getByRole('status')
    .getByText(/^These figures are for/)
    .waitFor();
  await capture('state-earlier-dates');
});

test('watchlist', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page, 'Watchlist');
  await capture('watchlist-empty');
  await getButton(page, 'Type or paste keywords').click();
  await page
    .getByRole('textbox', { name: 'Keywords' })
    .fill(KEYWORDS.join('\n'));
  await capture('watchlist-add');
  await getButton(page, 'Add to watchlist').click();
  await getButton(page, /^Position history/)
    .first()
    .waitFor();
  await capture('watchlist');
});

test('loading and failure', async ({ app, account, page, capture }) => {
  await page.route('**/performance/movers', () => undefined);
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);
  await getRows(page).first().waitFor();
  await chooseSegment(page, 'Movers');
  await capture('state-loading');
  await account.setFault('searchAnalytics', 'loadQuota');
  await chooseSegment(page, 'Quick Wins');
  await getButton(page, 'Retry').waitFor();
  await capture('state-failure');
});

test('unusual properties', async ({ app, createAccount, page, capture }) => {
  const account = await createAccount('agency');
  await app.signIn(account, {
    siteUrl: TEST_SITES.extremeValues,
    plan: 'yearly',
  });
  await openQueriesTab(page);
  await getButton(page, 'Compare').click();
  await getRows(page).filter({ hasText: /[↑↓]/ }).first().waitFor();
  await capture('extreme-values');
  await chooseSegment(page, 'Movers');
  await chooseSegment(page, 'Page clicks');
  await getRows(page).first().waitFor();
  await capture('extreme-values-movers');
  await app.openProperty(account, TEST_SITES.noData);
  await openQueriesTab(page, 'Quick Wins');
  await getHeading(page, 'No quick wins right now').waitFor();
  await capture('state-empty');
});
