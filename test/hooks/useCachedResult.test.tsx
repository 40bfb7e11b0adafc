import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useCachedResult } from '../../src/hooks/useCachedResult';
import { createErrorResponse } from '../fakes/fakeServer';
import { createDeferred } from '../support/deferred';
import { sampleRepository, zSample } from '../support/sampleRepository';
import {
  startRuntime,
  startSignedInRuntime,
  type TestRuntime,
  waitForStorage,
} from '../support/testRuntime';

function renderSample({ store }: TestRuntime) {
  return renderHook(
    id =>
      useCachedResult(
        sampleRepository.useGetSampleQuery({ accountId: 'account-1', id }),
        zSample,
      ),
    {
      initialProps: 'a',
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    },
  );
}

async function restartWithCachedSample() {
  const runtime = await startSignedInRuntime();
  runtime.dependencies.server.setHandler('GET /sample', () => ({
    text: 'cached',
  }));
  await runtime.store.dispatch(
    sampleRepository.endpoints.getSample.initiate({
      id: 'a',
      accountId: 'account-1',
    }),
  );
  await waitForStorage(runtime);
  return startRuntime(runtime.dependencies);
}

it('gives cached data before the request returns', async () => {
  const runtime = await restartWithCachedSample();
  const response = createDeferred();
  runtime.dependencies.server.setHandler('GET /sample', () => response.promise);

  const { result } = renderSample(runtime);

  await waitFor(() => expect(result.current.data).toEqual({ text: 'cached' }));
  response.resolve({ text: 'fresh' });
  await waitFor(() => expect(result.current.data).toEqual({ text: 'fresh' }));
});

it('keeps cached data beside a failure', async () => {
  const runtime = await restartWithCachedSample();
  runtime.dependencies.server.setHandler('GET /sample', () =>
    createErrorResponse(429, 'quota_exceeded'),
  );

  const { result } = renderSample(runtime);

  await waitFor(() =>
    expect(result.current).toMatchObject({
      data: { text: 'cached' },
      failure: { code: 'quota_exceeded' },
    }),
  );
});

it('never gives the data of previous arguments', async () => {
  const runtime = await restartWithCachedSample();
  runtime.dependencies.network.setOnline(false);
  const { result, rerender } = renderSample(runtime);
  await waitFor(() => expect(result.current.data).toBeDefined());

  rerender('b');

  expect(result.current.data).toBeUndefined();
  await waitFor(() =>
    expect(result.current).toMatchObject({
      data: undefined,
      failure: { code: 'offline' },
    }),
  );
});

it('fetches again when the network returns', async () => {
  const runtime = await restartWithCachedSample();
  const { network, server } = runtime.dependencies;
  network.setOnline(false);
  server.setHandler('GET /sample', () => ({ text: 'fresh' }));
  const { result } = renderSample(runtime);
  await waitFor(() => expect(result.current.failure?.code).toBe('offline'));

  act(() => network.setOnline(true));

  await waitFor(() =>
    expect(result.current).toMatchObject({
      data: { text: 'fresh' },
      failure: undefined,
    }),
  );
});
