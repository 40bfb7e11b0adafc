import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountConnected, accountRemoved } from './accountsSlice';
import { isRecordOfAccount } from './recordKeys';

interface StorageState {
  /** With `unavailable`, the records could not be listed and none is written. */
  status: 'loading' | 'ready' | 'unavailable';
  /** Records that failed to load. They are never overwritten. */
  unreadableKeys: string[];
  hasUnsavedChanges: boolean;
  /** Accounts removed since the app started. The store drops their entries. */
  removedAccountIds: string[];
}

const initialState: StorageState = {
  status: 'loading',
  unreadableKeys: [],
  hasUnsavedChanges: false,
  removedAccountIds: [],
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpened(
      storage,
      { payload: unreadableKeys }: PayloadAction<string[]>,
    ) {
      storage.status = 'ready';
      storage.unreadableKeys = unreadableKeys;
    },
    storageFailedToOpen(storage) {
      storage.status = 'unavailable';
    },
    unreadableRecordsDiscarded(storage) {
      storage.unreadableKeys = [];
    },
    saveFinished(storage, { payload }: PayloadAction<{ isSaved: boolean }>) {
      storage.hasUnsavedChanges = !payload.isSaved;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accountRemoved, (storage, { payload: accountId }) => {
        storage.removedAccountIds.push(accountId);
        storage.unreadableKeys = storage.unreadableKeys.filter(
          key => !isRecordOfAccount(key, accountId),
        );
      })
      .addCase(accountConnected, (storage, { payload: account }) => {
        storage.removedAccountIds = storage.removedAccountIds.filter(
          id => id !== account.id,
        );
      });
  },
});

export const {
  storageOpened,
  storageFailedToOpen,
  unreadableRecordsDiscarded,
  saveFinished,
} = storageSlice.actions;
