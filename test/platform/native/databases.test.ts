import { readFileSync } from 'node:fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// The adapter looks its native module up when it is loaded.
const includeDatabase = jest.fn();
NativeModules.DatabaseBackupIOS = { includeDatabase };
const { openDatabases } = require('../../../src/platform/native/databases');

test('keeps user data out of the other databases', async () => {
  const { userStorage, cacheStorage, installStorage } = openDatabases();

  await userStorage.setMany({ watchlist: '[]' });

  expect(await userStorage.getAllKeys()).toEqual(['watchlist']);
  expect(await cacheStorage.getAllKeys()).toEqual([]);
  expect(await installStorage.getAllKeys()).toEqual([]);
});

test('includes the user database in the iOS backup', async () => {
  const includedName = new Promise(resolve =>
    includeDatabase.mockImplementation(resolve),
  );

  openDatabases();

  expect(await includedName).toBe('user');
});

test.each(['backup_rules', 'data_extraction_rules'])(
  'Android %s.xml includes the user database and nothing else',
  fileName => {
    const rules = readFileSync(
      `android/app/src/main/res/xml/${fileName}.xml`,
      'utf8',
    );

    expect(openDatabases().userStorage).toBe(createAsyncStorage('user'));
    expect(new Set(rules.match(/<include .*>/g))).toEqual(
      new Set([
        '<include domain="file" path="async-storage/databases/user/" />',
      ]),
    );
  },
);
