import { fetchAllPages } from '../../src/repositories/rowListRepository';
import {
  createListPage,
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
