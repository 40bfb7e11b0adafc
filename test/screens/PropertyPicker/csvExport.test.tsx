import { screen } from '@testing-library/react-native';
import { decode } from 'js-base64';
import { PropertyPickerScreen } from '../../../src/screens/PropertyPicker/PropertyPickerScreen';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { startPickerRuntime } from './pickerSupport';

test('exports the listed properties, with empty cells for one without figures', async () => {
  const runtime = await startPickerRuntime([
    { siteUrl: 'sc-domain:cedar.test', permissionLevel: 'owner' },
    { siteUrl: 'sc-domain:alder.test', permissionLevel: 'unverified' },
  ]);
  await renderScreen(runtime, PropertyPickerScreen);
  await screen.findByRole('button', { name: /280 clicks/ });

  await pressButton(/Export as CSV/);

  const [file] = runtime.dependencies.sharing.files;
  expect(
    decode((file as { base64: string }).base64)
      .trim()
      .split('\r\n'),
  ).toEqual([
    'Property,From,To,Clicks,Change in clicks (%)',
    'alder.test,,,,',
    'cedar.test,2026-12-10,2027-01-06,280,-50',
  ]);
});
