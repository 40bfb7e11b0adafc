import { screen } from '@testing-library/react-native';
import { ClickChangesScreen } from '../../../src/screens/Queries/ClickChangesScreen';
import { QueriesScreen } from '../../../src/screens/Queries/QueriesScreen';
import {
  DEFAULT_PERIOD_CHOICE,
  type PeriodChoice,
} from '../../../src/services/dates/periodChoice';
import { periodChosen } from '../../../src/store/reportOptionsSlice';
import { pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createPeriod } from '../../support/testHistory';
import {
  createFilter,
  createListRow,
  createMoversPage,
  getListRequests,
  startQueriesRuntime,
} from './queriesRuntime';

const RISER = createListRow({
  query: 'snowshoes',
  position: 1.1,
  comparison: createListRow({ position: 4.1 }),
  change: 4.1 - 1.1,
});
const FALLER = createListRow({
  query: 'gaiters',
  position: 9,
  comparison: createListRow({ position: 2 }),
  change: -7,
});
const LOST_PAGE = createListRow({
  page: 'https://example.com/old',
  clicks: 0,
  impressions: 0,
  ctr: null,
  position: null,
  comparison: createListRow({ position: 8 }),
  change: -4,
  presence: 'lost',
});

async function startMoversRuntime() {
  const runtime = await startQueriesRuntime();
  runtime.dependencies.server.setHandler(
    'POST /performance/movers',
    ({ body }) =>
      body.metric === 'position'
        ? createMoversPage([RISER], [FALLER])
        : createMoversPage([], [LOST_PAGE]),
  );
  return runtime;
}

async function renderMovers(choice: Partial<PeriodChoice> = {}) {
  const runtime = await startMoversRuntime();
  runtime.store.dispatch(periodChosen({ ...DEFAULT_PERIOD_CHOICE, ...choice }));
  await renderScreen(runtime, QueriesScreen);
  await pressControl('radio', 'Movers');
  return runtime;
}

test('a move from 4.1 to 1.1 reads as 3.0 places', async () => {
  await renderMovers();

  expect(
    await screen.findByLabelText(/^snowshoes.*up 3.0 places/),
  ).toBeOnTheScreen();
});

test('with the comparison off, movers use the previous period', async () => {
  const runtime = await renderMovers({
    comparison: 'lastYear',
    isComparing: false,
  });
  await screen.findByText('snowshoes');

  expect(getListRequests(runtime, '/performance/movers')).toMatchObject([
    { compareRange: createPeriod('2026-11-12', '2026-12-09') },
  ]);
});

test('switching to Falling needs no request', async () => {
  const runtime = await renderMovers();

  await pressControl('radio', 'Falling 1');

  expect(await screen.findByText('gaiters')).toBeOnTheScreen();
  expect(getListRequests(runtime, '/performance/movers')).toHaveLength(1);
});

test('a period whose predecessor Google has dropped has no movers', async () => {
  const runtime = await renderMovers({
    base: createPeriod('2025-10-01', '2027-01-06'),
  });

  expect(await screen.findByText('Nothing to compare with')).toBeOnTheScreen();
  expect(getListRequests(runtime, '/performance/movers')).toEqual([]);
});

describe('click changes', () => {
  const periods = {
    range: createPeriod('2027-01-06'),
    compareRange: createPeriod('2026-12-30', '2027-01-05'),
  };

  async function renderClickChanges() {
    const runtime = await startMoversRuntime();
    const params = { ...periods, direction: 'falling' };
    return {
      runtime,
      ...(await renderScreen(runtime, ClickChangesScreen, params)),
    };
  }

  test('a page without impressions in the given period is marked as lost', async () => {
    const { runtime } = await renderClickChanges();

    expect(
      await screen.findByLabelText(/^\/old, Clicks 0, lost/),
    ).toBeOnTheScreen();
    expect(getListRequests(runtime, '/performance/movers')).toMatchObject([
      periods,
    ]);
  });

  test("a row's detail keeps the given periods", async () => {
    const { openedRoutes } = await renderClickChanges();

    await pressButton(/^\/old/);

    expect(openedRoutes).toMatchObject([
      {
        name: 'DimensionDetail',
        params: {
          filters: [createFilter('page', 'https://example.com/old')],
          fixedReport: { ...periods, searchType: 'web' },
        },
      },
    ]);
  });
});
