import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { PropertyPickerScreen } from '../../../src/screens/PropertyPicker/PropertyPickerScreen';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createDailyReport, startPickerRuntime } from './pickerSupport';

const ROUTE = 'POST /performance';
const MINUTE_MS = 60_000;

async function renderWithFailingRow() {
  const runtime = await startPickerRuntime();
  const { server } = runtime.dependencies;
  server.setHandler(ROUTE, ({ body }) =>
    body.siteUrl === 'sc-domain:cedar.test'
      ? createErrorResponse(502, 'google_unavailable')
      : createDailyReport(body.siteUrl),
  );
  await renderScreen(runtime, PropertyPickerScreen);
  return server;
}

/** Renders 40 properties. A request stays pending until `resolveRequests` is called. */
async function renderWithPendingRequests() {
  const runtime = await startPickerRuntime(
    Array.from({ length: 40 }, (_, index) => ({
      siteUrl: `sc-domain:site${10 + index}.test`,
      permissionLevel: 'owner',
    })),
  );
  const { server } = runtime.dependencies;
  const resolvers: (() => void)[] = [];
  server.setHandler(
    ROUTE,
    ({ body }) =>
      new Promise(resolve =>
        resolvers.push(() => resolve(createDailyReport(body.siteUrl))),
      ),
  );
  await renderScreen(runtime, PropertyPickerScreen);
  await waitFor(() => expect(resolvers).not.toHaveLength(0));

  async function resolveRequests() {
    server.setHandler(ROUTE, ({ body }) => createDailyReport(body.siteUrl));
    await act(async () => resolvers.forEach(resolve => resolve()));
  }
  return { server, resolveRequests };
}

test('one failure affects only its own row', async () => {
  await renderWithFailingRow();

  expect(
    await screen.findByRole('button', { name: /^cedar.*Couldn’t load/ }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('336')).toBeOnTheScreen();
});

test('Retry loads a failed row', async () => {
  const server = await renderWithFailingRow();
  await screen.findByText(/Couldn’t load/);
  server.setHandler(ROUTE, ({ body }) => createDailyReport(body.siteUrl));

  await pressButton('Retry cedar.test');

  expect(await screen.findByText('280')).toBeOnTheScreen();
});

test('sends 4 requests at a time, and no more after it closes', async () => {
  const { server, resolveRequests } = await renderWithPendingRequests();

  await screen.unmountAsync();
  await resolveRequests();

  expect(server.getRequests(ROUTE)).toHaveLength(4);
});

test('a row that becomes visible is requested next', async () => {
  const { server, resolveRequests } = await renderWithPendingRequests();

  await fireEventAsync.changeText(
    screen.getByLabelText('Search properties'),
    'site49',
  );
  await resolveRequests();

  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(40));
  expect(server.getRequests(ROUTE)[4]?.body.siteUrl).toBe(
    'sc-domain:site49.test',
  );
});

test.each([
  [14, 3],
  [15, 6],
])(
  'reopening after %i minutes makes %i requests in total',
  async (minuteCount, expectedCount) => {
    const runtime = await startPickerRuntime();
    const { clock, server } = runtime.dependencies;
    await renderScreen(runtime, PropertyPickerScreen);
    await screen.findByText('336');
    await screen.unmountAsync();

    clock.advance(minuteCount * MINUTE_MS);
    await renderScreen(runtime, PropertyPickerScreen);

    expect(server.getRequests(ROUTE)).toHaveLength(expectedCount);
  },
);

test('pull to refresh requests each fresh history once more', async () => {
  const runtime = await startPickerRuntime();
  await renderScreen(runtime, PropertyPickerScreen);
  await screen.findByText('336');

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() =>
    expect(runtime.dependencies.server.getRequests(ROUTE)).toHaveLength(6),
  );
});

test('shows stored figures and their age while offline', async () => {
  const runtime = await startPickerRuntime();
  await renderScreen(runtime, PropertyPickerScreen);
  await screen.findByText('336');
  await screen.unmountAsync();

  runtime.dependencies.clock.advance(120 * MINUTE_MS);
  runtime.dependencies.network.setOnline(false);
  await renderScreen(runtime, PropertyPickerScreen);

  expect(screen.getByText('336')).toBeOnTheScreen();
  expect(screen.getByText(/^Cached at/)).toBeOnTheScreen();
});

test('a row whose figures end before the printed period names their last day', async () => {
  const runtime = await startPickerRuntime();
  runtime.dependencies.server.setHandler(ROUTE, ({ body }) =>
    createDailyReport(
      body.siteUrl,
      body.siteUrl === 'sc-domain:cedar.test' ? '2027-01-02' : '2027-01-06',
    ),
  );

  await renderScreen(runtime, PropertyPickerScreen);

  expect(
    await screen.findByRole('button', { name: /^cedar.*Data through Jan 2/ }),
  ).toBeOnTheScreen();
});

test('a creator profile is listed without a request for its report', async () => {
  const runtime = await startPickerRuntime([
    {
      siteUrl: 'sc-creator-profile:instagram.com/ana',
      permissionLevel: 'owner',
    },
  ]);

  await renderScreen(runtime, PropertyPickerScreen);

  expect(screen.getByText('instagram.com/ana')).toBeOnTheScreen();
  expect(runtime.dependencies.server.getRequests(ROUTE)).toEqual([]);
});
