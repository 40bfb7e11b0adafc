import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppButton } from '../../src/components/AppButton';
import { PropertyHeader } from '../../src/components/PropertyHeader';
import { ScreenLayout } from '../../src/components/ScreenLayout';
import { TextField } from '../../src/components/TextField';
import { renderScreen } from '../support/render';
import { startRuntime, startSignedInRuntime } from '../support/testRuntime';

function UrlForm() {
  const [url, setUrl] = useState('example.com');
  return (
    <ScreenLayout>
      <TextField label="URL" mode="url" value={url} onChangeText={setUrl} />
      <AppButton label="Reset" onPress={() => setUrl('example.com')} />
    </ScreenLayout>
  );
}

test('the clear button empties a field', async () => {
  await renderScreen(await startRuntime(), UrlForm);

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Clear text' }),
  );

  expect(screen.getByLabelText('URL')).toHaveDisplayValue('');
});

test('a new value replaces the typed text of a field', async () => {
  await renderScreen(await startRuntime(), UrlForm);
  await fireEventAsync.changeText(screen.getByLabelText('URL'), 'other.test');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Reset' }));

  expect(screen.getByLabelText('URL')).toHaveDisplayValue('example.com');
});

test('a loading button is disabled', async () => {
  await renderScreen(await startRuntime(), () => (
    <AppButton isLoading label="Run" onPress={jest.fn()} />
  ));

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

test('the property name in the header opens the property picker', async () => {
  const { openedRoutes } = await renderScreen(
    await startSignedInRuntime(),
    PropertyHeader,
  );

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'example.com, switch property' }),
  );

  expect(openedRoutes).toEqual([{ name: 'PropertyPicker' }]);
});
