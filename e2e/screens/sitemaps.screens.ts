import { TEST_SITES } from '../../dev/testLogins';
import { getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import {
  getPathRow,
  openIndexTab,
  submitSitemap,
  swipeLeft,
  test,
} from '../support/indexTab';

test('list', async ({ startAtIndex, app, account, page, capture }) => {
  await account.setFault('sitemaps', 'hang');
  await page.route('**/sitemaps/coverage', () => undefined);
  await startAtIndex();
  await expect(getButton(page, 'Inspect')).toBeVisible();
  await capture('list-loading');

  await account.setFault('sitemaps', 'internalError');
  await app.reopen();
  await openIndexTab(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('list-error');

  await account.clearFaults();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Counting…')).toHaveCount(4);
  await capture('list-counting');
});

test('writes', async ({ startAtIndex, app, account, page, capture }) => {
  await startAtIndex({ siteUrl: TEST_SITES.threeWeeksOld });
  await expect(page.getByText('No sitemaps yet')).toBeVisible();
  await capture('list-empty');

  await submitSitemap(page, 'sitemap.xml');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await capture('submit-consent');

  await getButton(page, 'Continue').click();
  await app.declineConsent();
  await expect(page.getByText('Permission wasn’t given')).toBeVisible();
  await capture('submit-declined');

  await app.openProperty(account, TEST_SITES.blog);
  await openIndexTab(page);
  await expect(page.getByText(/\d\+? indexed/)).toHaveCount(4);
  await capture('list');

  await swipeLeft(getPathRow(page, '/gear/sitemap.xml'));
  await capture('delete-swipe', getButton(page, 'Delete'));
  await getButton(page, 'Delete').click();
  await capture('delete-confirmation');

  await getButton(page, 'Cancel').click();
  await app.setOffline(true);
  await capture('list-offline');
});

test('check', async ({ startAtIndex, app, account, page, capture }) => {
  await account.setRemainingInspections(TEST_SITES.blog, 100);
  await startAtIndex();
  await getPathRow(page, '/sitemap_index.xml').click();
  await expect(getButton(page, /^Check 10 of/)).toBeVisible();
  await capture('detail');

  await getButton(page, /^Check 10 of/).click();
  await expect(page.getByText('Pro checks them all')).toBeVisible();
  await capture('detail-free-limit', page.getByText('Pro checks them all'));

  await app.setPlan('yearly');
  await expect(page.getByText('Daily inspection limit reached')).toBeVisible();
  await capture(
    'detail-daily-limit',
    page.getByRole('status').filter({ hasText: 'Daily inspection limit' }),
  );

  await page.route('**/sitemaps/check', () => undefined);
  await getButton(page, 'Retry').click();
  await capture('detail-checking', getButton(page, /^Stop/));

  await capture('detail-children', page.getByText('Counted by Rankline'));
  await getButton(page, 'Sitemap actions').click();
  await capture('detail-menu');

  await page.route('**/sitemaps/coverage', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), status: 'pending' };
    await route.fulfill({ response, json });
  });
  await page.getByText('Count again').click();
  await getPathRow(page, '/post-sitemap.xml').click();
  await expect(page.getByText(/in \/sitemap_index/)).toBeVisible();
  await capture('child-recounting');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openIndexTab(page);
  await expect(getPathRow(page, '/sitemap_index.xml')).toContainText('Checked');
  await capture('list-check', getPathRow(page, '/sitemap_index.xml'));
});

test('pages', async ({ startAtIndex, page, capture }) => {
  await startAtIndex({ plan: 'yearly' });
  await getPathRow(page, '/gear/sitemap.xml').click();
  await getButton(page, /^Check \d+ remaining/).click();
  await expect(getButton(page, 'Not checked yet: 0')).toBeVisible();
  await capture('detail-checked');

  await getButton(page, /^Not indexed: /).click();
  await expect(getButton(page, /^\/gear\//).first()).toBeVisible();
  await capture('pages');

  await getButton(page, 'Reason: All reasons').click();
  await page.getByRole('radio', { name: /^Crawled/ }).click();
  await expect(getButton(page, /^\/gear\/\S+ Checked/).first()).toBeVisible();
  await capture('pages-reason');

  await page.getByRole('radio', { name: 'Unchecked' }).click();
  await expect(page.getByText('Every page is checked')).toBeVisible();
  await capture('pages-empty');
});

test('broken files', async ({ app, createAccount, page, capture }) => {
  const account = await createAccount('agency');
  await app.signIn(account, { siteUrl: TEST_SITES.sitemapFormats });
  await openIndexTab(page);
  await page.getByText('Not a sitemap').waitFor();
  await expect(page.getByText('Counting…')).toHaveCount(0);
  await capture('list-failures', getPathRow(page, '/not-a-sitemap.html'));

  await getPathRow(page, '/not-a-sitemap.html').click();
  await capture('detail-failed');

  await getButton(page, 'Back').click();
  await getPathRow(page, '/sitemap_index.xml').click();
  await expect(page.getByText('File unreachable (error 404)')).toBeVisible();
  await capture(
    'detail-failed-child',
    page.getByText('File unreachable (error 404)'),
  );

  await app.openProperty(account, TEST_SITES.creatorProfile);
  await openIndexTab(page);
  await capture('creator-profile');
});
