import { fireEventAsync, screen } from '@testing-library/react-native';
import { WelcomeScreen } from '../../../src/screens/Welcome/WelcomeScreen';
import { renderScreen } from '../../support/render';
import { startRuntime } from '../../support/testRuntime';

const CONNECT_BUTTON = { name: 'Connect Google account' };

test('states that access is read-only and that the app is independent', async () => {
  await renderScreen(await startRuntime(), WelcomeScreen);

  expect(screen.getByText('Read-only access')).toBeVisible();
  expect(screen.getByText(/not affiliated with Google/)).toBeVisible();
});

test('offers Retry after consent is declined', async () => {
  const runtime = await startRuntime();
  runtime.dependencies.browser.requestAuthorization.mockResolvedValue(null);
  await renderScreen(runtime, WelcomeScreen);

  await fireEventAsync.press(screen.getByRole('button', CONNECT_BUTTON));

  expect(
    await screen.findByText('Access is needed to read your data'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('does not open the consent page while offline', async () => {
  const runtime = await startRuntime();
  runtime.dependencies.network.setOnline(false);
  await renderScreen(runtime, WelcomeScreen);

  await fireEventAsync.press(screen.getByRole('button', CONNECT_BUTTON));

  expect(await screen.findByText('Needs a connection')).toBeVisible();
  expect(
    runtime.dependencies.browser.requestAuthorization,
  ).not.toHaveBeenCalled();
});

test('links to the Privacy screen', async () => {
  const { openedRoutes } = await renderScreen(
    await startRuntime(),
    WelcomeScreen,
  );

  await fireEventAsync.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(openedRoutes).toEqual([{ name: 'Privacy' }]);
});
