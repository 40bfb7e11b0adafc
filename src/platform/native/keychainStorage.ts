import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../storage';

const INSTALL_MARKER_KEY = 'isKeychainInitialized';

// iOS keeps keychain items after an uninstall. Without this, a reinstall would
// inherit the device secret and the tokens of accounts that it does not list.
async function removePreviousInstallItems(
  installStorage: KeyValueStorage,
): Promise<void> {
  const values = await installStorage.getMany([INSTALL_MARKER_KEY]);
  if (values[INSTALL_MARKER_KEY]) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({ service })));
  await installStorage.setMany({ [INSTALL_MARKER_KEY]: 'true' });
}

/** `installStorage` must be deleted by an uninstall and by nothing else. */
export function createKeychainStorage(
  installStorage: KeyValueStorage,
): SecureStorage {
  const initialization = removePreviousInstallItems(installStorage).catch(
    (error: unknown) => console.warn('Keychain cleanup failed', error),
  );

  return {
    async getItem(key) {
      await initialization;
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await initialization;
      // Both options let a background task read the item on a locked phone.
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error('setGenericPassword returned false');
      }
    },
    async removeItem(key) {
      await initialization;
      await resetGenericPassword({ service: key });
    },
  };
}
