import {
  createAsyncStorage,
  clearAllMockStorages,
} from '@react-native-async-storage/async-storage/jest';
import { setGenericPassword } from 'react-native-keychain';
import { createKeychainStorage } from '../../../src/platform/native/keychainStorage';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockItems.set(service, { username, password });
    return { service };
  }),
  getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
  getAllGenericPasswordServices: async () => [...mockItems.keys()],
}));

function startApp() {
  return createKeychainStorage(createAsyncStorage('install'));
}

beforeEach(() => {
  mockItems.clear();
  clearAllMockStorages();
});

test('keeps an item across restarts', async () => {
  await startApp().setItem('account-1', 'token');

  expect(await startApp().getItem('account-1')).toBe('token');
});

test('removes only the given key', async () => {
  const storage = startApp();
  await storage.setItem('account-1', 'first');
  await storage.setItem('account-2', 'second');

  await storage.removeItem('account-1');

  expect(await storage.getItem('account-1')).toBeNull();
  expect(await storage.getItem('account-2')).toBe('second');
});

test('stores items for this device only, readable after the first unlock', async () => {
  await startApp().setItem('account-1', 'token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('account-1', 'token', {
    service: 'account-1',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(startApp().setItem('account-1', 'token')).rejects.toThrow(
    'returned false',
  );
});

test('never returns an item of a previous install', async () => {
  mockItems.set('account-1', { password: 'stale' });

  expect(await startApp().getItem('account-1')).toBeNull();
});

test('keeps its items when the install marker is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await startApp().setItem('account-1', 'token');
  const installStorage = createAsyncStorage('install');
  jest
    .spyOn(installStorage, 'getMany')
    .mockRejectedValueOnce(new Error('I/O error'));

  expect(await createKeychainStorage(installStorage).getItem('account-1')).toBe(
    'token',
  );
});
