import { discardUnreadableRecords } from '../repositories/storageRepository';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/slices';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

/**
 * - `unavailable`: nothing could be loaded, and nothing is saved until a restart.
 * - `unsaved`: a write failed, usually because the disk is full. It is retried.
 * - `unreadable`: some records are damaged or from a newer version. They are
 *   kept, and changes to them are not saved, until the user discards them.
 */
export type StorageProblem = 'unavailable' | 'unsaved' | 'unreadable';

interface StorageStatus {
  problem: StorageProblem | undefined;
  discardUnreadable: AsyncAction<[]>;
}

function selectStorageProblem({
  storage,
}: RootState): StorageProblem | undefined {
  if (storage.status === 'unavailable') {
    return 'unavailable';
  }
  if (storage.hasUnsavedChanges) {
    return 'unsaved';
  }
  return storage.unreadableKeys.length > 0 ? 'unreadable' : undefined;
}

export function useStorageStatus(): StorageStatus {
  const dispatch = useAppDispatch();
  return {
    problem: useAppSelector(selectStorageProblem),
    discardUnreadable: useAsyncAction(() =>
      dispatch(discardUnreadableRecords()),
    ),
  };
}
