import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { INDEXED_PAGE, inspectUrl, openIndexTab } from './support/indexTab';
import {
  createUniqueUrl,
  getScoredRows,
  getScoreGauge,
  openToolsTab,
  runSpeedTest,
} from './support/toolsTab';

test('acceptance 10: a mobile test shows the score and metrics, and joins the history', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await openToolsTab(page);

  await runSpeedTest(page, 'trailnotes.example/gear');

  await expect(getScoreGauge(page)).toBeVisible();
  await expect(page.getByLabel(/^Largest Contentful Paint: \d/)).toBeVisible();
  await expect(page.getByLabel(/^Total Blocking Time: \d/)).toBeVisible();
  await expect(page.getByLabel(/^Cumulative Layout Shift: \d/)).toBeVisible();
  await expect(getScoredRows(page)).toHaveAccessibleName(
    /^trailnotes.example\/gear, Score \d+, Mobile/,
  );
});

test('a run survives reopening the app', async ({ app, account, page }) => {
  const url = createUniqueUrl();
  await account.claimUrl(url);
  await account.setFault('pageSpeed', 'hang');
  await app.signIn(account);
  await openToolsTab(page);
  await runSpeedTest(page, url);
  await expect(page.getByText('Testing…')).toBeVisible();

  await app.reopen();
  await openToolsTab(page);
  await expect(page.getByText('Testing…')).toBeVisible();
  await account.clearFaults();

  await expect(getScoreGauge(page)).toBeVisible();
  await expect(getScoredRows(page)).toHaveCount(1);
});

test('a stored report can be read and deleted offline', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await openToolsTab(page);
  await getButton(page, 'Test my home page').click();
  await expect(getScoreGauge(page)).toBeVisible();
  await app.setOffline(true);
  await app.reopen();
  await openToolsTab(page);

  await getScoredRows(page).click();
  await expect(page.getByText('Improve image delivery')).toBeVisible();
  await getButton(page, 'Delete test').click();

  await expect(
    page.getByRole('heading', { name: 'How fast are your pages?' }),
  ).toBeVisible();
});

test.describe('after an inspection result has started a speed test', () => {
  test.beforeEach(async ({ app, account, page }) => {
    await app.signIn(account);
    await openIndexTab(page);
    await inspectUrl(page, INDEXED_PAGE);
    await getButton(page, 'Test page speed').click();
    await expect(getScoredRows(page)).toContainText('/guides/winter-layering');
  });

  test('the same button starts another', async ({ page }) => {
    await openIndexTab(page);
    await getButton(page, 'Test page speed').click();

    await expect(getScoredRows(page)).toHaveCount(2);
  });

  test('returning to the Tools tab does not repeat it', async ({ page }) => {
    await getButton(page, 'Clear text').click();

    await openIndexTab(page);
    await expect(getButton(page, 'Test page speed')).toBeVisible();
    await page.getByRole('tab', { name: 'Tools' }).click();

    await expect(
      page.getByRole('textbox', { name: 'URL to test' }),
    ).toBeEmpty();
  });
});
