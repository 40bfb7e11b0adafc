import { expect, test } from '../support/fixtures';

test('unreadable storage', async ({ app, account, page, capture }) => {
  await app.signIn(account);
  await app.evaluate(async ({ runtime, waitForStorage }) => {
    const { userStorage } = runtime.dependencies;
    await waitForStorage();
    const keys = (await userStorage.getAllKeys()).filter(key =>
      key.includes('settings'),
    );
    await userStorage.setMany(
      Object.fromEntries(keys.map(key => [key, 'damaged'])),
    );
  });
  await app.reopen();
  await expect(page.getByText('Some saved data can’t be read')).toBeVisible();
  await capture('unreadable-storage');
});

test('render error', async ({ app, account, page, capture }) => {
  await app.signIn(account, { siteUrl: null });
  await app.evaluate(({ runtime }) => {
    runtime.dependencies.views.StaticPage = () => {
      throw new Error('test render error');
    };
  });
  await page.getByRole('button', { name: 'Verify a new property' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('render-error');
});
