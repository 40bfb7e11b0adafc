import { parsePropertyLink } from '../../src/services/deepLink';
import { createRecordStorage } from '../../src/storage/recordStorage';
import { selectStoredHistory } from '../../src/store/historySlice';
import { parseRecordKey } from '../../src/store/recordKeys';
import { accountSliceNames, deviceSliceNames } from '../../src/store/slices';
import { loadStoredState, splitIntoRecords } from '../../src/store/storedState';
import { selectWatchItems } from '../../src/store/watchlistSlice';
import { widgetSnapshotSchema } from '../../src/widget/widgetSnapshot';
import fixture from '../fixtures/storageVersion1.json';
import { createFixtureDependencies } from '../support/storageFixture';
import { startRuntime, TEST_PROPERTY } from '../support/testRuntime';

const CHUNK_PREFIX = 'chunk/0/';

const expectedRecords = Object.entries(fixture.userStorage)
  .filter(([key]) => key.startsWith(CHUNK_PREFIX))
  .map(([key, { data }]) => [key.slice(CHUNK_PREFIX.length), data]);

test.each([...deviceSliceNames, ...accountSliceNames])(
  'the fixture has an entry for the stored slice %s',
  sliceName => {
    expect(
      expectedRecords.map(([key]) => parseRecordKey(key).sliceName),
    ).toContain(sliceName);
  },
);

test('every record loads with all of its fields', async () => {
  const { userStorage } = createFixtureDependencies();

  const { state } = await loadStoredState(createRecordStorage(userStorage));

  expect(Object.fromEntries(splitIntoRecords(state))).toMatchObject(
    Object.fromEntries(expectedRecords),
  );
});

test('the watchlist is found under its stored key', async () => {
  const { store } = await startRuntime(createFixtureDependencies());

  const items = selectWatchItems(store.getState(), TEST_PROPERTY);

  expect(items.map(({ query }) => query)).toEqual([
    'winter hikes',
    '冬山 装備',
  ]);
});

test('the daily history is found under its stored key', async () => {
  const { store } = await startRuntime(createFixtureDependencies());

  const stored = selectStoredHistory(store.getState(), {
    ...TEST_PROPERTY,
    searchType: 'web',
  });

  expect(stored?.history.clicks).toEqual([96, 104, 0, 99, 101, 60, 12]);
});

test('the credentials are readable', async () => {
  const { runTask } = await startRuntime(createFixtureDependencies());

  const actual = await runTask((_dispatch, _getState, { credentials }) =>
    Promise.all([
      credentials.readDeviceSecret(),
      credentials.readTokens('account-1'),
    ]),
  );

  expect(actual).toEqual(Object.values(fixture.keychain));
});

test('the widget snapshot loads with all of its fields', () => {
  expect(widgetSnapshotSchema.parse(fixture.widgetSnapshot)).toEqual(
    fixture.widgetSnapshot,
  );
});

test("the widget snapshot's link names its property", () => {
  expect(parsePropertyLink(fixture.widgetSnapshot.deepLink)).toEqual(
    TEST_PROPERTY,
  );
});
