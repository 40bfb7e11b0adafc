import { z } from 'zod';
import type { KeyValueStorage } from '../platform/storage';
import { createTextStorage } from './textStorage';

const FORMAT_VERSION = 1;

const zStoredRecord = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

/** Stores JSON values, each with the format version. */
export interface RecordStorage {
  listKeys(): Promise<string[]>;
  /** Rejects when the record is missing, damaged or of another version. */
  readRecord(key: string): Promise<unknown>;
  /** Resolves to the record's length in characters. */
  writeRecord(key: string, data: unknown): Promise<number>;
  removeRecord(key: string): Promise<void>;
}

export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  const { listKeys, readText, writeText, removeText } =
    createTextStorage(storage);
  return {
    listKeys,
    removeRecord: removeText,

    async readRecord(key) {
      return zStoredRecord.parse(JSON.parse(await readText(key))).data;
    },

    async writeRecord(key, data) {
      const text = JSON.stringify({ version: FORMAT_VERSION, data });
      await writeText(key, text);
      return text.length;
    },
  };
}
