import { TEST_SITES } from '../../dev/testLogins';
import { getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import {
  getPathRow,
  INDEXED_PAGE,
  inspectUrl,
  spendFreeInspections,
  test,
} from '../support/indexTab';

const RESULT_NAMES = {
  'Submitted and indexed': 'indexed',
  'Duplicate without user-selected canonical': 'duplicate',
  'Server error (5xx)': 'server-error',
};

test('results', async ({ startAtIndex, account, page, capture }) => {
  const { pages } = await account.getIndexTruth(
    TEST_SITES.blog,
    'https://trailnotes.example/archive/sitemap.xml.gz',
  );
  await startAtIndex();
  for (const [state, name] of Object.entries(RESULT_NAMES)) {
    await inspectUrl(
      page,
      pages.find(({ coverageState }) => coverageState === state)!.url,
    );
    await expect(page.getByText('Last 28 days')).toBeVisible();
    await capture(name);
    await getButton(page, 'Back').click();
  }
  await capture(
    'recent',
    page.getByText('Indexed · just now', { exact: true }),
  );
});

test('refusals', async ({ startAtIndex, account, page, capture }) => {
  await startAtIndex();
  await inspectUrl(page, 'slowpour.example/about');
  await expect(getPathRow(page, '/sitemap_index.xml')).toBeVisible();
  await expect(page.getByText('Counting…')).toHaveCount(0);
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

test('free limit', async ({ startAtIndex, app, page, capture }) => {
  await startAtIndex();
  await spendFreeInspections(page);
  await inspectUrl(page, INDEXED_PAGE);
  await getButton(page, 'Close').click();
  await capture('free-limit');

  await app.setOffline(true);
  await capture('offline');

  await getButton(page, 'Back').click();
  await getPathRow(page, '/drafts/10').click();
  await getButton(page, 'Inspect again').click();
  await capture('offline-stored');
});
