import { TEST_SITES } from '../dev/testLogins';
import { getButton, getHeading } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addKeywords,
  chooseSegment,
  exportList,
  getChart,
  getRow,
  getRows,
  openQueriesTab,
  typeFilter,
} from './support/queriesTab';

const QUERY = 'winter hiking layers';

test('acceptance 2: a free user sees 25 of 300 queries, then the upgrade row', async ({
  app,
  account,
  page,
}) => {
  // The list mounts only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 2400 });
  await app.signIn(account);

  await openQueriesTab(page);

  await expect(getRows(page)).toHaveCount(25);
  await expect(page.getByText('That’s your top 25')).toBeInViewport();
  await expect(getButton(page, 'Upgrade')).toBeVisible();
});

test('acceptance 12: a starred query appears under Watchlist with its chart', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);

  await getButton(page, `Watch ${QUERY}`).click();
  await chooseSegment(page, 'Watchlist');

  await expect(
    getButton(page, `Position history of ${QUERY}`).locator('path').first(),
  ).toHaveAttribute('d', /^M.+[CL]/);
});

test('a Pro lapse hides the watchlist, and renewing brings it back', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'monthly' });
  await openQueriesTab(page, 'Watchlist');
  await addKeywords(page, ['Winter  Hiking Layers']);

  await app.setPlan(null);
  await app.reopen();
  await openQueriesTab(page, 'Watchlist');

  await expect(getButton(page, 'Unlock with Pro')).toBeVisible();
  await expect(getButton(page, `Stop watching ${QUERY}`)).toBeHidden();

  await app.setPlan('yearly');

  await expect(getButton(page, `Position history of ${QUERY}`)).toBeVisible();
});

test('a drill-down stacks filters, which can be removed', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'yearly' });
  await getButton(page, 'Country breakdown').click();
  await typeFilter(page, 'germ');
  await getHeading(page, '1 Country').waitFor();
  await getRow(page, 'Germany').click();
  await getRow(page, 'Mobile').click();
  await getHeading(page, 'Mobile').waitFor();
  const chart = getChart(page, 'Clicks');
  const filteredSummary = await chart.getAttribute('aria-label');

  await getButton(page, 'Remove filter: Germany').click();

  await expect(getRow(page, 'United States')).toBeVisible();
  await expect(chart).not.toHaveAttribute('aria-label', filteredSummary!);
});

test('three taps lead from a fall to the pages and queries that lost clicks', async ({
  app,
  createAccount,
  page,
}) => {
  await app.signIn(await createAccount('agency'), {
    siteUrl: TEST_SITES.worstFalling,
    plan: 'yearly',
  });

  await page.getByRole('switch').click();
  await getButton(page, 'See what lost clicks').click();

  await expect(getButton(page, /^\/.*, down \d/).first()).toBeVisible();

  await chooseSegment(page, 'Queries');

  await expect(
    getButton(page, /^\w.*, Clicks \d+, down \d/).first(),
  ).toBeVisible();
});

test('a list stays readable offline after a restart', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page, 'Movers');
  await getRow(page, QUERY).waitFor();
  await app.evaluate(({ runtime }) =>
    runtime.runTask((_dispatch, _getState, { responseCache }) =>
      responseCache.getSize(),
    ),
  );

  await app.setOffline(true);
  await app.reopen();
  await openQueriesTab(page, 'Movers');

  await expect(getRow(page, QUERY)).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Cached at');
});

test('a CSV export has all 300 queries, though only 100 are loaded', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'yearly' });
  await openQueriesTab(page);

  const { name, lines } = await exportList(app, page);

  expect(name).toMatch(/^trailnotes\.example-web-queries-.*\.csv$/);
  expect(lines[0]).toEqual([
    'Query',
    'Clicks',
    'Impressions',
    'CTR (%)',
    'Position',
  ]);
  expect(new Set(lines.slice(1).map(([query]) => query)).size).toBe(300);
});
