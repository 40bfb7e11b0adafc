import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { ToolsScreen } from '../../../src/screens/Tools/ToolsScreen';
import { speedRunAdded } from '../../../src/store/speedRunsSlice';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressButton, typeText } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { startSignedInRuntime } from '../../support/testRuntime';
import { DONE_RUN, RUNNING_RUN } from '../../support/testSpeedRuns';

const SCORE_LABEL = 'Performance score 84 of 100';

async function renderTools(outcome: object, params?: object) {
  const runtime = await startSignedInRuntime();
  const { server } = runtime.dependencies;
  server.setHandler('POST /speed', () => RUNNING_RUN);
  server.setHandler('GET /speed/run-1', () => outcome);
  await renderScreen(runtime, ToolsScreen, params);
  return { store: runtime.store, ...runtime.dependencies };
}

async function runTest() {
  await typeText('URL to test', 'example.com/gear');
  await pressButton('Run');
}

test('Run sends the completed address and the chosen strategy', async () => {
  const { server } = await renderTools(DONE_RUN);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Desktop' }));

  await runTest();

  await screen.findByLabelText(SCORE_LABEL);
  expect(server.getRequests('POST /speed').map(({ body }) => body)).toEqual([
    { url: 'https://example.com/gear', strategy: 'desktop' },
  ]);
});

test('a URL from another screen is tested at once, and only once', async () => {
  const { server } = await renderTools(DONE_RUN, { url: DONE_RUN.url });

  await screen.findByLabelText(SCORE_LABEL);
  expect(screen.getByLabelText('URL to test')).toHaveDisplayValue(
    'example.com/gear',
  );
  expect(server.getRequests('POST /speed')).toHaveLength(1);
});

test('a page that Google could not load shows neither a score nor a connection error', async () => {
  await renderTools({
    ...RUNNING_RUN,
    status: 'failed',
    failureReason: 'page_unreachable',
  });

  await runTest();

  expect(
    await screen.findByText('Google could not load the page'),
  ).toBeVisible();
  expect(screen.queryByLabelText(/Performance score/)).toBeNull();
  expect(screen.queryByText('Needs a connection')).toBeNull();
});

test.each([
  [400, 'invalid_request', /only public addresses/],
  [429, 'rate_limited', /hourly limit of tests/],
] as const)(
  'a refusal with %i %s names its cause',
  async (status, code, text) => {
    const { server } = await renderTools(DONE_RUN);
    server.setHandler('POST /speed', () => createErrorResponse(status, code));

    await runTest();

    expect(await screen.findByText(text)).toBeVisible();
  },
);

test('a run outlasts an outage of the server', async () => {
  const { server } = await renderTools(DONE_RUN);
  server.setHandler('GET /speed/run-1', () =>
    createErrorResponse(503, 'database_unavailable'),
  );
  await runTest();
  await screen.findByText(/server is down/);
  server.setHandler('GET /speed/run-1', () => DONE_RUN);

  await pressButton('Retry');

  expect(await screen.findByLabelText(SCORE_LABEL)).toBeVisible();
});

test('offline, Run is disabled and the last result stays', async () => {
  const { store, network } = await renderTools(DONE_RUN);

  await act(async () => {
    store.dispatch(speedRunAdded(DONE_RUN));
    network.setOnline(false);
  });

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeVisible();
  expect(screen.getByLabelText(SCORE_LABEL)).toBeVisible();
});
