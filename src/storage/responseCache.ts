import pLimit from 'p-limit';
import { z } from 'zod';
import { zFixedPeriod } from '../services/dates/periodChoice';
import type { RecordStorage } from './recordStorage';

const INDEX_KEY = 'index';

interface CacheLimits {
  /** In characters, which for this mostly ASCII data is close to bytes. */
  maxSize: number;
  maxEntryCount: number;
}

const DEFAULT_LIMITS: CacheLimits = { maxSize: 20_000_000, maxEntryCount: 500 };

/** The key and size of each entry, least recently written first. */
const zCacheIndex = z.array(z.tuple([z.string(), z.number()]));

export const zComparedPeriods = z.object({
  range: zFixedPeriod,
  compareRange: zFixedPeriod.optional(),
});

const zCacheEntry = z.object({
  data: z.unknown(),
  fetchedAt: z.number(),
  /** The dates of the request, if it had any. */
  periods: zComparedPeriods.optional(),
});

export type CacheEntry = z.infer<typeof zCacheEntry>;
type EntrySizes = Map<string, number>;

export interface ResponseCache {
  /** Resolves to null when the entry is missing or unreadable. */
  readEntry(key: string): Promise<CacheEntry | null>;
  /** Evicts the least recently written entries that exceed the limits. */
  writeEntry(key: string, entry: CacheEntry): Promise<void>;
  removeEntries(matchesKey: (key: string) => boolean): Promise<void>;
  getSize(): Promise<number>;
}

function sumSizes(sizes: EntrySizes): number {
  return [...sizes.values()].reduce((total, size) => total + size, 0);
}

/** Reads the index, and deletes entries that an interrupted write left out of it. */
async function loadSizes(records: RecordStorage): Promise<EntrySizes> {
  const sizes = new Map(
    await records
      .readRecord(INDEX_KEY)
      .then(zCacheIndex.parse)
      .catch(() => []),
  );
  const keys = await records.listKeys();
  await Promise.all(
    keys
      .filter(key => key !== INDEX_KEY && !sizes.has(key))
      .map(records.removeRecord),
  );
  return sizes;
}

export function createResponseCache(
  records: RecordStorage,
  limits = DEFAULT_LIMITS,
): ResponseCache {
  const runInOrder = pLimit(1);
  let loadedSizes: EntrySizes | undefined;

  async function getSizes(): Promise<EntrySizes> {
    loadedSizes ??= await loadSizes(records);
    return loadedSizes;
  }

  async function removeWhere(
    sizes: EntrySizes,
    shouldRemove: (key: string) => boolean,
  ): Promise<void> {
    for (const key of [...sizes.keys()]) {
      if (shouldRemove(key)) {
        await records.removeRecord(key);
        sizes.delete(key);
      }
    }
    await records.writeRecord(INDEX_KEY, [...sizes]);
  }

  return {
    readEntry: key =>
      records
        .readRecord(key)
        .then(zCacheEntry.parse)
        .catch(() => null),

    writeEntry: (key, entry) =>
      runInOrder(async () => {
        const sizes = await getSizes();
        const size = await records.writeRecord(key, entry);
        sizes.delete(key);
        sizes.set(key, size);
        await removeWhere(
          sizes,
          () =>
            sizes.size > limits.maxEntryCount ||
            sumSizes(sizes) > limits.maxSize,
        );
      }),

    removeEntries: matchesKey =>
      runInOrder(async () => removeWhere(await getSizes(), matchesKey)),

    getSize: () => runInOrder(async () => sumSizes(await getSizes())),
  };
}
