import { screen, waitFor } from '@testing-library/react-native';
import { pinQueries } from '../../../src/repositories/watchlistRepository';
import { QueriesScreen } from '../../../src/screens/Queries/QueriesScreen';
import { DEFAULT_PERIOD_CHOICE } from '../../../src/services/dates/periodChoice';
import { periodChosen } from '../../../src/store/reportOptionsSlice';
import {
  selectWatchHistory,
  watchHistoriesUpdated,
} from '../../../src/store/watchHistorySlice';
import { createErrorResponse } from '../../fakes/fakeServer';
import {
  pressButton,
  pressControl,
  typeText,
} from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createRows, createTestHistory } from '../../support/testHistory';
import {
  startRuntime,
  TEST_PROPERTY,
  type TestRuntime,
  waitForStorage,
} from '../../support/testRuntime';
import {
  getListRequests,
  readExportedRows,
  startQueriesRuntime,
} from './queriesRuntime';

const PATH = '/performance/query-histories';
const REF = { ...TEST_PROPERTY, searchType: 'web' } as const;
const TENT_ROWS = [
  ...createRows('2026-11-12', '2026-12-09', { position: 9 }),
  ...createRows('2026-12-10', '2027-01-06', { position: 4 }),
];

async function startWatching(queries: string[]) {
  const runtime = await startQueriesRuntime();
  runtime.store.dispatch(pinQueries(TEST_PROPERTY, queries));
  runtime.dependencies.server.setHandler(`POST ${PATH}`, ({ body }) => ({
    histories: body.queries.map((query: string) => ({
      query,
      rows: TENT_ROWS.filter(
        row => query === 'tents' && row.date >= body.range.startDate,
      ),
    })),
  }));
  return runtime;
}

async function renderWatchlist(runtime: TestRuntime) {
  await renderScreen(runtime, QueriesScreen);
  await pressControl('radio', 'Watchlist');
  return runtime;
}

async function addKeywords(text: string) {
  await pressButton('Add keywords');
  await typeText('Keywords', text);
  await pressButton('Add to watchlist');
}

test('a watched query shows its position and change', async () => {
  await renderWatchlist(await startWatching(['tents']));

  expect(await screen.findByText('4.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('up 5.0 places')).toBeOnTheScreen();
});

test('pasted keywords are fetched in one request', async () => {
  const runtime = await renderWatchlist(await startWatching([]));

  await addKeywords('Tents\n\n  Camp   STOVES \ntents');

  expect(
    await screen.findByText('Not ranking in this period'),
  ).toBeOnTheScreen();
  expect(getListRequests(runtime, PATH)).toMatchObject([
    { queries: ['camp stoves', 'tents'] },
  ]);
});

test('adding a keyword fetches only that one', async () => {
  const runtime = await renderWatchlist(await startWatching(['tents']));
  await screen.findByText('4.0');

  await addKeywords('stoves');
  await screen.findByText('Not ranking in this period');

  expect(getListRequests(runtime, PATH).pop().queries).toEqual(['stoves']);
});

test('too many keywords are refused, and the text stays', async () => {
  await renderWatchlist(await startWatching(['tents']));
  const text = Array.from(
    { length: 500 },
    (_, index) => `keyword ${index}`,
  ).join('\n');

  await addKeywords(text);

  expect(screen.getByRole('alert')).toHaveTextContent(/room for 499 more/);
  expect(screen.getByLabelText('Keywords').props.value).toBe(text);
});

test('Undo restores an unpinned query with its history', async () => {
  await renderWatchlist(await startWatching(['tents']));
  await screen.findByText('4.0');
  await pressButton('Stop watching tents');
  await screen.findByText('Nothing watched yet');

  await pressButton('Undo');

  expect(await screen.findByText('4.0')).toBeOnTheScreen();
});

test('the watchlist is readable offline after a restart', async () => {
  const runtime = await renderWatchlist(await startWatching(['tents']));
  await screen.findByText('4.0');
  await screen.unmountAsync();
  await waitForStorage(runtime);
  runtime.dependencies.network.setOnline(false);

  await renderWatchlist(await startRuntime(runtime.dependencies));

  expect(await screen.findByText('4.0')).toBeOnTheScreen();
  expect(screen.getByText(/^Cached at/)).toBeOnTheScreen();
});

describe('with a history that ends on Dec 20', () => {
  async function startWithOldHistory() {
    const runtime = await startWatching(['tents']);
    const history = createTestHistory(
      createRows('2025-01-01', '2026-12-20'),
      '2026-12-20',
    );
    runtime.store.dispatch(
      watchHistoriesUpdated({
        ref: REF,
        histories: [{ query: 'tents', history, fetchedAt: 0 }],
      }),
    );
    return runtime;
  }

  test('an update keeps the days that Google has dropped', async () => {
    const { store } = await renderWatchlist(await startWithOldHistory());

    await waitFor(() =>
      expect(
        selectWatchHistory(store.getState(), REF, 'tents')?.history,
      ).toMatchObject({
        firstDate: '2025-01-01',
        latestFinalDate: '2027-01-06',
      }),
    );
  });

  async function renderFailedUpdate(base: 'last7Days' | 'last28Days') {
    const runtime = await startWithOldHistory();
    runtime.store.dispatch(periodChosen({ ...DEFAULT_PERIOD_CHOICE, base }));
    runtime.dependencies.server.setHandler(`POST ${PATH}`, () =>
      createErrorResponse(429, 'quota_exceeded'),
    );
    await renderWatchlist(runtime);
    await screen.findByText(/usage limit/);
    return runtime;
  }

  test('after a failed update, the card names the days that it covers', async () => {
    await renderFailedUpdate('last28Days');

    expect(screen.getByText('110 clicks, Dec 10 – Dec 20')).toBeOnTheScreen();
  });

  test('after a failed update, the export names the days that it covers', async () => {
    const runtime = await renderFailedUpdate('last28Days');

    await pressButton('Export as CSV');

    expect(readExportedRows(runtime)).toEqual([
      'tents,110,2200,5,5,,,,,2026-12-10,2026-12-20',
    ]);
  });

  test('a later period has no figures, rather than no ranking', async () => {
    await renderFailedUpdate('last7Days');

    expect(screen.getByText('No figures for these dates')).toBeOnTheScreen();
  });
});
