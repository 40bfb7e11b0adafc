import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { isKeyOfAccount } from '../services/account';
import { accountSliceNames, reduceSlices, type RootState } from './slices';
import type { StoredState } from './storedState';

export const storedStateLoaded = createAction<StoredState>('storedStateLoaded');

function dropEntriesOfAccount(state: RootState, accountId: string): RootState {
  let result = state;
  for (const sliceName of accountSliceNames) {
    const entries = Object.entries(state[sliceName]);
    const remainingEntries = entries.filter(
      ([key]) => !isKeyOfAccount(key, accountId),
    );
    if (remainingEntries.length < entries.length) {
      result = { ...result, [sliceName]: Object.fromEntries(remainingEntries) };
    }
  }
  return result;
}

/** Runs the slices, then drops whatever they hold for a removed account. */
export function reduceRootState(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (storedStateLoaded.match(action)) {
    return { ...state, ...action.payload };
  }
  return state.storage.removedAccountIds.reduce(dropEntriesOfAccount, state);
}
