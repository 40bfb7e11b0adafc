import { screen } from '@testing-library/react-native';
import { BreakdownScreen } from '../../../src/screens/Queries/BreakdownScreen';
import { DimensionDetailScreen } from '../../../src/screens/Queries/DimensionDetailScreen';
import type { PerformanceRow } from '../../../src/types';
import { pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createPeriod, createRow } from '../../support/testHistory';
import { createReport } from '../../support/testPerformance';
import {
  createFilter,
  createListPage,
  createListRow,
  getListRequests,
  readExportedRows,
  startQueriesRuntime,
} from './queriesRuntime';

const PAGE_URL = 'https://example.com/caf%C3%A9';
const PAGE_FILTER = createFilter('page', PAGE_URL);
const QUERY_FILTER = createFilter('query', 'tents');

const ROWS: Record<string, PerformanceRow[]> = {
  query: [
    createListRow({ query: 'on page one', position: 3 }),
    createListRow({ query: 'on page two', position: 12 }),
  ],
  page: [PAGE_URL, 'https://example.com/b', 'https://example.com/c'].map(page =>
    createListRow({ page, impressions: 100 }),
  ),
  country: [
    createListRow({ country: 'deu', clicks: 3 }),
    createListRow({ country: 'usa', clicks: 1 }),
  ],
  device: [createListRow({ device: 'MOBILE' })],
};

async function renderRoute(
  Screen: typeof BreakdownScreen,
  params: object,
  isPro = true,
) {
  const runtime = await startQueriesRuntime({
    isPro,
    byDate: () => createReport([createRow('2027-01-06', { impressions: 100 })]),
    byQuery: ({ dimensions }) => createListPage(ROWS[dimensions[0]!]!),
  });
  return { runtime, ...(await renderScreen(runtime, Screen, params)) };
}

describe('breakdown', () => {
  test('a country shows its share of the clicks', async () => {
    await renderRoute(BreakdownScreen, { dimension: 'country', filters: [] });

    expect(
      await screen.findByRole('button', { name: /^Germany/ }),
    ).toHaveTextContent(/75.0%/);
  });

  test("a page adds Google's spelling to the filters", async () => {
    const { openedRoutes } = await renderRoute(BreakdownScreen, {
      dimension: 'page',
      filters: [QUERY_FILTER],
    });

    await pressButton(/^\/café/);

    expect(openedRoutes).toMatchObject([
      {
        name: 'DimensionDetail',
        params: { filters: [QUERY_FILTER, PAGE_FILTER] },
      },
    ]);
  });

  test('a complete list is exported without another request', async () => {
    const { runtime } = await renderRoute(BreakdownScreen, {
      dimension: 'device',
      filters: [],
    });
    await screen.findByText('Mobile');

    await pressButton('Export as CSV');

    expect(readExportedRows(runtime)).toEqual(['Mobile,4,80,5,4.1']);
    expect(getListRequests(runtime)).toHaveLength(1);
  });

  test('Discover, which has no queries, shows its pages instead', async () => {
    await renderRoute(BreakdownScreen, { dimension: 'query', filters: [] });

    await pressButton('Search type: Web');
    await pressControl('radio', /Discover/);

    expect(await screen.findByText('/café')).toBeOnTheScreen();
  });

  test('a free user sees the locked view', async () => {
    await renderRoute(
      BreakdownScreen,
      { dimension: 'page', filters: [] },
      false,
    );

    expect(screen.getByText('Unlock with Pro')).toBeVisible();
  });
});

describe('query detail', () => {
  test('impressions are those of the query, not the sum of its pages', async () => {
    await renderRoute(DimensionDetailScreen, { filters: [QUERY_FILTER] });

    expect(await screen.findByText('100')).toBeVisible();
    expect(screen.queryByText('300')).toBeNull();
  });

  describe("for a period before Google's 16 months", () => {
    beforeEach(() =>
      renderRoute(DimensionDetailScreen, {
        filters: [QUERY_FILTER],
        fixedReport: {
          searchType: 'web',
          range: createPeriod('2025-02-01', '2025-02-07'),
          compareRange: createPeriod('2025-01-25', '2025-01-31'),
        },
      }),
    );

    test('shows no zeros', async () => {
      expect(await screen.findByText('No details that far back')).toBeVisible();
    });

    test('shows no empty sections', async () => {
      await screen.findByText('No details that far back');

      expect(screen.queryByText('Pages ranking for it')).toBeNull();
    });
  });

  test('competing pages are noted', async () => {
    await renderRoute(DimensionDetailScreen, { filters: [QUERY_FILTER] });

    expect(
      await screen.findByText('3 pages compete for this query'),
    ).toBeVisible();
  });

  test('a free user gets the charts and no lists', async () => {
    const { runtime } = await renderRoute(
      DimensionDetailScreen,
      { filters: [QUERY_FILTER] },
      false,
    );

    expect(await screen.findAllByRole('img', { name: / by day/ })).toHaveLength(
      2,
    );
    expect(getListRequests(runtime)).toEqual([]);
  });
});

describe('page detail', () => {
  test.each([
    ['Inspect', { name: 'Inspection', params: { url: PAGE_URL } }],
    [
      'Test page speed',
      {
        name: 'ToolsTab',
        params: { screen: 'Tools', params: { url: PAGE_URL } },
      },
    ],
  ])('%s opens its route with the page', async (label, expectedRoute) => {
    const { openedRoutes } = await renderRoute(DimensionDetailScreen, {
      filters: [PAGE_FILTER],
    });

    await pressButton(label);

    expect(openedRoutes).toMatchObject([expectedRoute]);
  });

  test('Open sends the page to the browser', async () => {
    const { runtime } = await renderRoute(DimensionDetailScreen, {
      filters: [PAGE_FILTER],
    });

    await pressButton('Open');

    expect(runtime.dependencies.browser.openUrl).toHaveBeenCalledWith(PAGE_URL);
  });

  test('a quick win lists only the queries that it nearly ranks for', async () => {
    await renderRoute(DimensionDetailScreen, {
      filters: [PAGE_FILTER],
      isQuickWin: true,
    });

    expect(await screen.findByText(/^on page/)).toHaveTextContent(
      'on page two',
    );
  });
});
