import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { AppButton } from '../../src/components/AppButton';
import { AppText } from '../../src/components/AppText';
import { ConfirmDialog } from '../../src/components/overlay/ConfirmDialog';
import { ModalSheet } from '../../src/components/overlay/ModalSheet';
import { OptionSheet } from '../../src/components/overlay/OptionSheet';
import { useToast } from '../../src/hooks/useToast';
import { renderScreen } from '../support/render';
import { startRuntime } from '../support/testRuntime';

const SORT_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'clicks', label: 'Clicks' },
];

afterEach(() => jest.restoreAllMocks());

async function renderSheet() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderScreen(await startRuntime(), () => (
    <>
      <AppText>Screen content</AppText>
      <OptionSheet
        isVisible
        title="Sort by"
        options={SORT_OPTIONS}
        value="name"
        {...handlers}
      />
    </>
  ));
  return handlers;
}

test('choosing an option reports its value and closes the sheet', async () => {
  const { onSelect, onClose } = await renderSheet();

  await fireEventAsync.press(
    screen.getByRole('radio', { name: 'Clicks', checked: false }),
  );

  expect(onSelect).toHaveBeenCalledWith('clicks');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an open sheet hides the screen from screen readers', async () => {
  await renderSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a dialog hides the sheet below it from screen readers', async () => {
  await renderScreen(await startRuntime(), () => (
    <>
      <ModalSheet isVisible title="Submit a sitemap" onClose={jest.fn()}>
        <AppText>Sheet content</AppText>
      </ModalSheet>
      <ConfirmDialog
        isVisible
        title="Allow changes?"
        message="Google will ask you."
        confirmLabel="Continue"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
    </>
  ));

  expect(screen.getByRole('heading')).toHaveTextContent('Allow changes?');
});

test('a press on the backdrop cancels a dialog', async () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(await startRuntime(), () => (
    <ConfirmDialog
      isVisible
      title="Delete?"
      message="This is permanent."
      confirmLabel="Delete"
      {...handlers}
    />
  ));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  expect(handlers.onConfirm).not.toHaveBeenCalled();
});

test('the action of a toast runs and dismisses the toast', async () => {
  const onPress = jest.fn();
  function ToastButton() {
    const showToast = useToast();
    return (
      <AppButton
        label="Remove"
        onPress={() => showToast('Removed', { label: 'Undo', onPress })}
      />
    );
  }
  await renderScreen(await startRuntime(), ToastButton);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Remove' }));

  await fireEventAsync.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('the Android back button closes the sheet instead of the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderSheet();

  const isHandled = addListener.mock.calls.some(([, listener]) => listener());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

function ClosableSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <AppText>Screen content</AppText>
      <ModalSheet
        isVisible={isVisible}
        title="Terms"
        onClose={() => setIsVisible(false)}
      >
        <AppText>Sheet content</AppText>
      </ModalSheet>
    </>
  );
}

describe('a closed sheet', () => {
  const INCLUDE_HIDDEN = { includeHiddenElements: true };

  beforeEach(async () => {
    await renderScreen(await startRuntime(), ClosableSheet);
    jest.useFakeTimers();
    await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));
  });
  afterEach(() => jest.useRealTimers());

  test('returns the screen to screen readers at once', () => {
    expect(screen.getByText('Screen content')).toBeOnTheScreen();
    expect(screen.queryByText('Sheet content')).toBeNull();
  });

  test('keeps its content during the exit animation', async () => {
    await act(() => jest.advanceTimersByTimeAsync(199));

    expect(screen.getByText('Sheet content', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('unmounts after the exit animation', async () => {
    await act(() => jest.advanceTimersByTimeAsync(200));

    expect(screen.queryByText('Sheet content', INCLUDE_HIDDEN)).toBeNull();
  });
});
