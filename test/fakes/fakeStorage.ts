import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/platform/storage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  isFull: boolean;
}

export interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();

  function readRow(key: string): string | null {
    const value = items.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`row ${key} exceeds ${ANDROID_ROW_LIMIT_BYTES} bytes`);
    }
    return value;
  }

  const storage: FakeKeyValueStorage = {
    items,
    isFull: false,
    getAllKeys: async () => [...items.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readRow(key)])),
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      // SQLite stores UTF-8, which cannot represent half of a surrogate pair.
      Object.entries(entries).forEach(([key, value]) =>
        items.set(key, Buffer.from(value).toString()),
      );
    },
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  };
  return storage;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
