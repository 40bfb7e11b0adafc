import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { DashboardScreen } from '../../src/screens/Dashboard/DashboardScreen';
import { IndexScreen } from '../../src/screens/Index/IndexScreen';
import { InspectionScreen } from '../../src/screens/Index/InspectionScreen';
import { SitemapPagesScreen } from '../../src/screens/Index/SitemapPagesScreen';
import { SitemapScreen } from '../../src/screens/Index/SitemapScreen';
import { BreakdownScreen } from '../../src/screens/Queries/BreakdownScreen';
import { ClickChangesScreen } from '../../src/screens/Queries/ClickChangesScreen';
import { DimensionDetailScreen } from '../../src/screens/Queries/DimensionDetailScreen';
import { QueriesScreen } from '../../src/screens/Queries/QueriesScreen';
import { ReportLinksScreen } from '../../src/screens/Sharing/ReportLinksScreen';
import { ShareReportScreen } from '../../src/screens/Sharing/ShareReportScreen';
import { WidgetScreen } from '../../src/screens/Widget/WidgetScreen';
import { createErrorResponse } from '../fakes/fakeServer';
import { renderScreen } from '../support/render';
import { createPeriod } from '../support/testHistory';
import {
  createCoverage,
  PAGE_URL,
  setSitemapHandlers,
  SITEMAP_URL,
  UNKNOWN_COUNTS,
} from '../support/testSitemaps';
import {
  createFilter,
  createMoversPage,
  startQueriesRuntime,
} from './Queries/queriesRuntime';

const FAILURE_TEXT = /Google isn’t answering right now/;

const SCREENS: [string, ComponentType, object][] = [
  ['Dashboard', DashboardScreen, {}],
  ['Queries', QueriesScreen, {}],
  ['Breakdown', BreakdownScreen, { dimension: 'query', filters: [] }],
  [
    'DimensionDetail',
    DimensionDetailScreen,
    { filters: [createFilter('query', 'tents')] },
  ],
  [
    'ClickChanges',
    ClickChangesScreen,
    {
      range: createPeriod('2027-01-06', '2027-01-06'),
      compareRange: createPeriod('2026-12-30', '2027-01-05'),
      direction: 'falling',
    },
  ],
  ['Index', IndexScreen, {}],
  ['Inspection', InspectionScreen, { url: PAGE_URL }],
  ['Sitemap', SitemapScreen, { path: SITEMAP_URL }],
  ['SitemapPages', SitemapPagesScreen, { path: SITEMAP_URL, state: 'indexed' }],
  ['ShareReport', ShareReportScreen, {}],
  ['ReportLinks', ReportLinksScreen, {}],
  ['Widget', WidgetScreen, {}],
];

/** Every request fails until `endOutage` is called. */
async function startRuntimeInOutage() {
  const runtime = await startQueriesRuntime();
  const { server } = runtime.dependencies;
  setSitemapHandlers(runtime);
  server.setHandler('POST /performance/movers', () => createMoversPage([]));
  server.setHandler('GET /report-links', () => ({ links: [] }));
  server.setHandler('POST /sitemaps/pages', () => ({ pages: [] }));
  const fetch = jest
    .spyOn(runtime.dependencies, 'fetch')
    .mockImplementation(async () =>
      createErrorResponse(502, 'google_unavailable'),
    );
  return { runtime, endOutage: () => fetch.mockRestore() };
}

test.each(SCREENS)(
  '%s names the cause of a failure until one Retry succeeds',
  async (_name, Screen, params) => {
    const { runtime, endOutage } = await startRuntimeInOutage();
    await renderScreen(runtime, Screen, params);
    await screen.findAllByText(FAILURE_TEXT);

    endOutage();
    const [retryButton] = screen.getAllByRole('button', { name: 'Retry' });
    await fireEventAsync.press(retryButton!);

    await waitFor(() =>
      expect(screen.queryAllByText(FAILURE_TEXT).length).toBe(0),
    );
  },
);

test('a sitemap count appears without a tap after the server restarts', async () => {
  const runtime = await startQueriesRuntime();
  setSitemapHandlers(runtime);
  runtime.dependencies.server.setHandler(
    'POST /sitemaps/coverage',
    jest
      .fn()
      .mockResolvedValueOnce(
        createCoverage({ status: 'pending', ...UNKNOWN_COUNTS }),
      )
      .mockRejectedValueOnce(new TypeError('Network request failed'))
      .mockResolvedValue(createCoverage()),
  );

  await renderScreen(runtime, IndexScreen);

  expect(
    await screen.findByText('100+ indexed', {}, { timeout: 10_000 }),
  ).toBeVisible();
});
