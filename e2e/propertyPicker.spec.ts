import type { Page } from '@playwright/test';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getPropertyRows, openPropertyPicker } from './support/propertyPicker';

// Of the agency's 40 properties, one is unverified and one is a creator profile.
const VERIFIED_WEBSITE_COUNT = 38;

async function waitForHistories(app: AppDriver) {
  await expect
    .poll(() =>
      app.evaluate(({ runtime }) =>
        Object.keys(runtime.store.getState().history),
      ),
    )
    .toHaveLength(VERIFIED_WEBSITE_COUNT);
}

async function waitForQueries(app: AppDriver) {
  await expect
    .poll(() =>
      app.evaluate(({ runtime }) =>
        Object.values(runtime.store.getState().api.queries).map(
          query => query?.status,
        ),
      ),
    )
    .not.toContain('pending');
}

/** FlashList recycles rows, so their DOM order is not their order on the screen. */
function getFirstRowName(page: Page) {
  return getPropertyRows(page).evaluateAll(
    rows =>
      rows.sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )[0]?.ariaLabel,
  );
}

test('an agency finds its worst-falling property without opening a Dashboard', async ({
  app,
  createAccount,
  page,
}) => {
  await app.signIn(await createAccount('agency'), { siteUrl: null });
  await waitForHistories(app);

  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name: 'Biggest fall' }).click();

  await expect
    .poll(() => getFirstRowName(page))
    .toMatch(/^ovenfresh\.example, .* down \d/);
});

test('40 properties cost at most 40 Google calls, and none on reopening', async ({
  app,
  createAccount,
  page,
}) => {
  const agency = await createAccount('agency');
  await app.signIn(agency, { siteUrl: null });
  await waitForHistories(app);
  const dataRequests = [
    ...(await agency.getRequests('sites')),
    ...(await agency.getRequests('searchAnalytics')),
  ];
  expect(dataRequests.length).toBeLessThanOrEqual(40);

  await getPropertyRows(page).first().click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await waitForQueries(app);
  await agency.clearRequests();
  await openPropertyPicker(page);
  await expect(getPropertyRows(page).first()).toBeVisible();
  await waitForQueries(app);

  expect(await agency.getRequests()).toEqual([]);
});
