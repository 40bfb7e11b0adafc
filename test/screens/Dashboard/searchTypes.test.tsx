import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../fakes/fakeServer';
import { pressControl } from '../../support/interactions';
import { setPerformanceHandlers } from '../../support/testPerformance';
import { findCard, renderDashboard } from './renderDashboard';

test('Discover hides position, queries and devices', async () => {
  await renderDashboard();
  await pressControl('radio', /^Avg. position/);

  await pressControl('button', 'Search type: Web');
  await pressControl('radio', /Discover/);

  expect(await findCard('Clicks, 280')).toBeChecked();
  expect(
    screen.queryByText(/^(Avg. position|Top queries|Query|Device)$/),
  ).toBeNull();
});

test('a search type that fails to load leads back to Web', async () => {
  const { runtime } = await renderDashboard();
  await pressControl('button', 'Search type: Web');
  setPerformanceHandlers(runtime, {
    byDate: () => createErrorResponse(502, 'google_unavailable'),
  });
  await pressControl('radio', /Image/);
  await screen.findByText(/Google isn’t answering/);

  await pressControl('button', 'Show Web');

  expect(await findCard('Clicks, 280')).toBeVisible();
});
