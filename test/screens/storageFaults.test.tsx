import { screen } from '@testing-library/react-native';
import { pinQueries } from '../../src/repositories/watchlistRepository';
import { DashboardScreen } from '../../src/screens/Dashboard/DashboardScreen';
import { QueriesScreen } from '../../src/screens/Queries/QueriesScreen';
import { historyFetched } from '../../src/store/historySlice';
import {
  selectWatchHistory,
  watchHistoriesUpdated,
} from '../../src/store/watchHistorySlice';
import { selectWatchItems } from '../../src/store/watchlistSlice';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderScreen } from '../support/render';
import { createRows, createTestHistory } from '../support/testHistory';
import {
  startRuntime,
  TEST_PROPERTY,
  type TestRuntime,
  waitForStorage,
} from '../support/testRuntime';
import { findCard } from './Dashboard/renderDashboard';
import { startQueriesRuntime } from './Queries/queriesRuntime';

const REF = { ...TEST_PROPERTY, searchType: 'web' } as const;

/** Watches "tents". Its history and the property's were fetched long ago. */
async function startWithStoredData() {
  const runtime = await startQueriesRuntime();
  const { store, dependencies } = runtime;
  const stored = { history: createTestHistory(), fetchedAt: 0 };
  store.dispatch(pinQueries(TEST_PROPERTY, ['tents']));
  store.dispatch(historyFetched({ ref: REF, ...stored }));
  store.dispatch(
    watchHistoriesUpdated({
      ref: REF,
      histories: [{ query: 'tents', ...stored }],
    }),
  );
  dependencies.server.setHandler('POST /performance/query-histories', () => ({
    histories: [
      {
        query: 'stoves',
        rows: createRows('2027-01-05', '2027-01-06', { position: 17 }),
      },
    ],
  }));
  await waitForStorage(runtime);
  return runtime;
}

async function addStovesKeyword(runtime: TestRuntime) {
  await renderScreen(runtime, QueriesScreen);
  await pressControl('radio', 'Watchlist');
  await pressButton('Add keywords');
  await typeText('Keywords', 'stoves');
  await pressButton('Add to watchlist');
  await screen.findByText('17.0');
  await waitForStorage(runtime);
}

describe.each([
  ['half-written', (text: string) => text.slice(0, text.length / 2)],
  ['newer', (text: string) => text.replace('"version":1', '"version":2')],
])('a %s record', (_description, damageText) => {
  async function restartWithDamagedRecord(sliceName: string) {
    const { dependencies } = await startWithStoredData();
    const { items } = dependencies.userStorage;
    const key = [...items.keys()].find(name =>
      name.startsWith(`chunk/0/${sliceName}/`),
    )!;
    const damagedText = damageText(items.get(key)!);
    items.set(key, damagedText);
    const runtime = await startRuntime(dependencies);
    return { runtime, damagedText, getStoredText: () => items.get(key) };
  }

  test.each(['watchlist', 'watchHistory'])(
    'of %s is not overwritten by a new keyword',
    async sliceName => {
      const { runtime, damagedText, getStoredText } =
        await restartWithDamagedRecord(sliceName);

      await addStovesKeyword(runtime);

      expect(getStoredText()).toBe(damagedText);
    },
  );

  test('of watchlist keeps the histories of its queries', async () => {
    const { runtime } = await restartWithDamagedRecord('watchlist');

    await addStovesKeyword(runtime);

    const state = runtime.store.getState();
    expect(selectWatchHistory(state, REF, 'tents')).toBeDefined();
  });

  test('of history is not overwritten by the Dashboard', async () => {
    const { runtime, damagedText, getStoredText } =
      await restartWithDamagedRecord('history');

    await renderScreen(runtime, DashboardScreen);
    await findCard(/^Clicks/);
    await waitForStorage(runtime);

    expect(getStoredText()).toBe(damagedText);
  });
});

test('a keyword added on a full disk is saved once there is space', async () => {
  const runtime = await startWithStoredData();
  runtime.dependencies.userStorage.isFull = true;
  await addStovesKeyword(runtime);

  runtime.dependencies.userStorage.isFull = false;
  await waitForStorage(runtime);

  const { store } = await startRuntime(runtime.dependencies);
  expect(selectWatchItems(store.getState(), TEST_PROPERTY)).toMatchObject([
    { query: 'stoves' },
    { query: 'tents' },
  ]);
});
