import { TEST_SITES } from '../../dev/testLogins';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  chooseSegment,
  getChart,
  getRow,
  getRows,
  openQueriesTab,
  scrollScreen,
} from '../support/queriesTab';

test('query detail', async ({ app, account, page, capture }) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);
  await getRow(page, 'merino vs synthetic base layer').click();
  await getChart(page, 'Clicks').waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('query');
  await scrollScreen(page, 560);
  await capture('query-sections');
  await app.setPlan(null);
  await scrollScreen(page, 560);
  await capture('query-free');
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
  await getButton(page, 'See what lost clicks').scrollIntoViewIfNeeded();
  await capture('click-changes-entry');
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
