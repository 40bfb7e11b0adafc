import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';
import NativeDatabaseBackupIOS from './specs/NativeDatabaseBackupIOS';

/** Android's backup rules in res/xml name this database's directory. */
const USER_DATABASE_NAME = 'user';

interface Databases {
  /** The only database in the system backup. */
  userStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  /** The native adapters' own state, which "Clear cache" must not delete. */
  installStorage: KeyValueStorage;
}

// On iOS, async-storage excludes a database from backups whenever it opens
// one, so the exclusion is cleared after the first read has opened it.
async function includeInIosBackup(userStorage: KeyValueStorage): Promise<void> {
  if (NativeDatabaseBackupIOS) {
    await userStorage.getAllKeys();
    await NativeDatabaseBackupIOS.includeDatabase(USER_DATABASE_NAME);
  }
}

export function openDatabases(): Databases {
  const userStorage = createAsyncStorage(USER_DATABASE_NAME);
  includeInIosBackup(userStorage).catch((error: unknown) =>
    console.warn('The user database is excluded from backups', error),
  );
  return {
    userStorage,
    cacheStorage: createAsyncStorage('cache'),
    installStorage: createAsyncStorage('install'),
  };
}
