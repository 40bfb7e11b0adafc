import { z } from 'zod';
import type { PropertyRef } from '../types';

export const READ_SCOPE = 'https://www.googleapis.com/auth/webmasters.readonly';
export const WRITE_SCOPE = 'https://www.googleapis.com/auth/webmasters';

const KEY_SEPARATOR = '|';

export const zGoogleAccount = z.object({
  id: z.string(),
  email: z.string(),
  scopes: z.array(z.string()),
  addedAt: z.number(),
  needsReconnect: z.boolean(),
});

export type GoogleAccount = z.infer<typeof zGoogleAccount>;

export function hasWriteAccess(scopes: string[]): boolean {
  return scopes.includes(WRITE_SCOPE);
}

export function hasReadAccess(scopes: string[]): boolean {
  return scopes.includes(READ_SCOPE) || hasWriteAccess(scopes);
}

/** Data under such a key is deleted together with the account. */
export function createAccountKey(
  accountId: string,
  ...parts: string[]
): string {
  return [accountId, ...parts].join(KEY_SEPARATOR);
}

export function createPropertyKey({ accountId, siteUrl }: PropertyRef): string {
  return createAccountKey(accountId, siteUrl);
}

export function isKeyOfAccount(key: string, accountId: string): boolean {
  return key === accountId || key.startsWith(accountId + KEY_SEPARATOR);
}
