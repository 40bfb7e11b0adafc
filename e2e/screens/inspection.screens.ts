import { TEST_SITES } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  INDEXED_PAGE,
  inspectUrl,
  openIndexTab,
} from '../support/indexTab';

const RESULT_NAMES = {
  'Submitted and indexed': 'indexed',
  'Duplicate without user-selected canonical': 'duplicate',
  'Server error (5xx)': 'server-error',
};

test('results', async ({ app, account, page, capture }) => {
  const { pages } = await account.getIndexTruth(
    TEST_SITES.blog,
    'https://trailnotes.example/archive/sitemap.xml.gz',
  );
  await app.signIn(account);
  await openIndexTab(page);
  for (const [state, name] of Object.entries(RESULT_NAMES)) {
    await inspectUrl(
      page,
      pages.find(({ coverageState }) => coverageState === state)!.url,
    );
    await expect(page.getByText('Last 28 days')).toBeVisible();
    await capture(name);
    await getButton(page, 'Back').click();
  }
  await page
    .getByText('Indexed · just now', { exact: true })
    .scrollIntoViewIfNeeded();
  await capture('recent');
});

test('refusals', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await openIndexTab(page);
  await inspectUrl(page, 'slowpour.example/about');
  await capture('outside-property');

  await account.setFault('inspect', 'internalError');
  await inspectUrl(page, INDEXED_PAGE);
  await expect(page.getByText('Could not check')).toBeVisible();
  await capture('failed');

  await account.clearFaults();
  await account.setRemainingInspections(TEST_SITES.blog, 0);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Daily inspection limit reached')).toBeVisible();
  await capture('daily-limit');

  await account.setFault('inspect', 'hang');
  await getButton(page, 'Retry').click();
  await capture('loading');
});
