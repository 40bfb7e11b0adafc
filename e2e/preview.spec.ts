import { expect, test } from './support/fixtures';

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, colorScheme: null });

  test('runs the app in a window of phone size', async ({ page }) => {
    await page.goto('/');
    const phone = page.getByTitle('Phone').contentFrame().locator('body');

    await expect(phone).toHaveCSS('width', '390px');
    await expect(phone).toHaveCSS('height', '844px');
  });

  test("sets the phone's system theme from the panel", async ({ page }) => {
    await page.goto('/');
    const phone = page.getByTitle('Phone').contentFrame().locator('#root');

    await page.getByRole('button', { name: 'Dark' }).click();

    await expect
      .poll(() =>
        phone.evaluate(
          () => matchMedia('(prefers-color-scheme: dark)').matches,
        ),
      )
      .toBe(true);
  });
});

test('returns an authorization code from the consent sheet', async ({
  app,
  account,
}) => {
  await app.open();
  const authorization = app.evaluate(({ standIns }) =>
    standIns.browser.requestAuthorization({ scopes: ['openid', 'email'] }),
  );

  await app.approveConsent(account);

  expect(await authorization).toEqual({
    code: expect.any(String),
    codeVerifier: expect.any(String),
  });
});

test('stays offline after the app is reopened', async ({ app, account }) => {
  await app.signIn(account);
  await app.setOffline(true);

  await app.reopen();

  await expect(
    app.evaluate(({ standIns }) =>
      standIns.fetch(`${standIns.apiBaseUrl}/healthz`, {}),
    ),
  ).rejects.toThrow('Network request failed');
});
