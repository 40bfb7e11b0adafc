import type { AccountControl } from '../dev/fake-google/controlClient';
import { TEST_SITES } from '../dev/testLogins';
import { formatDay } from '../src/services/dates/dayFormat';
import {
  applyPeriod,
  chooseOption,
  formatPastPeriod,
  getDatesButton,
  getFirstTopQuery,
  getMetricCards,
  getPastDay,
  typePeriod,
} from './support/dashboard';
import { expect, test } from './support/fixtures';

/** Returns the blog's search analytics calls, except those for its top queries. */
async function getCardRequests(account: AccountControl) {
  const requests = await account.getRequests('searchAnalytics');
  return requests.filter(
    ({ siteUrl, body }) =>
      siteUrl === TEST_SITES.blog && !/"query"/i.test(JSON.stringify(body)),
  );
}

test('acceptance 3: each card shows its change, or "new" after a period of 0', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await expect(page.getByRole('radio', { name: '28 days' })).toBeChecked();

  await page
    .getByRole('switch', { name: 'Compare to previous period' })
    .click();

  const changes = getMetricCards(page).getByRole('img');
  await expect(changes).toHaveText(Array(4).fill(/\d%/));

  await app.openProperty(account, TEST_SITES.threeWeeksOld);

  await expect(changes).toHaveText(['new', 'new', 'new', 'new']);
});

test('acceptance 4: the Dashboard reopens offline with "Cached at"', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  const topQuery = await getFirstTopQuery(page).textContent();
  const cards = await getMetricCards(page).allTextContents();

  await app.setOffline(true);
  await app.reopen();

  await expect(page.getByText(/^Cached at/)).toBeVisible();
  await expect(getMetricCards(page)).toHaveText(cards);
  await expect(getFirstTopQuery(page)).toHaveText(topQuery!);
});

test('a day chosen on the calendar shows the clicks that Google has for it', async ({
  app,
  account,
  page,
}) => {
  const { date, clicks } = await account.scaleLatestClicks(TEST_SITES.blog, 2);
  await app.signIn(account);

  await getDatesButton(page).click();
  await page
    .getByRole('button', { name: formatDay(date, 'en-US', 'full') })
    .click();
  await applyPeriod(page);

  await expect(getMetricCards(page).first()).toHaveAccessibleName(
    `Clicks, ${clicks.toLocaleString('en-US')}`,
  );
});

test('a typed range can be chosen and stepped offline', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await expect(getMetricCards(page)).toHaveCount(4);
  await app.setOffline(true);

  await typePeriod(page, getPastDay(209), getPastDay(200));
  await applyPeriod(page);
  await page.getByRole('button', { name: 'Earlier dates' }).click();

  await expect(getDatesButton(page)).toHaveText(formatPastPeriod(219, 210));
  await expect(getMetricCards(page).first()).toHaveAccessibleName(
    /^Clicks, [1-9]/,
  );
});

test('the range and its comparison are remembered across a restart', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await typePeriod(page, getPastDay(40), getPastDay(24));
  await chooseOption(page, 'Last year');
  await applyPeriod(page);

  await app.reopen();

  await expect(getDatesButton(page)).toHaveText(formatPastPeriod(40, 24));
  await expect(
    page.getByRole('switch', { name: 'Compare to last year' }),
  ).toBeChecked();
});

test('cards and chart cost one Google call, and none after a change', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await expect(getFirstTopQuery(page)).toBeVisible();
  expect(await getCardRequests(account)).toHaveLength(1);

  await chooseOption(page, '90 days');
  await page.getByRole('switch').click();
  await chooseOption(page, /^Impressions/);

  await expect(getFirstTopQuery(page)).toBeVisible();
  expect(await getCardRequests(account)).toHaveLength(1);
});

test('a slow reply never appears under another property', async ({
  app,
  account,
  page,
}) => {
  let releaseReply!: () => void;
  const release = new Promise<void>(resolve => (releaseReply = resolve));
  await page.route('**/performance', async route => {
    if (route.request().postDataJSON().siteUrl === TEST_SITES.blog) {
      await release;
    }
    await route.fallback();
  });
  const slowRequest = page.waitForRequest('**/performance');
  await app.signIn(account);
  await slowRequest;
  await app.openProperty(account, TEST_SITES.threeWeeksOld);
  await expect(getMetricCards(page)).toHaveCount(4);
  const cards = await getMetricCards(page).allTextContents();

  releaseReply();

  await expect
    .poll(() =>
      app.evaluate(({ runtime }) =>
        Object.keys(runtime.store.getState().history),
      ),
    )
    .toHaveLength(2);
  await expect(getMetricCards(page)).toHaveText(cards);
});
