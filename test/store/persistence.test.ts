import { discardUnreadableRecords } from '../../src/repositories/storageRepository';
import { propertiesFetched } from '../../src/store/propertiesSlice';
import { selectActiveProperty } from '../../src/store/selectors';
import { appearanceChosen } from '../../src/store/settingsSlice';
import {
  startRuntime,
  startSignedInRuntime,
  waitForStorage,
} from '../support/testRuntime';

const PROPERTIES_ROW = 'chunk/0/properties/account-1';
const EMPTY_LIST = propertiesFetched({
  accountId: 'account-1',
  properties: [],
  fetchedAt: 1,
});

async function restartWithPropertiesRow(text: string) {
  const { dependencies } = await startSignedInRuntime();
  dependencies.userStorage.items.set(PROPERTIES_ROW, text);
  return startRuntime(dependencies);
}

it('restores the active property after a restart', async () => {
  const { dependencies } = await startSignedInRuntime();

  const { store } = await startRuntime(dependencies);

  expect(selectActiveProperty(store.getState())?.name).toBe('example.com');
});

it('writes only the record that changed', async () => {
  const runtime = await startSignedInRuntime();
  const setMany = jest.spyOn(runtime.dependencies.userStorage, 'setMany');

  runtime.store.dispatch(appearanceChosen('dark'));
  await waitForStorage(runtime);

  expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
    'count/settings',
    'chunk/0/settings',
  ]);
});

describe.each([
  ['half-written', '{"version":1,"data":{"prop'],
  ['of the wrong shape', '{"version":1,"data":{"properties":7}}'],
  [
    'from a newer version',
    '{"version":2,"data":{"properties":[],"fetchedAt":1}}',
  ],
])('a record that is %s', (_description, text) => {
  it('does not keep other records from loading', async () => {
    const { store } = await restartWithPropertiesRow(text);

    expect(store.getState().accounts['account-1']?.email).toBe(
      'ana@example.com',
    );
  });

  it('is not overwritten', async () => {
    const runtime = await restartWithPropertiesRow(text);

    runtime.store.dispatch(EMPTY_LIST);
    await waitForStorage(runtime);

    expect(runtime.dependencies.userStorage.items.get(PROPERTIES_ROW)).toBe(
      text,
    );
  });
});

it('saves changes to an unreadable record once the user discards it', async () => {
  const runtime = await restartWithPropertiesRow('damaged');
  runtime.store.dispatch(EMPTY_LIST);

  await runtime.runTask(discardUnreadableRecords());

  const { store } = await startRuntime(runtime.dependencies);
  expect(store.getState().properties).toEqual({
    'account-1': { properties: [], fetchedAt: 1 },
  });
});

it('writes nothing when the records cannot be listed', async () => {
  const { dependencies } = await startSignedInRuntime();
  const expectedRows = new Map(dependencies.userStorage.items);
  jest
    .spyOn(dependencies.userStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  const runtime = await startRuntime(dependencies);

  runtime.store.dispatch(appearanceChosen('dark'));
  await waitForStorage(runtime);

  expect(dependencies.userStorage.items).toEqual(expectedRows);
});

describe('with a full disk', () => {
  async function changeAppearanceOnFullDisk() {
    const runtime = await startRuntime();
    runtime.dependencies.userStorage.isFull = true;
    runtime.store.dispatch(appearanceChosen('dark'));
    await waitForStorage(runtime);
    return runtime;
  }

  it('reports unsaved changes', async () => {
    const { store } = await changeAppearanceOnFullDisk();

    expect(store.getState().storage.hasUnsavedChanges).toBe(true);
  });

  it('saves the change once there is space', async () => {
    const runtime = await changeAppearanceOnFullDisk();

    runtime.dependencies.userStorage.isFull = false;
    await waitForStorage(runtime);

    const { store } = await startRuntime(runtime.dependencies);
    expect(store.getState().settings.appearance).toBe('dark');
  });
});
