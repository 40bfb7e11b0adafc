import { screen } from '@testing-library/react-native';
import { PropertySelect } from '../../src/components/PropertySelect';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderScreen } from '../support/render';
import { startSignedInRuntime } from '../support/testRuntime';

/** Opens the sheet for the properties site1.test to site<propertyCount>.test. */
async function openSheet(propertyCount: number) {
  const runtime = await startSignedInRuntime({
    properties: Array.from({ length: propertyCount }, (_, index) => ({
      siteUrl: `sc-domain:site${index + 1}.test`,
      permissionLevel: 'owner',
    })),
  });
  const onChange = jest.fn();
  await renderScreen(runtime, () => (
    <PropertySelect value={undefined} onChange={onChange} />
  ));
  await pressButton(/Choose a property/);
  return { onChange };
}

test('a list of 7 properties has no search field', async () => {
  await openSheet(7);

  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(screen.queryByLabelText('Search properties')).toBeNull();
});

test('a pasted address leaves only its property', async () => {
  await openSheet(8);

  await typeText('Search properties', ' https://www.Site3.test/');

  expect(screen.getByRole('radio')).toHaveTextContent(/site3\.test/);
});

test('pressing a match chooses its property', async () => {
  const { onChange } = await openSheet(8);
  await typeText('Search properties', 'site3');

  await pressControl('radio', /site3\.test/);

  expect(onChange).toHaveBeenCalledWith(
    expect.objectContaining({ siteUrl: 'sc-domain:site3.test' }),
  );
});

test('a search without a match says so', async () => {
  await openSheet(8);

  await typeText('Search properties', 'unknown');

  expect(screen.getByText('No matching properties')).toBeOnTheScreen();
});

test('reopening the sheet clears the search', async () => {
  await openSheet(8);
  await typeText('Search properties', 'site3');
  await pressButton('Close');

  await pressButton(/Choose a property/);

  expect(screen.getAllByRole('radio')).toHaveLength(8);
});
