import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DashboardScreen } from '../../../src/screens/Dashboard/DashboardScreen';
import { pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { setPerformanceHandlers } from '../../support/testPerformance';
import { startSignedInRuntime } from '../../support/testRuntime';
import { findCard } from './renderDashboard';

function getLabel(pattern: RegExp) {
  return screen.getByLabelText(pattern).props.accessibilityLabel;
}

/** Presses "7 days", and returns the distinct results of `readScreen` at each commit. */
async function recordPeriodChange(readScreen: () => string) {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime);
  const onRender = jest.fn();
  await renderScreen(runtime, () => (
    <Profiler id="dashboard" onRender={onRender}>
      <DashboardScreen />
    </Profiler>
  ));
  await findCard('Clicks, 280');
  const results = new Set([readScreen()]);
  onRender.mockImplementation(() => results.add(readScreen()));
  await pressControl('radio', '7 days');
  onRender.mockReset();
  return [...results];
}

test('the dates and the figures change in one commit', async () => {
  const results = await recordPeriodChange(
    () => `${getLabel(/^Date range/)}; ${getLabel(/^Clicks, /)}`,
  );

  expect(results).toEqual([
    'Date range: Dec 10 – Jan 6; Clicks, 280',
    'Date range: Dec 31 – Jan 6; Clicks, 70',
  ]);
});

test('the pressed segment is selected before the figures render', async () => {
  const results = await recordPeriodChange(() => {
    const segment = screen.getByRole('radio', { name: '7 days' });
    const { checked } = segment.props.accessibilityState;
    return `${checked ? 'selected' : 'not selected'}; ${getLabel(/^Clicks, /)}`;
  });

  expect(results).toEqual([
    'not selected; Clicks, 280',
    'selected; Clicks, 280',
    'selected; Clicks, 70',
  ]);
});
