import type { AppThunk } from '../store/appStore';
import { unreadableRecordsDiscarded } from '../store/storageSlice';

/** Deletes the records that failed to load, so that their keys can be saved again. */
export function discardUnreadableRecords(): AppThunk {
  return async (dispatch, getState, { userRecords }) => {
    await Promise.all(
      getState().storage.unreadableKeys.map(userRecords.removeRecord),
    );
    dispatch(unreadableRecordsDiscarded());
  };
}
