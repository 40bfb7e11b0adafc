import { screen } from '@testing-library/react-native';
import { SpeedReportScreen } from '../../../src/screens/Tools/SpeedReportScreen';
import { speedRunAdded } from '../../../src/store/speedRunsSlice';
import type { StoredSpeedRun } from '../../../src/types';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { startSignedInRuntime } from '../../support/testRuntime';
import { DONE_RUN, RUNNING_RUN } from '../../support/testSpeedRuns';

async function renderReport(overrides: Partial<StoredSpeedRun> = {}) {
  const runtime = await startSignedInRuntime();
  runtime.store.dispatch(speedRunAdded({ ...DONE_RUN, ...overrides }));
  await renderScreen(runtime, SpeedReportScreen, { runId: DONE_RUN.id });
  return runtime.dependencies;
}

test('the report rates all five lab metrics', async () => {
  await renderReport();

  [
    'Largest Contentful Paint: 3.1 s, Needs improvement',
    'Total Blocking Time: 0 ms, Good',
    'Cumulative Layout Shift: 0.02, Good',
    'First Contentful Paint: 1.2 s, Good',
    'Speed Index: 6.0 s, Poor',
  ].forEach(label => expect(screen.getByLabelText(label)).toBeVisible());
});

test.each([
  ['This page', { isSiteWide: false, vitals: [] }],
  ['The whole site', { isSiteWide: true, vitals: [] }],
  ['No real-user data', undefined],
])('real-user figures are headed "%s"', async (title, fieldData) => {
  await renderReport({ fieldData });

  expect(screen.getByText(title)).toBeVisible();
});

test('desktop thresholds do not apply to real-user figures', async () => {
  await renderReport({
    strategy: 'desktop',
    fieldData: {
      isSiteWide: false,
      vitals: [{ metric: 'lcpMs', value: 2500, goodShare: 0.75, poorShare: 0 }],
    },
  });

  expect(
    screen.getByLabelText('Largest Contentful Paint: 2.5 s, Good'),
  ).toBeVisible();
});

test('a redirect names the page that was measured', async () => {
  await renderReport({ finalUrl: 'https://www.example.com/shop' });

  expect(screen.getByText('Redirects to www.example.com/shop')).toBeVisible();
});

test('a fix opens its guide in the browser', async () => {
  const guideUrl = 'https://guides.example/images';
  const savings = { savedMs: 100, savedBytes: 0, savedCls: 0 };
  const { browser } = await renderReport({
    fixes: [{ title: 'Resize images', description: '', guideUrl, ...savings }],
  });

  await pressButton('Open the guide: Resize images');

  expect(browser.openUrl).toHaveBeenCalledWith(guideUrl);
});

test('Run again shows the new result with its change', async () => {
  const { server, clock } = await renderReport();
  server.setHandler('POST /speed', () => ({ ...RUNNING_RUN, id: 'run-2' }));
  server.setHandler('GET /speed/run-2', () => ({
    ...DONE_RUN,
    id: 'run-2',
    score: 91,
  }));
  clock.advance(1000);

  await pressButton('Run again');

  expect(await screen.findByLabelText(/^up 7 since/)).toBeVisible();
});

test('Undo restores a deleted test', async () => {
  await renderReport();
  await pressButton('Delete test');
  await screen.findByText('This test was deleted');

  await pressButton('Undo');

  expect(screen.getByLabelText('Performance score 84 of 100')).toBeVisible();
});
