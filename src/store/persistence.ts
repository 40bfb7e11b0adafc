import pLimit from 'p-limit';
import type { RecordStorage } from '../storage/recordStorage';
import type { AppStore } from './appStore';
import { storedStateLoaded } from './rootReducer';
import { accountSliceNames, deviceSliceNames, type RootState } from './slices';
import {
  saveFinished,
  storageFailedToOpen,
  storageOpened,
} from './storageSlice';
import {
  loadStoredState,
  type RecordMap,
  splitIntoRecords,
} from './storedState';

const STORED_SLICE_NAMES = [...deviceSliceNames, ...accountSliceNames];

interface Persistence {
  /** Loads the stored slices; from then on every change is saved. Never rejects. */
  loadState(): Promise<void>;
  /** Resolves when all changes so far were written or failed. Never rejects. */
  saveState(): Promise<void>;
}

function needsSave(previousState: RootState, state: RootState): boolean {
  const isRetryDue =
    state.storage.hasUnsavedChanges &&
    state.device.currentTime !== previousState.device.currentTime;
  return (
    isRetryDue ||
    state.storage.unreadableKeys !== previousState.storage.unreadableKeys ||
    STORED_SLICE_NAMES.some(
      sliceName => state[sliceName] !== previousState[sliceName],
    )
  );
}

export function createPersistence(
  store: AppStore,
  storage: RecordStorage,
): Persistence {
  const runInOrder = pLimit(1);
  let savedRecords: RecordMap = new Map();

  async function saveRecord(key: string, records: RecordMap): Promise<void> {
    if (records.has(key)) {
      await storage.writeRecord(key, records.get(key));
      savedRecords.set(key, records.get(key));
    } else {
      await storage.removeRecord(key);
      savedRecords.delete(key);
    }
  }

  async function saveChangedRecords(): Promise<void> {
    const state = store.getState();
    if (state.storage.status !== 'ready') {
      return;
    }
    const records = splitIntoRecords(state);
    const changedKeys = [
      ...new Set([...records.keys(), ...savedRecords.keys()]),
    ].filter(
      key =>
        records.get(key) !== savedRecords.get(key) &&
        !state.storage.unreadableKeys.includes(key),
    );
    const results = await Promise.allSettled(
      changedKeys.map(key => saveRecord(key, records)),
    );
    store.dispatch(
      saveFinished({
        isSaved: results.every(result => result.status === 'fulfilled'),
      }),
    );
  }

  function saveState(): Promise<void> {
    return runInOrder(saveChangedRecords);
  }

  function saveOnChange(): void {
    let previousState = store.getState();
    savedRecords = splitIntoRecords(previousState);
    store.subscribe(() => {
      const state = store.getState();
      if (needsSave(previousState, state)) {
        saveState();
      }
      previousState = state;
    });
  }

  async function loadState(): Promise<void> {
    const result = await loadStoredState(storage).catch(() => null);
    if (result === null) {
      store.dispatch(storageFailedToOpen());
      return;
    }
    store.dispatch(storedStateLoaded(result.state));
    saveOnChange();
    store.dispatch(storageOpened(result.unreadableKeys));
  }

  return { loadState, saveState };
}
