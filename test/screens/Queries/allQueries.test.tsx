import { screen } from '@testing-library/react-native';
import { QueriesScreen } from '../../../src/screens/Queries/QueriesScreen';
import { createErrorResponse } from '../../fakes/fakeServer';
import {
  pressButton,
  pressControl,
  pullToRefresh,
  typeText,
} from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createRows } from '../../support/testHistory';
import {
  createReport,
  setPerformanceHandlers,
} from '../../support/testPerformance';
import {
  createListPage,
  createListRow,
  getListRequests,
  readExportedRows,
  startQueriesRuntime,
} from './queriesRuntime';

const TENTS = createListRow({ query: 'tents' });
const STOVES = createListRow({ query: 'stoves' });

async function renderQueries(
  options?: Parameters<typeof startQueriesRuntime>[0],
) {
  const runtime = await startQueriesRuntime(options);
  const { openedRoutes } = await renderScreen(runtime, QueriesScreen);
  await screen.findByText('tents');
  return { runtime, openedRoutes };
}

describe('free tier', () => {
  test('filtering covers only the top 25', async () => {
    const { runtime } = await renderQueries({
      isPro: false,
      byQuery: ({ search }) => createListPage(search ? [] : [TENTS]),
    });

    await typeText('Filter queries', 'stove');
    await screen.findByText('Nothing matches');

    expect(getListRequests(runtime).pop()).toMatchObject({
      topRowCount: 25,
      search: { operator: 'contains', expression: 'stove' },
    });
  });

  test('a property with few queries gets no upgrade row', async () => {
    await renderQueries({ isPro: false });

    expect(screen.queryByText('That’s your top 25')).toBeNull();
  });

  test('the export holds only the rows that are shown', async () => {
    const { runtime } = await renderQueries({
      isPro: false,
      byQuery: ({ topRowCount }) =>
        createListPage(topRowCount ? [TENTS] : [TENTS, STOVES]),
    });

    await pressButton('Export as CSV');

    expect(readExportedRows(runtime)).toEqual(['tents,4,80,5,4.1']);
  });

  test('the star opens the paywall', async () => {
    const { openedRoutes } = await renderQueries({ isPro: false });

    await pressButton('Watch tents');

    expect(openedRoutes).toEqual([{ name: 'Paywall' }]);
  });

  test('a locked segment requests nothing', async () => {
    const { runtime } = await renderQueries({ isPro: false });

    await pressControl('radio', 'Movers');

    expect(screen.getByText('Unlock with Pro')).toBeVisible();
    expect(getListRequests(runtime, '/performance/movers')).toEqual([]);
  });
});

test('the complete list notes the clicks of hidden queries', async () => {
  await renderQueries({
    byDate: () => createReport(createRows('2027-01-04', '2027-01-06')),
  });

  expect(
    screen.getByText(
      '26 more clicks came from rare queries that Google hides.',
    ),
  ).toBeOnTheScreen();
});

test('a truncated list says that it is partial', async () => {
  await renderQueries({
    byQuery: () => createListPage([TENTS], { isTruncated: true }),
  });

  expect(screen.getByText('This list is partial')).toBeOnTheScreen();
  expect(screen.queryByText(/that Google hides/)).toBeNull();
});

test('sorting asks the server and shows the sorted metric', async () => {
  await renderQueries({
    byQuery: ({ sort }) =>
      createListPage([sort?.metric === 'position' ? STOVES : TENTS]),
  });

  await pressButton('Sort: Most clicks');
  await pressControl('radio', 'Best position');

  expect(
    await screen.findByLabelText(/^stoves, Avg. position 4.1/),
  ).toBeOnTheScreen();
});

test('a bad regular expression is named beside the field', async () => {
  await renderQueries({
    byQuery: ({ search }) =>
      search?.operator === 'includingRegex'
        ? createErrorResponse(400, 'invalid_expression')
        : createListPage([TENTS]),
  });

  await typeText('Filter queries', '(tent');
  await pressControl('radio', 'Regex');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That isn’t a valid regular expression.',
  );
});

test('the end of the first page loads the next', async () => {
  await renderQueries({
    byQuery: ({ offset }) =>
      offset === 0
        ? createListPage([TENTS], { hasMore: true, matchCount: 101 })
        : createListPage([STOVES]),
  });

  expect(await screen.findByText('stoves')).toBeOnTheScreen();
});

test('a failed next page keeps the loaded rows', async () => {
  await renderQueries({
    byQuery: ({ offset }) =>
      offset === 0
        ? createListPage([TENTS], { hasMore: true, matchCount: 101 })
        : createErrorResponse(502, 'google_unavailable'),
  });

  expect(await screen.findByText('Couldn’t load more rows')).toBeOnTheScreen();
  expect(screen.getByText('tents')).toBeOnTheScreen();
});

test('Retry asks only for the page that failed', async () => {
  const { runtime } = await renderQueries({
    byQuery: ({ offset }) =>
      offset === 0
        ? createListPage([TENTS], { hasMore: true, matchCount: 101 })
        : createErrorResponse(502, 'google_unavailable'),
  });
  await screen.findByText('Couldn’t load more rows');
  setPerformanceHandlers(runtime, { byQuery: () => createListPage([STOVES]) });

  await pressButton('Retry');

  expect(await screen.findByText('stoves')).toBeOnTheScreen();
  expect(screen.getByText('tents')).toBeOnTheScreen();
});

test("pulling down bypasses the server's cache", async () => {
  let rows = [TENTS];
  await renderQueries({
    byQuery({ refresh }) {
      rows = refresh ? [STOVES] : rows;
      return createListPage(rows);
    },
  });

  await pullToRefresh();

  expect(await screen.findByText('stoves')).toBeOnTheScreen();
});

test('a quota error keeps the cached rows, with a note', async () => {
  const { runtime } = await renderQueries();
  setPerformanceHandlers(runtime, {
    byQuery: () => createErrorResponse(429, 'quota_exceeded'),
  });

  await pullToRefresh();

  expect(await screen.findByRole('status')).toHaveTextContent(
    /Cached at.*usage limit/,
  );
  expect(screen.getByText('tents')).toBeOnTheScreen();
});

test('Discover has no query list', async () => {
  const { runtime } = await renderQueries();

  await pressButton('Search type: Web');
  await pressControl('radio', /Discover/);

  expect(
    await screen.findByText('Not available for Discover'),
  ).toBeOnTheScreen();
  expect(getListRequests(runtime)).toHaveLength(1);
});
