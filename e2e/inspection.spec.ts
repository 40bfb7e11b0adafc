import { TEST_SITES } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getPathRow,
  INDEXED_PAGE,
  inspectUrl,
  openIndexTab,
} from './support/indexTab';

test('acceptance 4: offline, Inspect is disabled and stored results stay readable', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await openIndexTab(page);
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

test('acceptance 6: an inspection shows the verdict, coverage, crawl time and device', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account, { plan: 'yearly' });
  await openIndexTab(page);

  await inspectUrl(page, INDEXED_PAGE);

  await expect(page.getByText('This page is indexed')).toBeVisible();
  await expect(
    page.getByLabel('Coverage: Submitted and indexed'),
  ).toBeVisible();
  await expect(page.getByLabel(/^Last crawl: .*\d:\d\d/)).toBeVisible();
  await expect(page.getByLabel('Crawled as: Mobile')).toBeVisible();
});

test('acceptance 7: a URL of another domain is refused before any call', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await openIndexTab(page);

  await inspectUrl(page, 'https://elsewhere.example/page');

  await expect(page.getByRole('alert')).toHaveText(
    'URL is not in this property',
  );
  expect(await account.getRequests('inspect')).toEqual([]);
});

test('switching to the property that contains the URL inspects it there', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await openIndexTab(page);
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
  app,
  account,
  page,
}) => {
  await account.setRemainingInspections(TEST_SITES.blog, 0);
  await app.signIn(account, { plan: 'yearly' });
  await openIndexTab(page);

  await inspectUrl(page, INDEXED_PAGE);

  await expect(page.getByText('Daily inspection limit reached')).toBeVisible();
});
