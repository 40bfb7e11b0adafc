import { screen } from '@testing-library/react-native';
import { DashboardScreen } from '../../../src/screens/Dashboard/DashboardScreen';
import { renderScreen } from '../../support/render';
import { setPerformanceHandlers } from '../../support/testPerformance';
import { startSignedInRuntime } from '../../support/testRuntime';

export async function renderDashboard(
  handlers?: Parameters<typeof setPerformanceHandlers>[1],
) {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime, handlers);
  return { runtime, ...(await renderScreen(runtime, DashboardScreen)) };
}

export function findCard(name: string | RegExp) {
  return screen.findByRole('radio', { name });
}
