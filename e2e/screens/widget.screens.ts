import { TEST_SITES } from '../../dev/testLogins';
import { SCREENSHOT_DIRECTORY } from '../support/capture';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseWidgetProperty, openWidgetScreen } from '../support/sharing';

test('widget', async ({ app, account, createAccount, page, capture }) => {
  const figures = page.getByRole('img', { name: /^Small widget.*Clicks/ });
  await app.signIn(account);
  await app.signIn(await createAccount('agency'), {
    siteUrl: TEST_SITES.lowTraffic,
  });
  await openWidgetScreen(page);
  await expect(figures).toBeVisible();
  await capture('widget');
  await capture('widget-steps', page.getByText('Choose a size'));

  await pressButton(page, 'Back');
  await pressButton(page, /blogger@example.com/);
  await pressButton(page, /^Remove account/);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
  await openWidgetScreen(page);
  await expect(page.getByText('Account removed')).toHaveCount(0);
  await capture('no-property');
  await pressButton(page, /^Choose a property/);
  await capture('property-sheet');
  const searchField = page.getByRole('textbox', { name: 'Search properties' });
  await searchField.fill('unknown');
  await capture('property-search-without-match');
  await searchField.fill('fernway');
  await capture('property-search');
  await searchField.fill('worldatlas');
  await page.getByRole('radio', { name: 'worldatlas.example' }).click();
  await expect(figures).toBeVisible();
  await capture('extreme');

  await app.setOffline(true);
  await chooseWidgetProperty(page, 'bikefix.example/blog');
  await expect(page.getByText('Couldn’t load the figures')).toBeVisible();
  await capture('offline');
});

test('control panel', async ({ app, account, page }) => {
  await app.signIn(account);
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto('/');
  await page
    .getByRole('img', { name: /^Medium widget.*Clicks/ })
    .scrollIntoViewIfNeeded();
  await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/widget/panel.png` });
});
