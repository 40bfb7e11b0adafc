import {
  applyPeriod,
  chooseOption,
  getDatesButton,
  getPastDay,
  typePeriod,
} from '../support/dashboard';
import { test } from '../support/fixtures';

test('calendar', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await getDatesButton(page).click();
  await chooseOption(page, 'This month');
  await chooseOption(page, 'Previous');
  await capture('preset');
  await page.getByRole('button', { name: /choose a month/ }).click();
  await page.getByRole('button', { name: 'Previous year' }).click();
  await capture('months');
});

test('typed dates', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await typePeriod(page, getPastDay(85), getPastDay(72));
  await applyPeriod(page);
  await getDatesButton(page).click();
  await chooseOption(page, 'Last year');
  await capture('recent-range');
  await page.getByRole('dialog').getByRole('radio', { name: 'Custom' }).click();
  await page
    .getByRole('textbox', { name: 'Compare from' })
    .fill(getPastDay(96));
  await page
    .getByRole('textbox', { name: 'Compare until' })
    .fill(getPastDay(90));
  await capture(
    'custom-comparison',
    page.getByRole('textbox', { name: 'Compare until' }),
  );
  await page.getByRole('textbox', { name: 'End' }).fill('2/30/2026');
  await page.getByRole('button', { name: 'Apply' }).click();
  await capture('invalid-date', page.getByRole('textbox', { name: 'End' }));
});
