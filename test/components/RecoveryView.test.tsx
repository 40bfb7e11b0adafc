import { fireEventAsync, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { AppText } from '../../src/components/AppText';
import { RecoveryView } from '../../src/components/RecoveryView';
import { renderScreen } from '../support/render';
import { startRuntime } from '../support/testRuntime';

async function renderFailingScreen() {
  // React logs every error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('test render error');
  });
  const runtime = await startRuntime();
  await renderScreen(runtime, () => (
    <ErrorBoundary FallbackComponent={RecoveryView}>
      <Content />
    </ErrorBoundary>
  ));
  logError.mockRestore();
  return { Content, splashScreen: runtime.dependencies.splashScreen };
}

test('a render error hides the splash screen', async () => {
  const { splashScreen } = await renderFailingScreen();

  expect(splashScreen.hideSplash).toHaveBeenCalled();
});

test('"Start again" renders the screens again', async () => {
  const { Content } = await renderFailingScreen();
  Content.mockImplementation(() => <AppText>Dashboard</AppText>);

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Start again' }),
  );

  expect(screen.getByText('Dashboard')).toBeVisible();
});
