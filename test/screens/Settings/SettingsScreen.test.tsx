import { screen, userEvent } from '@testing-library/react-native';
import { SettingsScreen } from '../../../src/screens/Settings/SettingsScreen';
import { renderScreen } from '../../support/render';
import { startSignedInRuntime } from '../../support/testRuntime';

async function renderWithCache(characterCount: number) {
  const runtime = await startSignedInRuntime();
  await runtime.runTask((_dispatch, _getState, { responseCache }) =>
    responseCache.writeEntry('account-1|report', {
      data: 'a'.repeat(characterCount),
      fetchedAt: 1,
    }),
  );
  await renderScreen(runtime, SettingsScreen);
  return runtime;
}

it('opens the paywall from the free plan', async () => {
  const { openedRoutes } = await renderScreen(
    await startSignedInRuntime(),
    SettingsScreen,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Upgrade' }));

  expect(openedRoutes).toEqual([{ name: 'Paywall' }]);
});

it('names the current plan and its end', async () => {
  const runtime = await startSignedInRuntime();
  runtime.dependencies.billing.setPlan('yearly');

  await renderScreen(runtime, SettingsScreen);

  expect(
    screen.getByText(/^Yearly · Paid until Jan \d+, 2028$/),
  ).toBeOnTheScreen();
});

it('changes the appearance', async () => {
  const runtime = await startSignedInRuntime();
  await renderScreen(runtime, SettingsScreen);

  await userEvent.press(screen.getByRole('button', { name: /Appearance/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(runtime.store.getState().settings.appearance).toBe('dark');
});

it.each([
  [100, '1 KB'],
  [48_000, '48 KB'],
  [3_200_000, '3.2 MB'],
])('shows a cache of %d characters as %s', async (characterCount, expected) => {
  await renderWithCache(characterCount);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows the cache as empty after clearing it', async () => {
  await renderWithCache(48_000);

  await userEvent.press(screen.getByRole('button', { name: /Clear cache/ }));

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

it('keeps the user’s own data when clearing the cache', async () => {
  const { dependencies } = await renderWithCache(48_000);
  const expectedRows = new Map(dependencies.userStorage.items);

  await userEvent.press(screen.getByRole('button', { name: /Clear cache/ }));
  await screen.findByText('Empty');

  expect(dependencies.userStorage.items).toEqual(expectedRows);
});
