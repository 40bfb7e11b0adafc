import { pressButton } from './support/controls';
import { getPastDay } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { createLink, receiveFile } from './support/sharing';

const PNG_WIDTH_OFFSET = 16;

test.beforeEach(async ({ app, account, page }) => {
  await app.signIn(account);
  await pressButton(page, 'Share report');
});

test('shares the report as a PNG image at the phone’s resolution', async ({
  app,
  page,
}) => {
  await pressButton(page, 'Share as image');

  const image = await receiveFile(app, page);
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1068);
});

test('a link serves the image until it is revoked', async ({
  app,
  page,
  request,
}) => {
  const imageUrl = `${await createLink(app, page)}/report.png`;
  expect((await request.get(imageUrl)).headers()['content-type']).toBe(
    'image/png',
  );

  await pressButton(page, 'Links (1)');
  await pressButton(page, /Works until/);
  await pressButton(page, 'Revoke link');
  await pressButton(page, 'Revoke');

  await expect(page.getByText('No active links')).toBeVisible();
  expect((await request.get(imageUrl)).status()).toBe(404);
});

test('sharing the same report again after a restart gives the same link', async ({
  app,
  page,
}) => {
  const firstUrl = await createLink(app, page);
  await app.reopen();
  await pressButton(page, 'Share report');

  expect(await createLink(app, page)).toBe(firstUrl);
});

test('shares each day of the period as CSV', async ({ app, page }) => {
  await pressButton(page, 'Share daily figures as CSV');

  const lines = (await receiveFile(app, page)).toString().split('\r\n');
  expect(lines).toHaveLength(29);
  expect(lines.at(-1)).toMatch(
    new RegExp(`^${getPastDay(3)},\\d+,\\d+,[\\d.]+,[\\d.]+,Final$`),
  );
});
