import { TEST_SITES } from '../dev/testLogins';
import { getButton } from './support/controls';
import { expect } from './support/fixtures';
import {
  getPathRow,
  openIndexTab,
  submitSitemap,
  swipeLeft,
  test,
} from './support/indexTab';

test('acceptance 8: a submitted sitemap is listed after write consent', async ({
  startAtIndex,
  app,
  account,
  page,
}) => {
  await startAtIndex();

  await submitSitemap(page, 'sitemap.xml');
  await expect(
    page.getByRole('alertdialog', { name: 'Allow changes to sitemaps?' }),
  ).toBeVisible();
  await getButton(page, 'Continue').click();
  await app.approveConsent(account);

  await expect(getPathRow(page, '/sitemap.xml')).toContainText(
    '20 in the file',
  );
  expect(await account.getRequests('sitemapSubmit')).toMatchObject([
    { targetUrl: 'https://trailnotes.example/sitemap.xml', status: 204 },
  ]);
});

test('acceptance 9: a sitemap deleted by swipe stays gone after a refresh', async ({
  startAtIndex,
  app,
  page,
}) => {
  await startAtIndex({ access: 'write' });
  const row = getPathRow(page, '/gear/sitemap.xml');

  await swipeLeft(row);
  await getButton(page, 'Delete').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Sitemap deleted')).toBeVisible();
  await expect(row).toBeHidden();
  await app.reopen();
  const listResponse = page.waitForResponse(/\/sitemaps\?/);
  await openIndexTab(page);
  expect(await (await listResponse).text()).not.toContain('/gear/sitemap.xml');
  await expect(getPathRow(page, '/sitemap_index.xml')).toBeVisible();
  await expect(row).toBeHidden();
});

test('a Restricted user is told to get more rights, and is not asked for consent', async ({
  startAtIndex,
  account,
  page,
}) => {
  await account.setPermissionLevel(TEST_SITES.blog, 'siteRestrictedUser');
  await startAtIndex();

  await submitSitemap(page, 'sitemap.xml');

  await expect(page.getByRole('alert')).toContainText('needs more rights');
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('a full check continues after a restart and ends at the true counts', async ({
  startAtIndex,
  app,
  account,
  page,
}) => {
  const truth = await account.getIndexTruth(
    TEST_SITES.blog,
    'https://trailnotes.example/sitemap_index.xml',
  );
  await startAtIndex({ plan: 'yearly' });
  await getPathRow(page, '/sitemap_index.xml').click();
  // Only the first batch reaches the server before the restart.
  await page.route('**/sitemaps/check', route => route.abort());
  await page.route('**/sitemaps/check', route => route.continue(), {
    times: 1,
  });
  await getButton(page, /^Check \d+ remaining pages/).click();
  await expect(page.getByText(/^Checked 60 of \d+$/)).toBeVisible();
  await expect(page.getByText('Resumes automatically')).toBeVisible();

  await page.unroute('**/sitemaps/check');
  await app.reopen();
  await openIndexTab(page);
  await getPathRow(page, '/sitemap_index.xml').click();

  await expect(getButton(page, 'Not checked yet: 0')).toBeVisible();
  await expect(
    getButton(page, `Indexed: ${truth.indexedCount.toLocaleString('en-US')}`),
  ).toBeVisible();
  await expect(
    getButton(page, `Not indexed: ${truth.notIndexedCount}`),
  ).toBeVisible();
  expect(await account.getRequests('inspect')).toHaveLength(
    truth.pages.filter(({ hasImpressions }) => !hasImpressions).length,
  );
});

test('an inspected page leaves the list of unchecked pages', async ({
  startAtIndex,
  account,
  page,
}) => {
  const truth = await account.getIndexTruth(
    TEST_SITES.blog,
    'https://trailnotes.example/gear/sitemap.xml',
  );
  const { pathname } = new URL(
    truth.pages.findLast(
      ({ coverageState }) => coverageState === 'Not found (404)',
    )!.url,
  );
  await startAtIndex();
  await getPathRow(page, '/gear/sitemap.xml').click();
  await getButton(page, /^Not checked yet: /).click();
  await page.getByRole('textbox', { name: 'Search pages' }).fill(pathname);

  await getPathRow(page, pathname).click();
  await expect(page.getByRole('heading', { name: 'Next step' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio', { name: 'Unchecked' })).toBeChecked();
  await expect(getPathRow(page, pathname)).toBeHidden();
  await page.getByRole('radio', { name: 'Not indexed' }).click();
  await expect(getPathRow(page, pathname)).toContainText('Not found (404)');
});

test('a page of a free check opens without another inspection', async ({
  startAtIndex,
  account,
  page,
}) => {
  const { pages } = await account.getIndexTruth(
    TEST_SITES.blog,
    'https://trailnotes.example/sitemap_index.xml',
  );
  const { pathname } = new URL(
    pages.find(
      ({ hasImpressions, coverageState }) =>
        !hasImpressions && coverageState === 'Submitted and indexed',
    )!.url,
  );
  await startAtIndex();
  await getPathRow(page, '/sitemap_index.xml').click();
  const checkResponse = page.waitForResponse('**/sitemaps/check');
  await getButton(page, /^Check 10 of/).click();
  await checkResponse;
  await getButton(page, /^Indexed: /).click();
  await page.getByRole('textbox', { name: 'Search pages' }).fill(pathname);

  await getPathRow(page, pathname).click();

  await expect(
    page.getByRole('heading', { name: 'This page is indexed' }),
  ).toBeVisible();
  expect(await account.getRequests('inspect')).toHaveLength(10);
});
