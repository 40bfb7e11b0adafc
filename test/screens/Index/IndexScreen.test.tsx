import { screen } from '@testing-library/react-native';
import { IndexScreen } from '../../../src/screens/Index/IndexScreen';
import { createErrorResponse } from '../../fakes/fakeServer';
import {
  pressButton,
  pullToRefresh,
  typeText,
} from '../../support/interactions';
import { renderScreen } from '../../support/render';
import {
  createCoverage,
  PAGE_URL,
  UNKNOWN_COUNTS,
} from '../../support/testSitemaps';
import { startIndexRuntime, storePausedCheck } from './indexRuntime';

async function renderWithCoverage(getCoverage: () => unknown) {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/coverage', getCoverage);
  await renderScreen(runtime, IndexScreen);
  return server;
}

describe('a sitemap row', () => {
  test('says that it is counting, then shows the count without a tap', async () => {
    const server = await renderWithCoverage(() =>
      createCoverage({ status: 'pending', ...UNKNOWN_COUNTS }),
    );
    expect(await screen.findByText('248 submitted')).toBeVisible();
    expect(screen.getByText('Counting…')).toBeVisible();

    server.setHandler('POST /sitemaps/coverage', () => createCoverage());

    expect(
      await screen.findByText('100+ indexed', {}, { timeout: 5000 }),
    ).toBeVisible();
  });

  test('names a file that is not a sitemap, and shows no count', async () => {
    await renderWithCoverage(() =>
      createCoverage({
        status: 'failed',
        failure: { reason: 'not_sitemap' },
        ...UNKNOWN_COUNTS,
      }),
    );

    expect(await screen.findByText('Not a sitemap')).toBeVisible();
    expect(screen.queryByText(/indexed/)).toBeNull();
  });

  test('keeps the previous count with its date after a failed download', async () => {
    await renderWithCoverage(() =>
      createCoverage({
        status: 'failed',
        failure: { reason: 'http_error', httpStatus: 503 },
      }),
    );

    expect(await screen.findByText('100+ indexed')).toBeVisible();
    expect(
      screen.getByText('File unreachable (error 503) · Counts from Jan 7'),
    ).toBeVisible();
  });

  test('keeps Google’s figures when the server cannot count', async () => {
    await renderWithCoverage(() =>
      createErrorResponse(503, 'database_unavailable'),
    );

    expect(await screen.findByText(/server is down/)).toBeVisible();
    expect(screen.getByText('248 submitted')).toBeVisible();
  });

  test('shows the progress of an unfinished check', async () => {
    const { runtime } = await startIndexRuntime();
    storePausedCheck(runtime);

    await renderScreen(runtime, IndexScreen);

    expect(await screen.findByText('Checked 60 of 148 · Paused')).toBeVisible();
  });

  test('is counted again on pull to refresh', async () => {
    const server = await renderWithCoverage(() => createCoverage());
    await screen.findByText('100+ indexed');

    await pullToRefresh();

    expect(
      server
        .getRequests('POST /sitemaps/coverage')
        .filter(({ body }) => body.refresh),
    ).toHaveLength(1);
  });
});

test('Inspect completes a bare path and asks for a new result', async () => {
  const { runtime } = await startIndexRuntime();
  const { openedRoutes } = await renderScreen(runtime, IndexScreen);

  await typeText('URL to inspect', ' /guide ');
  await pressButton('Inspect');

  expect(openedRoutes).toEqual([
    { name: 'Inspection', params: { url: PAGE_URL, maxAgeMs: 0 } },
  ]);
});

test('a URL of the user’s www property is refused with an offer to switch', async () => {
  const { runtime } = await startIndexRuntime({
    properties: [
      { siteUrl: 'https://example.com/', permissionLevel: 'owner' },
      { siteUrl: 'https://www.example.com/', permissionLevel: 'owner' },
    ],
  });
  await renderScreen(runtime, IndexScreen);

  await typeText('URL to inspect', 'https://www.example.com/a');
  await pressButton('Inspect');

  expect(screen.getByText('URL is not in this property')).toBeVisible();
  expect(screen.getByText('It’s in www.example.com')).toBeVisible();
});

test('a creator profile gets an explanation and causes no request', async () => {
  const { runtime, server } = await startIndexRuntime({
    properties: [
      {
        siteUrl: 'sc-creator-profile:instagram.com/ana',
        permissionLevel: 'owner',
      },
    ],
  });

  await renderScreen(runtime, IndexScreen);

  expect(
    screen.getByText('URL inspection and sitemaps are for websites.'),
  ).toBeVisible();
  expect(server.getRequests('GET /sitemaps')).toEqual([]);
});
