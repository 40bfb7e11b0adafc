import pLimit from 'p-limit';
import type { KeyValueStorage } from '../platform/storage';

/** At most 1.2 MB as UTF-8, which is below Android's 2 MB row limit. */
const CHUNK_LENGTH = 400_000;
const COUNT_PREFIX = 'count/';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Stores text of any length, as a chunk count and that many chunks. */
export interface TextStorage {
  listKeys(): Promise<string[]>;
  /** Rejects when `key` or one of its chunks is missing. */
  readText(key: string): Promise<string>;
  writeText(key: string, text: string): Promise<void>;
  removeText(key: string): Promise<void>;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const end = start + CHUNK_LENGTH;
    const splitsSurrogatePair =
      (text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const chunk = text.slice(start, splitsSurrogatePair ? end + 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

function createChunkKey(key: string, index: number): string {
  return `chunk/${index}/${key}`;
}

export function createTextStorage(storage: KeyValueStorage): TextStorage {
  const runInOrder = pLimit(1);

  async function listChunkKeys(key: string): Promise<string[]> {
    const countKey = COUNT_PREFIX + key;
    const values = await storage.getMany([countKey]);
    return Array.from({ length: Number(values[countKey]) }, (_, index) =>
      createChunkKey(key, index),
    );
  }

  return {
    listKeys: () =>
      runInOrder(async () => {
        const keys = await storage.getAllKeys();
        return keys
          .filter(key => key.startsWith(COUNT_PREFIX))
          .map(key => key.slice(COUNT_PREFIX.length));
      }),

    async readText(key) {
      const chunkKeys = await listChunkKeys(key);
      const values = await storage.getMany(chunkKeys);
      const chunks = chunkKeys.map(chunkKey => values[chunkKey]);
      if (chunks.length === 0 || !chunks.every(Boolean)) {
        throw new Error(`key ${key} is missing or lacks a chunk`);
      }
      return chunks.join('');
    },

    writeText: (key, text) =>
      runInOrder(async () => {
        const chunks = splitText(text);
        const surplusKeys = (await listChunkKeys(key)).slice(chunks.length);
        await storage.setMany({
          [COUNT_PREFIX + key]: String(chunks.length),
          ...Object.fromEntries(
            chunks.map((chunk, index) => [createChunkKey(key, index), chunk]),
          ),
        });
        await storage.removeMany(surplusKeys);
      }),

    removeText: key =>
      runInOrder(async () => {
        await storage.removeMany([
          COUNT_PREFIX + key,
          ...(await listChunkKeys(key)),
        ]);
      }),
  };
}
