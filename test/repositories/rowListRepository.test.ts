import {
  fetchAllPages,
  refreshRowList,
} from '../../src/repositories/rowListRepository';
import {
  createListPage,
  createListRow,
  createRequest,
  getListRequests,
  startQueriesRuntime,
} from '../screens/Queries/queriesRuntime';

test('a whole list is read in pages of 25,000 rows', async () => {
  const runtime = await startQueriesRuntime({
    byQuery: ({ offset }) => createListPage([], { hasMore: offset === 0 }),
  });

  await runtime.store.dispatch(fetchAllPages(createRequest()));

  expect(getListRequests(runtime)).toMatchObject([
    { offset: 0, rowLimit: 25_000 },
    { offset: 25_000, rowLimit: 25_000 },
  ]);
});

test.each([
  [1_900_000, true],
  [2_000_000, false],
])(
  'a list with %d characters of queries is cached: %p',
  async (length, expected) => {
    const runtime = await startQueriesRuntime({
      byQuery: () =>
        createListPage([createListRow({ query: 'a'.repeat(length) })]),
    });

    await runtime.store.dispatch(refreshRowList(createRequest()));

    const size = await runtime.runTask((_dispatch, _getState, context) =>
      context.responseCache.getSize(),
    );
    expect(size > length).toBe(expected);
  },
);
