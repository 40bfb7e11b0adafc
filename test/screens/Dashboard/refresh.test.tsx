import { act, screen } from '@testing-library/react-native';
import { appOpened } from '../../../src/store/deviceSlice';
import { pullToRefresh } from '../../support/interactions';
import { getHistoryRequests } from '../../support/testPerformance';
import type { TestRuntime } from '../../support/testRuntime';
import { renderDashboard } from './renderDashboard';

async function renderLoadedDashboard() {
  const { runtime } = await renderDashboard();
  await screen.findByText('winter hiking layers');
  return runtime;
}

function getQueryRefreshFlags({ dependencies }: TestRuntime) {
  return dependencies.server
    .getRequests('POST /performance')
    .filter(({ body }) => body.dimensions[0] === 'query')
    .map(({ body }) => body.refresh);
}

test('pull to refresh fetches a history that is still fresh', async () => {
  const runtime = await renderLoadedDashboard();

  await pullToRefresh();

  expect(getHistoryRequests(runtime)).toHaveLength(2);
});

test("pull to refresh bypasses the server's cache of top queries", async () => {
  const runtime = await renderLoadedDashboard();

  await pullToRefresh();

  expect(getQueryRefreshFlags(runtime)).toEqual([false, true]);
});

test("returning to the app uses the server's cache of top queries", async () => {
  const runtime = await renderLoadedDashboard();

  await act(async () => runtime.store.dispatch(appOpened()));

  expect(getQueryRefreshFlags(runtime)).toEqual([false, false]);
});
