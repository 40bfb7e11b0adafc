import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { DetailHeader } from '../../src/components/DetailHeader';
import { renderRouteLayout } from '../../src/navigation/renderRouteLayout';
import { DashboardScreen } from '../../src/screens/Dashboard/DashboardScreen';
import { DEFAULT_PERIOD_CHOICE } from '../../src/services/dates/periodChoice';
import {
  periodChosen,
  searchTypeChosen,
} from '../../src/store/reportOptionsSlice';
import { findCard } from '../screens/Dashboard/renderDashboard';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/render';
import { setPerformanceHandlers } from '../support/testPerformance';
import { startSignedInRuntime } from '../support/testRuntime';

const Stack = createNativeStackNavigator();

const PERIOD_ACTION = periodChosen({
  ...DEFAULT_PERIOD_CHOICE,
  base: 'last7Days',
});
const SEARCH_TYPE_ACTION = searchTypeChosen('image');

function DashboardStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderRouteLayout}
    >
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="PropertyPicker" component={DetailHeader} />
    </Stack.Navigator>
  );
}

/** Dispatches `action` while the Dashboard is covered. */
async function dispatchWhileCovered(
  action: typeof PERIOD_ACTION | typeof SEARCH_TYPE_ACTION,
) {
  const runtime = await startSignedInRuntime();
  const { server } = runtime.dependencies;
  setPerformanceHandlers(runtime);
  await renderScreen(runtime, DashboardStack);
  await screen.findByText('winter hiking layers');
  await pressButton('example.com, switch property');
  const requestCount = server.getRequests('POST /performance').length;

  await act(async () => runtime.store.dispatch(action));

  return {
    getNewRequests: () =>
      server
        .getRequests('POST /performance')
        .slice(requestCount)
        .map(request => request.body),
  };
}

test.each([
  ['period', PERIOD_ACTION],
  ['search type', SEARCH_TYPE_ACTION],
])('a covered screen does not load a new %s', async (_name, action) => {
  const { getNewRequests } = await dispatchWhileCovered(action);

  expect(getNewRequests()).toEqual([]);
});

test('a screen loads the new period once it is focused', async () => {
  const { getNewRequests } = await dispatchWhileCovered(PERIOD_ACTION);

  await pressButton('Back');
  await screen.findByText('winter hiking layers');

  expect(getNewRequests()).toMatchObject([
    { range: { startDate: '2026-12-31', endDate: '2027-01-06' } },
  ]);
});

test('a screen shows the new period once it is focused', async () => {
  await dispatchWhileCovered(PERIOD_ACTION);

  await pressButton('Back');

  expect(await findCard('Clicks, 70')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date range: Dec 31 – Jan 6')).toBeOnTheScreen();
});
