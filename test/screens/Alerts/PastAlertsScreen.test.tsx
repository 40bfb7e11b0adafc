import { screen } from '@testing-library/react-native';
import { receiveAlertEvents } from '../../../src/repositories/alertEventRepository';
import { PastAlertsScreen } from '../../../src/screens/Alerts/PastAlertsScreen';
import type { AlertType } from '../../../src/types';
import { renderScreen } from '../../support/render';
import { createEvent, startAlertRuntime } from '../../support/testAlerts';

// FlashList sets state in an animation frame, outside act().
jest.useFakeTimers();

async function renderWithAlert(type: AlertType) {
  const { runtime } = await startAlertRuntime();
  const event = createEvent({ type, siteUrl: 'sc-domain:client.example' });
  await runtime.runTask(receiveAlertEvents([event]));
  await renderScreen(runtime, PastAlertsScreen);
}

test('a drop names its property', async () => {
  await renderWithAlert('drop');

  expect(screen.getByText(/^client\.example · /)).toBeOnTheScreen();
});

test('a lapsed proof names no single property', async () => {
  await renderWithAlert('proofLapsed');

  expect(screen.getByText(/^All properties · /)).toBeOnTheScreen();
  expect(screen.queryByText(/client\.example/)).toBeNull();
});
