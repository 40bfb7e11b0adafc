import { screen } from '@testing-library/react-native';
import { SitemapPagesScreen } from '../../../src/screens/Index/SitemapPagesScreen';
import { SitemapScreen } from '../../../src/screens/Index/SitemapScreen';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import {
  createCoverage,
  createSitemap,
  SITEMAP_URL,
  UNKNOWN_COUNTS,
} from '../../support/testSitemaps';
import { startIndexRuntime, storePausedCheck } from './indexRuntime';

const path = SITEMAP_URL;

test('pages and images are counted separately', async () => {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('GET /sitemaps', () => ({
    sitemaps: [createSitemap({ submitted: 248, imageCount: 515 })],
  }));

  await renderScreen(runtime, SitemapScreen, { path });

  expect(await screen.findByText('indexed of 248 submitted')).toBeVisible();
  expect(screen.getByLabelText('Images submitted: 515')).toBeVisible();
});

test('a child that answers 404 is named', async () => {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/coverage', () =>
    createCoverage({
      children: [
        {
          path: 'https://example.com/old.xml',
          failure: { reason: 'http_error', httpStatus: 404 },
          ...UNKNOWN_COUNTS,
        },
      ],
    }),
  );

  await renderScreen(runtime, SitemapScreen, { path });

  expect(
    await screen.findByRole('button', { name: /old\.xml/ }),
  ).toHaveTextContent(/File unreachable \(error 404\)/);
});

test('a reason opens its own pages', async () => {
  const coverageState = 'Page with redirect';
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/coverage', () =>
    createCoverage({ reasons: [{ coverageState, pageCount: 15 }] }),
  );
  const { openedRoutes } = await renderScreen(runtime, SitemapScreen, { path });

  await pressButton(/Page with redirect/);

  expect(openedRoutes).toEqual([
    {
      name: 'SitemapPages',
      params: { path, state: 'not_indexed', coverageState },
    },
  ]);
});

test('a check opens the paywall once the free inspections are spent', async () => {
  const { runtime, server } = await startIndexRuntime();
  const { openedRoutes } = await renderScreen(runtime, SitemapScreen, { path });
  await pressButton('Check 10 of 148 pages');

  await pressButton('Check 138 pages');

  expect(openedRoutes).toEqual([{ name: 'Paywall' }]);
  expect(server.getRequests('POST /sitemaps/check')).toHaveLength(1);
});

test('a page list continues at the server’s cursor', async () => {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/pages', ({ body }) =>
    body.cursor === 7
      ? { pages: [{ url: 'https://example.com/caf%C3%A9' }] }
      : { pages: [{ url: 'https://example.com/50%' }], nextCursor: 7 },
  );

  await renderScreen(runtime, SitemapPagesScreen, { path, state: 'unchecked' });

  expect(await screen.findByText('/café')).toBeOnTheScreen();
  expect(screen.getByText('/50%')).toBeOnTheScreen();
});

test('a recount shows that it runs, and keeps the previous counts', async () => {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/coverage', () =>
    createCoverage({ status: 'pending' }),
  );

  await renderScreen(runtime, SitemapScreen, { path });

  expect(await screen.findByLabelText('Counting again')).toBeVisible();
  expect(screen.getByText('100+')).toBeVisible();
});

test('a child shows the check of its index instead of offering another', async () => {
  const { runtime } = await startIndexRuntime();
  storePausedCheck(runtime);

  await renderScreen(runtime, SitemapScreen, {
    path,
    childPath: 'https://example.com/posts.xml',
  });

  expect(
    await screen.findByText('Checked 60 of 148 in /sitemap.xml'),
  ).toBeVisible();
});

test('a reason that has no pages left gives way to all unindexed pages', async () => {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/pages', ({ body }) => ({
    pages: body.coverageState ? [] : [{ url: 'https://example.com/old' }],
  }));

  await renderScreen(runtime, SitemapPagesScreen, {
    path,
    state: 'not_indexed',
    coverageState: 'Soft 404',
  });

  expect(await screen.findByText('/old')).toBeOnTheScreen();
});
