import { TEST_SITES } from '../../dev/testLogins';
import type { PerformanceReport } from '../../src/types';
import { getButton } from '../support/controls';
import {
  applyPeriod,
  getFirstTopQuery,
  getPastDay,
  typePeriod,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import {
  chooseSegment,
  getChart,
  getRow,
  getRows,
  openQueriesTab,
} from '../support/queriesTab';

test('query detail', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);
  await getRow(page, 'merino vs synthetic base layer').click();
  await getChart(page, 'Clicks').waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('query');
  await capture('query-sections', getButton(page, 'See all countries'));
  await app.setPlan(null);
  await capture('query-free', page.getByText('Where it ranks'));
});

test('dates older than 16 months', async ({ app, account, page, capture }) => {
  // Gives the property a stored day that Google no longer has.
  const oldestDay = getPastDay(560);
  await page.route('**/performance', async route => {
    const response = await route.fetch();
    const json: PerformanceReport = await response.json();
    if (json.latestFinalDate !== undefined) {
      json.rows.unshift({ ...json.rows[0]!, date: oldestDay });
    }
    await route.fulfill({ response, json });
  });
  await app.signIn(account, { plan: 'yearly' });
  await getFirstTopQuery(page).click();
  await getButton(page, 'See all pages').waitFor();
  await typePeriod(page, oldestDay, getPastDay(533));
  await applyPeriod(page);
  await page.getByText('No details that far back').waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('query-too-old');
});

test('quick win', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page, 'Quick Wins');
  await getRow(page, '/gear/ultralight-tents').click();
  await getChart(page, 'Clicks').waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('page-quick-win');
  await getButton(page, 'Back').click();
  await app.setOffline(true);
  await getRows(page).nth(1).click();
  await page.getByText('You’re offline').waitFor();
  await capture('page-offline');
});

test('drill-down', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await page.getByRole('switch').click();
  await getButton(page, 'Country breakdown').click();
  await getRows(page).first().waitFor();
  await capture('countries');
  await getRow(page, 'Germany').click();
  await getRow(page, 'Mobile').click();
  await getButton(page, 'Remove filter: Germany').waitFor();
  await getChart(page, 'Clicks').waitFor();
  await capture('filtered-detail');
  await getButton(page, 'See all queries').click();
  await getRows(page).first().waitFor();
  await capture('filtered-list');
  await app.setPlan(null);
  await capture('locked');
});

test('click changes', async ({ app, createAccount, page, capture }) => {
  await app.signIn(await createAccount('agency'), {
    siteUrl: TEST_SITES.worstFalling,
    plan: 'yearly',
  });
  await page.getByRole('switch').click();
  await capture('click-changes-entry', getButton(page, 'See what lost clicks'));
  await getButton(page, 'See what lost clicks').click();
  await getRows(page).first().waitFor();
  await capture('click-changes');
  await page.route('**/performance', () => undefined);
  await getRows(page).first().click();
  await capture('page-loading');
});

test('extreme values', async ({ app, createAccount, page, capture }) => {
  await app.signIn(await createAccount('agency'), {
    siteUrl: TEST_SITES.extremeValues,
    plan: 'yearly',
  });
  await getButton(page, 'Page breakdown').click();
  await getRows(page).first().waitFor();
  await capture('extreme-values-pages');
  await chooseSegment(page, 'Query');
  await getButton(page, /^what is the cheapest way.*Clicks/).click();
  await getChart(page, 'Clicks').waitFor();
  await capture('extreme-values-query');
});
