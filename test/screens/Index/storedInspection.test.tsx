import { act, screen } from '@testing-library/react-native';
import { reserveInspections } from '../../../src/repositories/inspectionRepository';
import { InspectionScreen } from '../../../src/screens/Index/InspectionScreen';
import { selectInspectionAllowance } from '../../../src/store/selectors';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createInspection, PAGE_URL } from '../../support/testSitemaps';
import { startIndexRuntime } from './indexRuntime';

const url = PAGE_URL;
const STORED_FACT = 'Crawled as: Desktop';
const NEW_FACT = 'Crawled as: Mobile';

/** The server holds the result of a sitemap check for `url`. */
async function startCheckedRuntime() {
  const context = await startIndexRuntime();
  context.server.setHandler('POST /inspect/stored', () => ({
    inspection: createInspection({ crawledAs: 'DESKTOP' }),
  }));
  return context;
}

test('a page that a check has inspected opens without another inspection', async () => {
  const { runtime, server } = await startCheckedRuntime();

  await renderScreen(runtime, InspectionScreen, { url });

  expect(await screen.findByLabelText(STORED_FACT)).toBeVisible();
  expect(server.getRequests('POST /inspect')).toEqual([]);
  expect(selectInspectionAllowance(runtime.store.getState())).toBe(10);
});

test('a checked page opens no paywall once the free inspections are spent', async () => {
  const { runtime } = await startCheckedRuntime();
  runtime.store.dispatch(reserveInspections(10));

  const { openedRoutes } = await renderScreen(runtime, InspectionScreen, {
    url,
  });

  expect(await screen.findByLabelText(STORED_FACT)).toBeVisible();
  expect(openedRoutes).toEqual([]);
});

test('a checked page opened offline gets its stored result when the network returns', async () => {
  const { runtime, server, network } = await startCheckedRuntime();
  network.setOnline(false);
  await renderScreen(runtime, InspectionScreen, { url });

  await act(async () => network.setOnline(true));

  expect(await screen.findByLabelText(STORED_FACT)).toBeVisible();
  expect(server.getRequests('POST /inspect')).toEqual([]);
});

test('"Inspect again" replaces the stored result', async () => {
  const { runtime } = await startCheckedRuntime();
  await renderScreen(runtime, InspectionScreen, { url });

  await pressButton('Inspect again');

  expect(await screen.findByLabelText(NEW_FACT)).toBeVisible();
});

test('a checked page opened with maxAgeMs 0 is inspected again', async () => {
  const { runtime } = await startCheckedRuntime();

  await renderScreen(runtime, InspectionScreen, { url, maxAgeMs: 0 });

  expect(await screen.findByLabelText(NEW_FACT)).toBeVisible();
});

test.each([
  ['has no database', 503, 'database_unavailable'],
  ['lacks the route for stored results', 404, 'not_found'],
] as const)(
  'a page is inspected when the server %s',
  async (_, status, code) => {
    const { runtime, server } = await startIndexRuntime();
    server.setHandler('POST /inspect/stored', () =>
      createErrorResponse(status, code),
    );

    await renderScreen(runtime, InspectionScreen, { url });

    expect(await screen.findByLabelText(NEW_FACT)).toBeVisible();
    expect(selectInspectionAllowance(runtime.store.getState())).toBe(9);
  },
);
