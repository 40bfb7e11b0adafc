import { act, screen } from '@testing-library/react-native';
import { DashboardScreen } from '../../../src/screens/Dashboard/DashboardScreen';
import { entitlementChanged } from '../../../src/store/billingSlice';
import { createErrorResponse } from '../../fakes/fakeServer';
import { createDeferred } from '../../support/deferred';
import { pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createRows } from '../../support/testHistory';
import {
  createReport,
  getHistoryRequests,
  setPerformanceHandlers,
} from '../../support/testPerformance';
import { startRuntime, waitForStorage } from '../../support/testRuntime';
import { findCard, renderDashboard } from './renderDashboard';

describe('figures', () => {
  test('7 days end at the latest final day', async () => {
    await renderDashboard();

    await pressControl('radio', '7 days');
    await pressControl('switch', 'Compare to previous period');

    expect(await findCard('Clicks, 70, no change')).toBeVisible();
  });

  test('totals come from the days, not from the query rows', async () => {
    await renderDashboard();
    await screen.findByText('winter hiking layers');

    expect(await findCard('Clicks, 280')).toBeVisible();
  });

  test('pressing a card selects the metric of the chart', async () => {
    await renderDashboard();

    await pressControl('radio', /^Impressions/);

    expect(
      screen.getByRole('img', { name: /^Impressions by day, Dec 10 – Jan 6/ }),
    ).toBeVisible();
  });

  test('a weekly chart explains its partial weeks', async () => {
    await renderDashboard();

    await pressControl('button', 'Chart grouping: Daily');
    await pressControl('radio', 'Weekly');

    expect(
      screen.getByText('Part of a week, scaled to a full week'),
    ).toBeVisible();
  });

  test('changing range, comparison and metric fetches no history', async () => {
    const { runtime } = await renderDashboard();

    await pressControl('radio', '90 days');
    await pressControl('button', 'Earlier dates');
    await pressControl('switch', 'Compare to previous period');
    await pressControl('radio', /^CTR/);

    expect(getHistoryRequests(runtime)).toHaveLength(1);
  });

  test('lists the days that Google is still counting', async () => {
    await renderDashboard();

    expect(
      await screen.findAllByText(/^(Thu, Jan 7|Fri, Jan 8)$/),
    ).toHaveLength(2);
  });
});

describe('states', () => {
  test('a three-week-old property shows "new" on every card', async () => {
    await renderDashboard({
      byDate: () => createReport(createRows('2026-12-17', '2027-01-06')),
    });

    await pressControl('switch', 'Compare to previous period');

    expect(screen.getAllByRole('radio', { name: /, new$/ })).toHaveLength(4);
  });

  test('a property without data says when to expect some', async () => {
    await renderDashboard({ byDate: () => createReport([]) });

    expect(await screen.findByText('No search data yet')).toBeVisible();
  });

  test('a silent property says since when Google has reported nothing', async () => {
    await renderDashboard({
      byDate: () => createReport(createRows('2026-10-01', '2026-12-29')),
    });

    expect(
      await screen.findByText('Google has reported nothing since Dec 29'),
    ).toBeVisible();
  });

  test('a creator profile says that Google shares no figures', async () => {
    await renderDashboard({
      byDate: () => createErrorResponse(400, 'unsupported_property'),
    });

    expect(
      await screen.findByText('No figures for this property'),
    ).toBeVisible();
  });

  test('Retry loads the report after a failure', async () => {
    const { runtime } = await renderDashboard({
      byDate: () => createErrorResponse(502, 'google_unavailable'),
    });
    await screen.findByText(/Google isn’t answering/);
    setPerformanceHandlers(runtime);

    await pressControl('button', 'Retry');

    expect(await findCard('Clicks, 280')).toBeVisible();
  });

  test('a failed query list leaves the cards on screen', async () => {
    await renderDashboard({
      byQuery: () => createErrorResponse(429, 'quota_exceeded'),
    });
    await screen.findByText(/usage limit was reached/);

    expect(await findCard('Clicks, 280')).toBeVisible();
  });

  test('a cold start paints the stored report before the request returns', async () => {
    const { runtime } = await renderDashboard();
    await screen.findByText('winter hiking layers');
    await screen.unmountAsync();
    await waitForStorage(runtime);
    runtime.dependencies.clock.advance(3_600_000);
    const reply = createDeferred();
    setPerformanceHandlers(runtime, { byDate: () => reply.promise });

    await renderScreen(
      await startRuntime(runtime.dependencies),
      DashboardScreen,
    );

    expect(screen.getByRole('radio', { name: 'Clicks, 280' })).toBeVisible();
    await act(async () => reply.resolve(createReport([])));
  });

  test('slow queries of one period never appear under another', async () => {
    const slowReply = createDeferred();
    const row = { clicks: 1, impressions: 10, ctr: 0.1, position: 2 };
    await renderDashboard({
      byQuery: ({ range }) =>
        range.startDate === '2026-12-10'
          ? slowReply.promise
          : createReport([{ ...row, query: 'query of 7 days' }]),
    });
    await findCard('Clicks, 280');
    await pressControl('radio', '7 days');
    await screen.findByText('query of 7 days');

    await act(async () =>
      slowReply.resolve(createReport([{ ...row, query: 'query of 28 days' }])),
    );

    expect(screen.getByText(/^query of/)).toHaveTextContent('query of 7 days');
  });
});

describe('navigation', () => {
  test('a top query opens its detail', async () => {
    const { openedRoutes } = await renderDashboard();

    await pressControl('button', /winter hiking layers/);

    expect(openedRoutes).toEqual([
      {
        name: 'DimensionDetail',
        params: {
          filters: [
            {
              dimension: 'query',
              operator: 'equals',
              expression: 'winter hiking layers',
            },
          ],
        },
      },
    ]);
  });

  test('a breakdown chip opens the paywall for a free user', async () => {
    const { openedRoutes } = await renderDashboard();

    await pressControl('button', 'Page breakdown, needs Pro');

    expect(openedRoutes).toEqual([{ name: 'Paywall' }]);
  });

  test('a breakdown chip opens the breakdown for a Pro user', async () => {
    const { runtime, openedRoutes } = await renderDashboard();
    await act(async () =>
      runtime.store.dispatch(
        entitlementChanged({ plan: 'lifetime', expiresAt: null }),
      ),
    );

    await pressControl('button', 'Page breakdown');

    expect(openedRoutes).toEqual([
      { name: 'Breakdown', params: { dimension: 'page', filters: [] } },
    ]);
  });
});
