import { screen } from '@testing-library/react-native';
import { App } from '../../App';
import { renderOnPhone } from '../support/render';
import { setPerformanceHandlers } from '../support/testPerformance';
import {
  startRuntime,
  startSignedInRuntime,
  type TestRuntime,
} from '../support/testRuntime';

/** Starts the app. Returns, for each call of `hideSplash`, whether `text` was mounted. */
async function recordSplashHiding(runtime: TestRuntime, text: string | RegExp) {
  const results: boolean[] = [];
  jest
    .mocked(runtime.dependencies.splashScreen.hideSplash)
    .mockImplementation(() => results.push(screen.queryByText(text) !== null));
  // `screen` is not available during the first render.
  await renderOnPhone(<></>);
  await screen.rerenderAsync(<App runtime={runtime} />);
  return results;
}

test('the splash screen hides once the Welcome screen has mounted', async () => {
  const runtime = await startRuntime();

  expect(await recordSplashHiding(runtime, /^Connect/)).toEqual([true]);
});

test('the splash screen hides once the Dashboard has mounted', async () => {
  const runtime = await startSignedInRuntime();
  setPerformanceHandlers(runtime);

  expect(await recordSplashHiding(runtime, '7 days')).toEqual([true]);
});
