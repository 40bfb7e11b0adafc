import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { refreshHistory } from '../../../src/repositories/historyRepository';
import { DashboardScreen } from '../../../src/screens/Dashboard/DashboardScreen';
import { DimensionDetailScreen } from '../../../src/screens/Queries/DimensionDetailScreen';
import { QueriesScreen } from '../../../src/screens/Queries/QueriesScreen';
import { ShareReportScreen } from '../../../src/screens/Sharing/ShareReportScreen';
import { DEFAULT_PERIOD_CHOICE } from '../../../src/services/dates/periodChoice';
import { periodChosen } from '../../../src/store/reportOptionsSlice';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createRows } from '../../support/testHistory';
import {
  createReport,
  setPerformanceHandlers,
} from '../../support/testPerformance';
import {
  startRuntime,
  TEST_PROPERTY,
  waitForStorage,
} from '../../support/testRuntime';
import {
  createFilter,
  createListPage,
  createListRow,
  startQueriesRuntime,
} from './queriesRuntime';

const ROW = createListRow({ query: 'tents', country: 'deu', device: 'MOBILE' });
const PAGE_DETAIL = { filters: [createFilter('page', 'https://example.com/')] };

/** Shows `Screen` for Dec 10 to Jan 6, stores Jan 7 as final, and restarts offline. */
async function restartAfterPresetMoved(Screen: ComponentType, params?: object) {
  const runtime = await startQueriesRuntime({
    byQuery: () => createListPage([ROW]),
  });
  await renderScreen(runtime, Screen, params);
  await screen.findByText('tents');
  await screen.unmountAsync();
  setPerformanceHandlers(runtime, {
    byDate: () =>
      createReport(createRows('2027-01-01', '2027-01-08'), '2027-01-07'),
  });
  await runtime.runTask(
    refreshHistory({ ...TEST_PROPERTY, searchType: 'web' }, { isForced: true }),
  );
  await waitForStorage(runtime);
  runtime.dependencies.network.setOnline(false);
  return startRuntime(runtime.dependencies);
}

test('a list stays readable and names its earlier dates', async () => {
  const runtime = await restartAfterPresetMoved(QueriesScreen);

  await renderScreen(runtime, QueriesScreen);

  expect(await screen.findByText('tents')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent(
    /Cached at.*These figures are for Dec 10 – Jan 6/,
  );
});

test('the export of that list is named after its earlier dates', async () => {
  const runtime = await restartAfterPresetMoved(QueriesScreen);
  await renderScreen(runtime, QueriesScreen);
  await screen.findByText('tents');

  await pressButton('Export as CSV');

  expect(runtime.dependencies.sharing.files).toMatchObject([
    { name: 'example.com-web-queries-2026-12-10-to-2027-01-06.csv' },
  ]);
});

test('another preset does not get that list', async () => {
  const runtime = await restartAfterPresetMoved(QueriesScreen);
  runtime.store.dispatch(
    periodChosen({ ...DEFAULT_PERIOD_CHOICE, base: 'last7Days' }),
  );

  await renderScreen(runtime, QueriesScreen);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test("the Dashboard's top queries name their earlier dates", async () => {
  const runtime = await restartAfterPresetMoved(DashboardScreen);

  await renderScreen(runtime, DashboardScreen);

  expect(
    await screen.findByText('Top queries, Dec 10 – Jan 6'),
  ).toBeOnTheScreen();
});

test('a shared report leaves out the queries of earlier dates', async () => {
  const runtime = await restartAfterPresetMoved(DashboardScreen);

  await renderScreen(runtime, ShareReportScreen);

  expect(await screen.findByText('Top queries are left out')).toBeOnTheScreen();
});

test("a detail's charts count only the days that they have", async () => {
  const runtime = await restartAfterPresetMoved(
    DimensionDetailScreen,
    PAGE_DETAIL,
  );

  await renderScreen(runtime, DimensionDetailScreen, PAGE_DETAIL);

  expect(await screen.findByText('270')).toBeOnTheScreen();
  expect(screen.getAllByText('Dec 11 – Jan 6')).toHaveLength(2);
});
