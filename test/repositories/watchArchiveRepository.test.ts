import { waitFor } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { pinQueries } from '../../src/repositories/watchlistRepository';
import { appOpened } from '../../src/store/deviceSlice';
import {
  selectWatchHistory,
  watchHistoriesUpdated,
} from '../../src/store/watchHistorySlice';
import type { SearchType } from '../../src/types';
import { createErrorResponse } from '../fakes/fakeServer';
import { createRows, createTestHistory } from '../support/testHistory';
import { setPerformanceHandlers } from '../support/testPerformance';
import {
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
} from '../support/testRuntime';

const ROUTE = 'POST /performance/query-histories';
const INACTIVE_PROPERTY = {
  ...TEST_PROPERTY,
  siteUrl: 'sc-domain:client.test',
};
const HISTORIES = {
  histories: [{ query: 'tents', rows: createRows('2027-01-05', '2027-01-06') }],
};

/** A free user who watches "tents" on a property that is not active. */
async function startWatching() {
  const runtime = await startSignedInRuntime({
    properties: [TEST_PROPERTY, INACTIVE_PROPERTY].map(({ siteUrl }) => ({
      siteUrl,
      permissionLevel: 'owner',
    })),
  });
  setPerformanceHandlers(runtime);
  runtime.dependencies.server.setHandler(ROUTE, () => HISTORIES);
  runtime.store.dispatch(pinQueries(INACTIVE_PROPERTY, ['tents']));
  return { ...runtime, ...runtime.dependencies };
}

function storeHistory(
  { store, dependencies }: TestRuntime,
  searchType: SearchType,
  ageMs: number,
) {
  const fetchedAt = dependencies.clock.getTime() - ageMs;
  store.dispatch(
    watchHistoriesUpdated({
      ref: { ...INACTIVE_PROPERTY, searchType },
      histories: [{ query: 'tents', history: createTestHistory(), fetchedAt }],
    }),
  );
}

function getStoredClicks({ store }: TestRuntime) {
  const ref = { ...INACTIVE_PROPERTY, searchType: 'web' } as const;
  return selectWatchHistory(store.getState(), ref, 'tents')?.history.clicks;
}

test('the background task stores a history that was never shown', async () => {
  const runtime = await startWatching();

  await runtime.backgroundTask.runHandler();

  expect(getStoredClicks(runtime)).toEqual([10, 10]);
});

test('opening the app stores a history that was never shown', async () => {
  const runtime = await startWatching();

  runtime.store.dispatch(appOpened());

  await waitFor(() => expect(getStoredClicks(runtime)).toEqual([10, 10]));
});

test.each([
  [millisecondsInWeek - 1, 0],
  [millisecondsInWeek, 1],
])('a history aged %d ms costs %d requests', async (ageMs, expected) => {
  const runtime = await startWatching();
  storeHistory(runtime, 'web', ageMs);

  await runtime.backgroundTask.runHandler();

  expect(runtime.server.getRequests(ROUTE)).toHaveLength(expected);
});

test('a search type other than Web is updated once it has a history', async () => {
  const runtime = await startWatching();
  storeHistory(runtime, 'image', millisecondsInWeek);

  await runtime.backgroundTask.runHandler();

  expect(
    runtime.server.getRequests(ROUTE).map(({ body }) => body.searchType),
  ).toEqual(['web', 'image']);
});

test("one property's failure does not stop the next", async () => {
  const runtime = await startWatching();
  runtime.store.dispatch(pinQueries(TEST_PROPERTY, ['tents']));
  runtime.server.setHandler(ROUTE, ({ body }) =>
    body.siteUrl === TEST_PROPERTY.siteUrl
      ? createErrorResponse(403, 'permission_denied')
      : HISTORIES,
  );

  await runtime.backgroundTask.runHandler();

  expect(getStoredClicks(runtime)).toEqual([10, 10]);
});
