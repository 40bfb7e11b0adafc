import { isKeyOfAccount } from '../services/account';

const SEPARATOR = '/';

/** A record holds a whole device slice, or one entry of an account slice. */
interface RecordLocation {
  sliceName: string;
  entryKey?: string;
}

export function createRecordKey(sliceName: string, entryKey: string): string {
  return sliceName + SEPARATOR + entryKey;
}

export function parseRecordKey(key: string): RecordLocation {
  const separatorIndex = key.indexOf(SEPARATOR);
  return separatorIndex === -1
    ? { sliceName: key }
    : {
        sliceName: key.slice(0, separatorIndex),
        entryKey: key.slice(separatorIndex + 1),
      };
}

export function isRecordOfAccount(key: string, accountId: string): boolean {
  const { entryKey } = parseRecordKey(key);
  return entryKey !== undefined && isKeyOfAccount(entryKey, accountId);
}
