import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { TrendChart } from '../../../src/components/chart/TrendChart';
import { buildChartSeries } from '../../../src/services/chart/chartSeries';
import { renderScreen } from '../../support/render';
import {
  createPeriod,
  createRows,
  createTestHistory,
} from '../../support/testHistory';
import { startRuntime } from '../../support/testRuntime';

const RIGHT_EDGE = 1000;

const series = buildChartSeries(
  createTestHistory([
    ...createRows('2026-12-24', '2027-01-05'),
    ...createRows('2027-01-06', '2027-01-06', { impressions: 386214 }),
  ]),
  {
    metric: 'impressions',
    range: createPeriod('2026-12-31', '2027-01-06'),
    compareRange: createPeriod('2026-12-24', '2026-12-30'),
  },
);

function SampleChart() {
  return <TrendChart series={series} header={null} />;
}

async function startScrubbing() {
  const runtime = await startRuntime();
  await renderScreen(runtime, SampleChart);
  const gesture = createGestureController('chart-scrub');
  act(() => gesture.begin({ x: 0 }));
  act(() => gesture.activate({ x: 0 }));
  return { gesture, haptics: runtime.dependencies.haptics };
}

test('the readout gives the exact value and its comparison', async () => {
  const { gesture } = await startScrubbing();

  act(() => gesture.update({ x: RIGHT_EDGE }));

  expect(screen.getByText('386,214')).toBeVisible();
  expect(screen.getByText('vs 200 on Dec 30')).toBeVisible();
});

test('plays one haptic tick for each point that the cursor moves to', async () => {
  const { gesture, haptics } = await startScrubbing();

  act(() => {
    gesture.update({ x: RIGHT_EDGE });
    gesture.update({ x: RIGHT_EDGE - 1 });
  });

  expect(haptics.playSelectionTick).toHaveBeenCalledTimes(1);
});

test('scrubbing does not render the plot again', async () => {
  const { gesture } = await startScrubbing();
  const propsBefore = screen.UNSAFE_getByType(Svg).props;

  act(() => gesture.update({ x: RIGHT_EDGE }));

  expect(screen.UNSAFE_getByType(Svg).props).toBe(propsBefore);
});

test('lifting the finger hides the readout', async () => {
  const { gesture } = await startScrubbing();
  const readout = screen.getByText('Thu, Dec 31');

  act(() => gesture.end());

  expect(readout).not.toBeOnTheScreen();
});

describe('a touch that has not moved sideways', () => {
  async function touchChart() {
    await renderScreen(await startRuntime(), SampleChart);
    const gesture = createGestureController('chart-scrub');
    jest.useFakeTimers();
    act(() => gesture.begin({ x: 0 }));
    return gesture;
  }

  afterEach(() => jest.useRealTimers());

  test('shows no readout at first', async () => {
    await touchChart();

    expect(screen.queryByText('Thu, Dec 31')).toBeNull();
  });

  test('shows the readout once it is held', async () => {
    await touchChart();

    act(() => jest.advanceTimersByTime(150));

    expect(screen.getByText('Thu, Dec 31')).toBeVisible();
  });

  test('shows no readout after it became a scroll', async () => {
    const gesture = await touchChart();

    act(() => gesture.fail());
    act(() => jest.advanceTimersByTime(150));

    expect(screen.queryByText('Thu, Dec 31')).toBeNull();
  });
});

test('screen readers get the chart as a sentence', async () => {
  await renderScreen(await startRuntime(), SampleChart);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Impressions by day, Dec 31 – Jan 6: from 200 to 386K, lowest 200, highest 386K.',
  );
});
