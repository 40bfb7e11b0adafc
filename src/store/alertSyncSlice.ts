import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../types';
import { accountRemoved } from './accountsSlice';

export interface AlertSync {
  /** The JSON of the settings that the server is known to have. */
  sentSettings?: string;
  /** The time of the last successful check, in epoch milliseconds. */
  checkedAt?: number;
  failure?: Failure;
}

const initialState: Record<string, AlertSync> = {};

/** Holds each account's requests since the app started. It is not stored. */
export const alertSyncSlice = createSlice({
  name: 'alertSync',
  initialState,
  reducers: {
    alertSyncUpdated(
      syncs,
      { payload }: PayloadAction<AlertSync & { accountId: string }>,
    ) {
      const { accountId, ...changes } = payload;
      syncs[accountId] = { ...syncs[accountId], ...changes };
    },
  },
  extraReducers: builder => {
    builder.addCase(accountRemoved, (syncs, { payload: accountId }) => {
      delete syncs[accountId];
    });
  },
});

export const { alertSyncUpdated } = alertSyncSlice.actions;
