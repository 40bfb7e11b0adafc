import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  createUniqueUrl,
  getScoredRows,
  getScoreGauge,
  openToolsTab,
  runSpeedTest,
} from '../support/toolsTab';

const RUNS = [
  [
    'bücher.example/kaffee/röstung-und-zubereitung/ein-sehr-langer-titel?seite=2',
    'Mobile',
  ],
  ['trailnotes.example', 'Mobile'],
  ['trailnotes.example/gear', 'Desktop'],
  ['trailnotes.example', 'Mobile'],
] as const;

test('results', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await openToolsTab(page);
  await capture('empty');
  for (const [index, [url, strategy]] of RUNS.entries()) {
    await page.getByRole('radio', { name: strategy }).click();
    await runSpeedTest(page, url);
    await expect(getScoredRows(page)).toHaveCount(index + 1);
  }
  await capture('result');

  await getButton(page, 'Full report and fixes').click();
  await capture('report');
  await capture('report-fixes', page.getByText(/^Saves /).first());
  await capture('report-real-users', page.getByLabel(/^Time to First Byte/));

  await getButton(page, 'Back').click();
  await app.setOffline(true);
  await capture('offline');
  await getScoredRows(page).filter({ hasText: 'bücher' }).click();
  await expect(getScoreGauge(page)).toBeVisible();
  await capture('report-offline');
});

test('progress and failures', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await openToolsTab(page);
  await runSpeedTest(page, 'gear');
  await expect(page.getByText(/only public addresses/)).toBeVisible();
  await capture('refused');

  await runSpeedTest(page, 'unreachable.example');
  await expect(page.getByText('Google could not load the page')).toBeVisible();
  await capture('failed');

  const url = createUniqueUrl();
  await account.claimUrl(url);
  await account.setFault('pageSpeed', 'hang');
  await runSpeedTest(page, url);
  await expect(page.getByText('Testing…')).toBeVisible();
  await capture('running');
  await app.setOffline(true);
  await capture('running-offline');
  await account.clearFaults();
});
