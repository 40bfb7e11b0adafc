import { expect, test } from './support/fixtures';

// Each test removes its planted violation, which would otherwise fail it.

test('reports a request from the app straight to Google', async ({
  app,
  urls,
  violations,
}) => {
  await app.open();
  const url = `${urls.fakeGoogleUrl}/healthz`;

  await app.evaluate(
    (_preview, target) => fetch(target, { mode: 'no-cors' }),
    url,
  );

  await expect
    .poll(() => violations.splice(0))
    .toEqual([`Request to a forbidden origin: ${url}`]);
});

test('reports a WebSocket to another origin', async ({
  app,
  urls,
  violations,
}) => {
  await app.open();
  const url = `${urls.fakeGoogleUrl.replace('http', 'ws')}/`;

  await app.evaluate((_preview, target) => new WebSocket(target), url);

  await expect
    .poll(() => violations.splice(0))
    .toEqual([`Request to a forbidden origin: ${url}`]);
});

test('reports an uncaught error', async ({ app, violations }) => {
  await app.open();

  await app.evaluate(() => reportError(new Error('planted')));

  await expect
    .poll(() => violations.splice(0))
    .toEqual([expect.stringContaining('planted')]);
});
