import { TEST_SITES } from '../dev/testLogins';
import { getButton } from './support/controls';
import { expect } from './support/fixtures';
import {
  getPathRow,
  INDEXED_PAGE,
  inspectUrl,
  openIndexTab,
  spendFreeInspections,
  test,
} from './support/indexTab';

test('acceptance 4: offline, Inspect is disabled and stored results stay readable', async ({
  startAtIndex,
  app,
  page,
}) => {
  await startAtIndex();
  await expect(getPathRow(page, '/gear/sitemap.xml')).toContainText(
    /\d\+ indexed/,
  );
  await inspectUrl(page, INDEXED_PAGE);
  await expect(page.getByText('This page is indexed')).toBeVisible();

  await app.setOffline(true);
  await app.reopen();
  await openIndexTab(page);

  await expect(getButton(page, 'Inspect')).toBeDisabled();
  await expect(page.getByText('Needs a connection').last()).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Cached at');
  await expect(getPathRow(page, '/gear/sitemap.xml')).toContainText(
    /\d\+ indexed/,
  );
  await getPathRow(page, '/guides/winter-layering').click();
  await expect(page.getByText('This page is indexed')).toBeVisible();
});

test('acceptance 5: the 11th free inspection opens the paywall and makes no call', async ({
  startAtIndex,
  account,
  page,
}) => {
  await startAtIndex();
  await spendFreeInspections(page);
  await expect(
    page.getByText('0 of 10 free inspections left today', { exact: true }),
  ).toBeVisible();

  await inspectUrl(page, INDEXED_PAGE);

  await expect(
    page.getByRole('heading', { name: /Rankline Pro/ }),
  ).toBeVisible();
  expect(await account.getRequests('inspect')).toHaveLength(10);
});

test('a purchase returns to the inspection that opened the paywall', async ({
  startAtIndex,
  page,
}) => {
  await startAtIndex();
  await spendFreeInspections(page);
  await inspectUrl(page, INDEXED_PAGE);

  await getButton(page, 'Continue').click();

  await expect(
    page.getByRole('heading', { name: 'This page is indexed' }),
  ).toBeVisible();
});

test('acceptance 6: an inspection shows the verdict, coverage, crawl time and device', async ({
  startAtIndex,
  page,
}) => {
  await startAtIndex({ plan: 'yearly' });

  await inspectUrl(page, INDEXED_PAGE);

  await expect(page.getByText('This page is indexed')).toBeVisible();
  await expect(
    page.getByLabel('Coverage: Submitted and indexed'),
  ).toBeVisible();
  await expect(page.getByLabel(/^Last crawl: .*\d:\d\d/)).toBeVisible();
  await expect(page.getByLabel('Crawled as: Mobile')).toBeVisible();
});

test('acceptance 7: a URL of another domain is refused before any call', async ({
  startAtIndex,
  account,
  page,
}) => {
  await startAtIndex();

  await inspectUrl(page, 'https://elsewhere.example/page');

  await expect(page.getByRole('alert')).toHaveText(
    'URL is not in this property',
  );
  expect(await account.getRequests('inspect')).toEqual([]);
});

test('switching to the property that contains the URL inspects it there', async ({
  startAtIndex,
  account,
  page,
}) => {
  await startAtIndex();
  await inspectUrl(page, TEST_SITES.threeWeeksOld);

  await getButton(page, 'Switch').click();

  await expect(page.getByLabel(/^Coverage: /)).toBeVisible();
  expect(await account.getRequests('inspect')).toMatchObject([
    { siteUrl: TEST_SITES.threeWeeksOld },
  ]);
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('heading', { name: 'No sitemaps yet' }),
  ).toBeVisible();
});

test('Google’s refusal reads "Daily inspection limit reached"', async ({
  startAtIndex,
  account,
  page,
}) => {
  await account.setRemainingInspections(TEST_SITES.blog, 0);
  await startAtIndex({ plan: 'yearly' });

  await inspectUrl(page, INDEXED_PAGE);

  await expect(page.getByText('Daily inspection limit reached')).toBeVisible();
});
