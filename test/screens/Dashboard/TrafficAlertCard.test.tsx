import { screen } from '@testing-library/react-native';
import { receiveAlertEvents } from '../../../src/repositories/alertEventRepository';
import { TrafficAlertCard } from '../../../src/screens/Dashboard/components/TrafficAlertCard';
import { pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { createEvent, startAlertRuntime } from '../../support/testAlerts';

async function renderCard() {
  const { runtime } = await startAlertRuntime();
  await runtime.runTask(receiveAlertEvents([createEvent()]));
  return renderScreen(runtime, TrafficAlertCard);
}

test('compares the day of a drop with the seven days before it', async () => {
  const { openedRoutes } = await renderCard();

  await pressControl('button', 'See the pages and queries');

  expect(openedRoutes).toEqual([
    {
      name: 'ClickChanges',
      params: {
        range: { startDate: '2027-01-06', endDate: '2027-01-06' },
        compareRange: { startDate: '2026-12-30', endDate: '2027-01-05' },
        direction: 'falling',
      },
    },
  ]);
});

test('can be dismissed', async () => {
  await renderCard();

  await pressControl('button', 'Dismiss alert');

  expect(screen.queryByText('Clicks fell 40%')).toBeNull();
});
