import { baseApi } from '../../src/api/baseApi';
import { createCacheKey } from '../../src/repositories/cacheRepository';
import { startSignedInRuntime, waitForStorage } from '../support/testRuntime';

const ARGS = { accountId: 'account-1' };

const { endpoints } = baseApi.injectEndpoints({
  endpoints: build => ({
    getResponse: build.query<unknown, typeof ARGS>({
      query: args => ({ ...args, path: '/response' }),
    }),
  }),
});

async function readCachedCopy(response: unknown) {
  const runtime = await startSignedInRuntime();
  runtime.dependencies.server.setHandler('GET /response', () => response);
  await runtime.store.dispatch(endpoints.getResponse.initiate(ARGS));
  await waitForStorage(runtime);
  const entry = await runtime.runTask((_dispatch, _getState, context) =>
    context.responseCache.readEntry(createCacheKey('getResponse', ARGS)),
  );
  return entry?.data;
}

test('a response above 2 MB is not cached', async () => {
  expect(await readCachedCopy({ text: 'a'.repeat(2_000_000) })).toBeUndefined();
});

test('a paged response above 2 MB keeps the first pages that fit', async () => {
  const pages = ['first', 'second', 'a'.repeat(2_000_000), 'fourth'];

  expect(await readCachedCopy({ pages })).toEqual({
    pages: ['first', 'second'],
  });
});
