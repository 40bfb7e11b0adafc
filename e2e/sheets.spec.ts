import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ app, account, page }) => {
  await app.signIn(account, { siteUrl: null });
  await page.getByRole('button', { name: 'Sort by' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
});

test('dragging a sheet down closes it', async ({ page }) => {
  await page.getByRole('heading', { name: 'Sort properties' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a press above a sheet closes it', async ({ page }) => {
  await page.mouse.click(195, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});
