import pLimit from 'p-limit';
import { z } from 'zod';
import type { SecureStorage } from '../platform/storage';
import { parseJson } from '../services/json';

const DEVICE_SECRET_KEY = 'deviceSecret';

const zTokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** When accessToken expires, in epoch milliseconds. */
  expiresAt: z.number(),
});

export type Tokens = z.infer<typeof zTokens>;

export interface CredentialStorage {
  /** Resolves to null when the tokens are missing or damaged. */
  readTokens(accountId: string): Promise<Tokens | null>;
  writeTokens(accountId: string, tokens: Tokens): Promise<void>;
  removeTokens(accountId: string): Promise<void>;
  readDeviceSecret(): Promise<string | null>;
  writeDeviceSecret(deviceSecret: string): Promise<void>;
}

function createTokensKey(accountId: string): string {
  return `tokens.${accountId}`;
}

function parseTokens(text: string): Tokens | null {
  return zTokens.safeParse(parseJson(text)).data ?? null;
}

export function createCredentialStorage(
  secureStorage: SecureStorage,
): CredentialStorage {
  const runInOrder = pLimit(1);
  // Every request needs the credentials, and a keychain read decrypts.
  const loadedItems = new Map<string, string>();

  function readItem(key: string): Promise<string | null> {
    return runInOrder(async () => {
      const value = loadedItems.get(key) ?? (await secureStorage.getItem(key));
      if (value !== null) {
        loadedItems.set(key, value);
      }
      return value;
    });
  }

  function writeItem(key: string, value: string): Promise<void> {
    return runInOrder(async () => {
      await secureStorage.setItem(key, value);
      loadedItems.set(key, value);
    });
  }

  function removeItem(key: string): Promise<void> {
    return runInOrder(async () => {
      loadedItems.delete(key);
      await secureStorage.removeItem(key);
    });
  }

  return {
    async readTokens(accountId) {
      const text = await readItem(createTokensKey(accountId));
      return text === null ? null : parseTokens(text);
    },
    writeTokens: (accountId, tokens) =>
      writeItem(createTokensKey(accountId), JSON.stringify(tokens)),
    removeTokens: accountId => removeItem(createTokensKey(accountId)),
    readDeviceSecret: () => readItem(DEVICE_SECRET_KEY),
    writeDeviceSecret: deviceSecret =>
      writeItem(DEVICE_SECRET_KEY, deviceSecret),
  };
}
