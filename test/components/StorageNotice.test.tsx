import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { StorageNotice } from '../../src/components/StorageNotice';
import { appearanceChosen } from '../../src/store/settingsSlice';
import { renderScreen } from '../support/render';
import { startRuntime, waitForStorage } from '../support/testRuntime';

async function renderWithDamagedRecord() {
  const runtime = await startRuntime();
  const { items } = runtime.dependencies.userStorage;
  runtime.store.dispatch(appearanceChosen('dark'));
  await waitForStorage(runtime);
  items.forEach((value, key) => items.set(key, value.replace('dark', 'sepia')));
  await renderScreen(await startRuntime(runtime.dependencies), StorageNotice);
  return { getStoredText: () => [...items.values()].join() };
}

test('keeping unreadable data closes the notice and deletes nothing', async () => {
  const { getStoredText } = await renderWithDamagedRecord();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Keep it' }));

  expect(screen.queryByText('Some saved data can’t be read')).toBeNull();
  expect(getStoredText()).toContain('sepia');
});

test('discarding unreadable data deletes it', async () => {
  const { getStoredText } = await renderWithDamagedRecord();

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Discard unreadable data' }),
  );

  expect(getStoredText()).not.toContain('sepia');
});

test('reports a failed write', async () => {
  const runtime = await startRuntime();
  await renderScreen(runtime, StorageNotice);
  runtime.dependencies.userStorage.isFull = true;

  await act(async () => {
    runtime.store.dispatch(appearanceChosen('dark'));
    await waitForStorage(runtime);
  });

  expect(screen.getByText('Changes aren’t being saved')).toBeOnTheScreen();
});
