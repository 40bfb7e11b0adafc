import { act, screen } from '@testing-library/react-native';
import {
  inspectUrl,
  reserveInspections,
} from '../../../src/repositories/inspectionRepository';
import { InspectionScreen } from '../../../src/screens/Index/InspectionScreen';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { TEST_PROPERTY } from '../../support/testRuntime';
import { createInspection, PAGE_URL } from '../../support/testSitemaps';
import { startIndexRuntime } from './indexRuntime';

const url = PAGE_URL;
const INDEXED_TITLE = 'This page is indexed';

test('a stored result opens without a call, however its URL is spelled', async () => {
  const { runtime, server } = await startIndexRuntime();
  await runtime.store.dispatch(inspectUrl(TEST_PROPERTY, url));

  await renderScreen(runtime, InspectionScreen, {
    url: 'https://EXAMPLE.com/guide#steps',
  });

  expect(await screen.findByText(INDEXED_TITLE)).toBeVisible();
  expect(server.getRequests('POST /inspect')).toHaveLength(1);
});

test.each([
  [undefined, 2],
  [Infinity, 1],
])(
  'a two-day-old result opened with maxAgeMs %s gives %i calls in all',
  async (maxAgeMs, expected) => {
    const { runtime, server } = await startIndexRuntime();
    server.setHandler('POST /inspect', () =>
      createInspection({ checkedAt: '2027-01-07T17:00:00Z' }),
    );
    await runtime.store.dispatch(inspectUrl(TEST_PROPERTY, url));

    await renderScreen(runtime, InspectionScreen, { url, maxAgeMs });

    await screen.findByText('Checked 2 days ago');
    expect(server.getRequests('POST /inspect')).toHaveLength(expected);
  },
);

test('a result is shared as text', async () => {
  const { runtime, sharing } = await startIndexRuntime();
  await renderScreen(runtime, InspectionScreen, { url });

  await pressButton('Share result');

  expect(sharing.messages[0]?.text).toContain(
    'This page is indexed\nhttps://example.com/guide\nCoverage: Submitted and indexed',
  );
});

test('a failed first inspection names its URL', async () => {
  const { runtime, server } = await startIndexRuntime();
  server.setHandler('POST /inspect', () =>
    createErrorResponse(502, 'google_unavailable'),
  );

  await renderScreen(runtime, InspectionScreen, { url });

  await screen.findByText('Could not check');
  expect(screen.getByText('example.com/guide')).toBeVisible();
});

test('a failed second inspection keeps the first result on screen', async () => {
  const { runtime, server } = await startIndexRuntime();
  await renderScreen(runtime, InspectionScreen, { url });
  await screen.findByText(INDEXED_TITLE);
  server.setHandler('POST /inspect', () =>
    createErrorResponse(502, 'google_unavailable'),
  );

  await pressButton('Inspect again');

  expect(await screen.findByText('Could not check')).toBeVisible();
  expect(screen.getByText(INDEXED_TITLE)).toBeVisible();
});

test('the 11th free inspection opens the paywall and makes no call', async () => {
  const { runtime, server } = await startIndexRuntime();
  runtime.store.dispatch(reserveInspections(10));

  const { openedRoutes } = await renderScreen(runtime, InspectionScreen, {
    url,
  });

  expect(openedRoutes).toEqual([{ name: 'Paywall' }]);
  expect(server.getRequests('POST /inspect')).toEqual([]);
});

test('a purchase runs the inspection that opened the paywall', async () => {
  const { runtime, billing } = await startIndexRuntime();
  runtime.store.dispatch(reserveInspections(10));
  await renderScreen(runtime, InspectionScreen, { url });

  await act(async () => billing.setPlan('yearly'));

  expect(await screen.findByText(INDEXED_TITLE)).toBeVisible();
});

test('the 10th free inspection opens no paywall', async () => {
  const { runtime } = await startIndexRuntime();
  runtime.store.dispatch(reserveInspections(9));

  const { openedRoutes } = await renderScreen(runtime, InspectionScreen, {
    url,
  });

  expect(await screen.findByText(INDEXED_TITLE)).toBeVisible();
  expect(openedRoutes).toEqual([]);
});

test('an inspection opened offline runs when the network returns', async () => {
  const { runtime, network } = await startIndexRuntime();
  network.setOnline(false);
  await renderScreen(runtime, InspectionScreen, { url });
  expect(screen.getByText('Needs a connection')).toBeVisible();

  await act(async () => network.setOnline(true));

  expect(await screen.findByText(INDEXED_TITLE)).toBeVisible();
});

test('the figures are those of the page over the latest 28 final days', async () => {
  const { runtime, server } = await startIndexRuntime();

  await renderScreen(runtime, InspectionScreen, { url });

  expect(await screen.findByText('5.0%')).toBeVisible();
  expect(server.getRequests('POST /performance').at(-1)?.body).toMatchObject({
    range: { startDate: '2026-12-10', endDate: '2027-01-06' },
    filters: [{ dimension: 'page', operator: 'equals', expression: url }],
  });
});

test('"Request indexing" opens this inspection in Search Console', async () => {
  const searchConsoleUrl =
    'https://search.google.com/search-console/inspect?id=1';
  const { runtime, server, browser } = await startIndexRuntime();
  server.setHandler('POST /inspect', () =>
    createInspection({ verdict: 'NEUTRAL', searchConsoleUrl }),
  );
  await renderScreen(runtime, InspectionScreen, { url });

  await pressButton('Request indexing in Search Console');

  expect(browser.openUrl).toHaveBeenCalledWith(searchConsoleUrl);
});

test('"Test page speed" opens the Tools tab with the URL', async () => {
  const { runtime } = await startIndexRuntime();
  const { openedRoutes } = await renderScreen(runtime, InspectionScreen, {
    url,
  });

  await pressButton('Test page speed');

  expect(openedRoutes).toMatchObject([
    { name: 'ToolsTab', params: { screen: 'Tools', params: { url } } },
  ]);
});
