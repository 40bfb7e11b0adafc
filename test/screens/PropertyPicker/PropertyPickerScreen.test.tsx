import { fireEventAsync, screen } from '@testing-library/react-native';
import { PropertyPickerScreen } from '../../../src/screens/PropertyPicker/PropertyPickerScreen';
import { DEFAULT_PERIOD_CHOICE } from '../../../src/services/dates/periodChoice';
import { periodChosen } from '../../../src/store/reportOptionsSlice';
import { selectActiveProperty } from '../../../src/store/selectors';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { startRuntime, waitForStorage } from '../../support/testRuntime';
import { getPropertyNames, startPickerRuntime } from './pickerSupport';

test('a row has the kind, permission level, clicks and change', async () => {
  await renderScreen(await startPickerRuntime(), PropertyPickerScreen);

  expect(
    await screen.findByRole('button', {
      name: 'aspen.test, Domain · Owner, 336 clicks, up 20.0%',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['after', '2027-01-07'],
  ['before', '2025-01-07'],
])('a row has no clicks for a day %s its history', async (_relation, day) => {
  const runtime = await startPickerRuntime();
  const base = { startDate: day, endDate: day };
  runtime.store.dispatch(periodChosen({ ...DEFAULT_PERIOD_CHOICE, base }));

  await renderScreen(runtime, PropertyPickerScreen);

  expect(
    await screen.findByRole('button', {
      name: 'aspen.test, Domain · Owner, No data for these dates',
    }),
  ).toBeOnTheScreen();
});

test('pressing a property makes it active', async () => {
  const runtime = await startPickerRuntime();
  await renderScreen(runtime, PropertyPickerScreen);

  await pressButton(/^www\.birch\.test/);

  expect(selectActiveProperty(runtime.store.getState())?.siteUrl).toBe(
    'https://www.birch.test/',
  );
});

test('an unverified property opens the guide', async () => {
  const { openedRoutes } = await renderScreen(
    await startPickerRuntime(),
    PropertyPickerScreen,
  );

  await pressButton(/^alder\.test/);

  expect(openedRoutes).toEqual([
    { name: 'VerificationGuide', params: { propertyName: 'alder.test' } },
  ]);
});

test('an account without properties links to the guide', async () => {
  const { openedRoutes } = await renderScreen(
    await startPickerRuntime([]),
    PropertyPickerScreen,
  );
  expect(screen.getByText('No properties on this account')).toBeOnTheScreen();

  await pressButton('How to verify a site');

  expect(openedRoutes).toEqual([{ name: 'VerificationGuide' }]);
});

test('the heading of an account without properties opens that account', async () => {
  const { openedRoutes } = await renderScreen(
    await startPickerRuntime([]),
    PropertyPickerScreen,
  );

  await pressButton('Manage ana@example.com');

  expect(openedRoutes).toEqual([
    { name: 'Account', params: { accountId: 'account-1' } },
  ]);
});

test('declining consent for another account offers Retry', async () => {
  const runtime = await startPickerRuntime([]);
  runtime.dependencies.browser.requestAuthorization.mockResolvedValue(null);
  await renderScreen(runtime, PropertyPickerScreen);

  await pressButton('Add account');

  expect(
    await screen.findByText('Access is needed to read your data'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test.each(['asp', ' ASPEN ', 'https://www.aspen.test/'])(
  'searching for "%s" finds aspen.test',
  async searchText => {
    await renderScreen(await startPickerRuntime(), PropertyPickerScreen);

    await fireEventAsync.changeText(
      screen.getByLabelText('Search properties'),
      searchText,
    );

    expect(getPropertyNames()).toEqual(['aspen.test']);
  },
);

test('a pinned property is listed first after a restart', async () => {
  const runtime = await startPickerRuntime();
  await renderScreen(runtime, PropertyPickerScreen);
  await pressButton('Pin properties');
  await pressButton('Pin cedar.test');
  await screen.unmountAsync();
  await waitForStorage(runtime);

  await renderScreen(
    await startRuntime(runtime.dependencies),
    PropertyPickerScreen,
  );

  expect(getPropertyNames()).toEqual([
    'cedar.test',
    'alder.test',
    'aspen.test',
    'www.birch.test',
  ]);
});

test.each([
  ['Name', ['alder.test', 'aspen.test', 'www.birch.test', 'cedar.test']],
  ['Clicks', ['www.birch.test', 'aspen.test', 'cedar.test', 'alder.test']],
  [
    'Biggest fall',
    ['cedar.test', 'www.birch.test', 'aspen.test', 'alder.test'],
  ],
])('reopens with the sort order %s', async (name, expectedNames) => {
  const runtime = await startPickerRuntime();
  await renderScreen(runtime, PropertyPickerScreen);
  await screen.findByText('336');
  await pressButton(/^Sort by/);
  await fireEventAsync.press(screen.getByRole('radio', { name }));
  await screen.unmountAsync();

  await renderScreen(runtime, PropertyPickerScreen);

  expect(getPropertyNames()).toEqual(expectedNames);
});
