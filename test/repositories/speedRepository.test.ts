import { waitFor } from '@testing-library/react-native';
import type { AppRuntime } from '../../src/appRuntime';
import { removeAccount } from '../../src/repositories/accountRepository';
import { liveMessageReceived } from '../../src/repositories/liveRepository';
import { startSpeedRun } from '../../src/repositories/speedRepository';
import { appOpened, connectionRestored } from '../../src/store/deviceSlice';
import {
  selectSpeedRuns,
  speedRunDeleted,
  speedRunFinished,
} from '../../src/store/speedRunsSlice';
import { createErrorResponse } from '../fakes/fakeServer';
import {
  startRuntime,
  startSignedInRuntime,
  waitForStorage,
} from '../support/testRuntime';
import { DONE_RUN, RUNNING_RUN } from '../support/testSpeedRuns';

const RUN_ROUTE = 'GET /speed/run-1';

function getRuns({ store }: AppRuntime) {
  return selectSpeedRuns(store.getState());
}

/** The server answers with `reply` after the app has found the run running. */
async function startRunningRun(reply: unknown = DONE_RUN) {
  const runtime = await startSignedInRuntime();
  const { server } = runtime.dependencies;
  server.setHandler('POST /speed', () => RUNNING_RUN);
  server.setHandler(RUN_ROUTE, () => RUNNING_RUN);
  await runtime.runTask(startSpeedRun('account-1', RUNNING_RUN));
  await waitFor(() => expect(server.getRequests(RUN_ROUTE)).toHaveLength(1));
  server.setHandler(RUN_ROUTE, () => reply);
  return runtime;
}

test.each([
  [
    'its live message',
    liveMessageReceived({ type: 'speedRun', speedRunId: 'run-1' }),
  ],
  ['a new live connection', liveMessageReceived({ type: 'ready' })],
  ['the return of the network', connectionRestored()],
])('a result is fetched after %s', async (_trigger, action) => {
  const runtime = await startRunningRun();

  runtime.store.dispatch(action);

  await waitFor(() => expect(getRuns(runtime)).toEqual([DONE_RUN]));
});

test('a result is fetched after a restart of the app', async () => {
  const { dependencies } = await startRunningRun();

  const runtime = await startRuntime(dependencies);
  runtime.store.dispatch(appOpened());

  await waitFor(() => expect(getRuns(runtime)).toEqual([DONE_RUN]));
});

test('a run that the server no longer has fails', async () => {
  const runtime = await startRunningRun(createErrorResponse(404, 'not_found'));

  runtime.store.dispatch(connectionRestored());

  await waitFor(() =>
    expect(getRuns(runtime)).toEqual([{ ...RUNNING_RUN, status: 'failed' }]),
  );
});

test('starting a running run again keeps its one entry', async () => {
  const runtime = await startRunningRun(RUNNING_RUN);
  runtime.dependencies.clock.advance(5000);

  await runtime.runTask(startSpeedRun('account-1', RUNNING_RUN));

  expect(getRuns(runtime)).toEqual([RUNNING_RUN]);
});

test('a late result does not restore a deleted run', async () => {
  const runtime = await startRunningRun();
  runtime.store.dispatch(speedRunDeleted(RUNNING_RUN));

  runtime.store.dispatch(speedRunFinished(DONE_RUN));

  expect(getRuns(runtime)).toEqual([]);
});

test('removing the account deletes its stored runs', async () => {
  const runtime = await startRunningRun();

  await runtime.store.dispatch(removeAccount('account-1'));
  await waitForStorage(runtime);

  expect(getRuns(await startRuntime(runtime.dependencies))).toEqual([]);
});
