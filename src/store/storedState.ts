import type { z } from 'zod';
import type { RecordStorage } from '../storage/recordStorage';
import { createRecordKey, parseRecordKey } from './recordKeys';
import {
  accountSliceNames,
  deviceSliceNames,
  zAccountSlices,
  zDeviceSlices,
} from './slices';

const zStoredState = zDeviceSlices.extend(zAccountSlices.shape).partial();

export type StoredState = z.infer<typeof zStoredState>;
export type RecordMap = Map<string, unknown>;

interface LoadResult {
  state: StoredState;
  unreadableKeys: string[];
}

export function splitIntoRecords(state: StoredState): RecordMap {
  const records: RecordMap = new Map();
  for (const sliceName of deviceSliceNames) {
    records.set(sliceName, state[sliceName]);
  }
  for (const sliceName of accountSliceNames) {
    for (const [entryKey, entry] of Object.entries(state[sliceName] ?? {})) {
      records.set(createRecordKey(sliceName, entryKey), entry);
    }
  }
  return records;
}

function joinRecords(records: RecordMap): unknown {
  const deviceSlices: Record<string, unknown> = {};
  const accountSlices: Record<string, Record<string, unknown>> = {};
  for (const [key, data] of records) {
    const { sliceName, entryKey } = parseRecordKey(key);
    if (entryKey === undefined) {
      deviceSlices[sliceName] = data;
    } else {
      accountSlices[sliceName] = {
        ...accountSlices[sliceName],
        [entryKey]: data,
      };
    }
  }
  return { ...deviceSlices, ...accountSlices };
}

function getRecordKeyOfIssue({ path }: z.core.$ZodIssue): string {
  const [sliceName = '', entryKey = ''] = path.map(String);
  return sliceName in zAccountSlices.shape
    ? createRecordKey(sliceName, entryKey)
    : sliceName;
}

/** Loads every valid record. Rejects only when the records cannot be listed. */
export async function loadStoredState(
  storage: RecordStorage,
): Promise<LoadResult> {
  const keys = await storage.listKeys();
  const records: RecordMap = new Map();
  await Promise.allSettled(
    keys.map(async key => records.set(key, await storage.readRecord(key))),
  );

  const result = zStoredState.safeParse(joinRecords(records));
  for (const issue of result.error?.issues ?? []) {
    records.delete(getRecordKeyOfIssue(issue));
  }
  return {
    state: result.data ?? zStoredState.parse(joinRecords(records)),
    unreadableKeys: keys.filter(key => !records.has(key)),
  };
}
