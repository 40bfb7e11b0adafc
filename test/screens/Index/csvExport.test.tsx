import { screen, waitFor } from '@testing-library/react-native';
import { IndexScreen } from '../../../src/screens/Index/IndexScreen';
import { SitemapPagesScreen } from '../../../src/screens/Index/SitemapPagesScreen';
import { pressButton, typeText } from '../../support/interactions';
import type { SharedFile } from '../../../src/platform/Sharing';
import { renderScreen } from '../../support/render';
import {
  createCoverage,
  createSitemap,
  SITEMAP_URL,
  UNKNOWN_COUNTS,
} from '../../support/testSitemaps';
import { startIndexRuntime } from './indexRuntime';

async function exportRows({ files }: { files: SharedFile[] }) {
  await pressButton('Export as CSV');
  await waitFor(() => expect(files).toHaveLength(1));
  const { base64 } = files[0];
  return Buffer.from(base64, 'base64').toString().split('\r\n').slice(1);
}

test('the sitemap list exports an unknown count as an empty cell', async () => {
  const { runtime, server, sharing } = await startIndexRuntime();
  server.setHandler('GET /sitemaps', () => ({
    sitemaps: [
      createSitemap(),
      createSitemap({ path: 'https://example.com/old.xml' }),
    ],
  }));
  server.setHandler('POST /sitemaps/coverage', ({ body }) =>
    createCoverage(
      body.path === SITEMAP_URL ? {} : { status: 'failed', ...UNKNOWN_COUNTS },
    ),
  );
  await renderScreen(runtime, IndexScreen);
  await screen.findByText('100+ indexed');

  expect(await exportRows(sharing)).toEqual([
    'https://example.com/sitemap.xml,2027-01-04T12:00:00Z,2027-01-05T12:00:00Z,248,100,0,148,0,0',
    'https://example.com/old.xml,2027-01-04T12:00:00Z,2027-01-05T12:00:00Z,248,,,,0,0',
  ]);
});

test('a page list exports the pages of every response', async () => {
  const { runtime, server, sharing } = await startIndexRuntime();
  server.setHandler('POST /sitemaps/pages', ({ body: { cursor } }) => ({
    pages: [
      { url: `https://example.com/${cursor}`, coverageState: 'Soft 404' },
    ],
    nextCursor: cursor === 0 ? 1 : undefined,
  }));
  await renderScreen(runtime, SitemapPagesScreen, {
    path: SITEMAP_URL,
    state: 'not_indexed',
  });
  await screen.findByText('/1');

  expect(await exportRows(sharing)).toEqual([
    'https://example.com/0,Not indexed,Soft 404,',
    'https://example.com/1,Not indexed,Soft 404,',
  ]);
});

describe('a list of more than 100,000 pages', () => {
  async function renderLargeList() {
    const { runtime, server, sharing } = await startIndexRuntime();
    server.setHandler('POST /sitemaps/coverage', () =>
      createCoverage({ uncheckedCount: 100_001 }),
    );
    server.setHandler('POST /sitemaps/pages', ({ body }) => ({
      pages: [{ url: `https://example.com/${body.search || 'first'}` }],
    }));
    await renderScreen(runtime, SitemapPagesScreen, {
      path: SITEMAP_URL,
      state: 'unchecked',
    });
    await screen.findByText('/first');
    return sharing;
  }

  test('is refused with the limit and a remedy', async () => {
    await renderLargeList();

    await pressButton('Export as CSV');

    expect(
      await screen.findByText(/up to 100,000 pages. Search/),
    ).toBeOnTheScreen();
  });

  test('exports once a search has narrowed it', async () => {
    const sharing = await renderLargeList();

    await typeText('Search pages', 'tents');
    await screen.findByText('/tents');

    expect(await exportRows(sharing)).toEqual([
      'https://example.com/tents,Not checked yet,,',
    ]);
  });
});
