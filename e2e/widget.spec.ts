import type { Page } from '@playwright/test';
import { TEST_SITES } from '../dev/testLogins';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { chooseWidgetProperty, openWidgetScreen } from './support/sharing';

function getSnapshot(app: AppDriver) {
  return app.evaluate(({ standIns }) => standIns.homeWidget.getSnapshot()!);
}

function getBlogHeader(page: Page) {
  return page.getByRole('button', {
    name: 'trailnotes.example, switch property',
  });
}

test('the snapshot follows the chosen property', async ({
  app,
  account,
  page,
}) => {
  await app.signIn(account);
  await openWidgetScreen(page);

  await chooseWidgetProperty(page, 'slowpour.example');

  await expect
    .poll(async () => (await getSnapshot(app)).accessibilityLabel)
    .toMatch(/^slowpour\.example, 7 days to \w+ \d+\. Clicks \d/);
});

test.describe('with another property active', () => {
  test.beforeEach(async ({ app, account }) => {
    await app.signIn(account);
    await app.openProperty(account, TEST_SITES.threeWeeksOld);
  });

  test('a tap opens the widget’s property in the running app', async ({
    app,
    page,
  }) => {
    await openWidgetScreen(page);
    const { deepLink } = await getSnapshot(app);

    await app.evaluate(
      ({ standIns }, url) => standIns.deepLinks.openUrl(url),
      deepLink,
    );

    await expect(getBlogHeader(page)).toBeVisible();
  });

  test('a tap starts the closed app at the widget’s property', async ({
    app,
    page,
  }) => {
    const { deepLink } = await getSnapshot(app);

    await page.goto(`/?framed&launchUrl=${encodeURIComponent(deepLink)}`);

    await expect(getBlogHeader(page)).toBeVisible();
  });
});
