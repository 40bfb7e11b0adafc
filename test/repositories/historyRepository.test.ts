import { refreshHistory } from '../../src/repositories/historyRepository';
import { selectStoredHistory } from '../../src/store/historySlice';
import { createErrorResponse } from '../fakes/fakeServer';
import {
  getHistoryRequests,
  setPerformanceHandlers,
} from '../support/testPerformance';
import {
  startRuntime,
  startSignedInRuntime,
  TEST_PROPERTY,
} from '../support/testRuntime';

const WEB_HISTORY = { ...TEST_PROPERTY, searchType: 'web' } as const;
const MINUTE_MS = 60_000;

async function startWithHistory() {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime);
  await runtime.runTask(refreshHistory(WEB_HISTORY));
  return runtime;
}

test('concurrent refreshes share one request for 16 months', async () => {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime);

  await Promise.all([
    runtime.runTask(refreshHistory(WEB_HISTORY)),
    runtime.runTask(refreshHistory(WEB_HISTORY)),
  ]);

  expect(getHistoryRequests(runtime)).toEqual([
    {
      siteUrl: 'sc-domain:example.com',
      searchType: 'web',
      dimensions: ['date'],
      range: { startDate: '2025-09-02', endDate: '2027-01-09' },
    },
  ]);
});

test('sends no request within 15 minutes, even after a restart', async () => {
  const { dependencies } = await startWithHistory();
  dependencies.clock.advance(14 * MINUTE_MS);
  const runtime = await startRuntime(dependencies);

  await runtime.runTask(refreshHistory(WEB_HISTORY));

  expect(getHistoryRequests(runtime)).toHaveLength(1);
});

test('asks only for recent days after 15 minutes', async () => {
  const runtime = await startWithHistory();
  runtime.dependencies.clock.advance(15 * MINUTE_MS);

  await runtime.runTask(refreshHistory(WEB_HISTORY));

  expect(getHistoryRequests(runtime)[1]?.range.startDate).toBe('2026-12-27');
});

test('a forced refresh sends a request at once', async () => {
  const runtime = await startWithHistory();

  await runtime.runTask(refreshHistory(WEB_HISTORY, { isForced: true }));

  expect(getHistoryRequests(runtime)).toHaveLength(2);
});

test('each search type has its own history', async () => {
  const { store } = await startWithHistory();

  expect(
    selectStoredHistory(store.getState(), {
      ...WEB_HISTORY,
      searchType: 'image',
    }),
  ).toBeUndefined();
});

test('a failed refresh returns its failure and keeps the stored days', async () => {
  const runtime = await startWithHistory();
  setPerformanceHandlers(runtime, {
    byDate: () => createErrorResponse(429, 'quota_exceeded'),
  });

  const failure = await runtime.runTask(
    refreshHistory(WEB_HISTORY, { isForced: true }),
  );

  expect(failure?.code).toBe('quota_exceeded');
  expect(
    selectStoredHistory(runtime.store.getState(), WEB_HISTORY)?.history.clicks,
  ).toHaveLength(487);
});
