import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountConnected, accountRemoved } from './accountsSlice';

/** The ids of removed accounts whose data may still exist, here or on the server. */
const initialState: string[] = [];

export const pendingRemovalsSlice = createSlice({
  name: 'pendingRemovals',
  initialState,
  reducers: {
    removalCompleted: (accountIds, { payload }: PayloadAction<string>) =>
      accountIds.filter(id => id !== payload),
  },
  extraReducers: builder => {
    builder
      .addCase(accountRemoved, (accountIds, { payload }) => [
        ...new Set([...accountIds, payload]),
      ])
      .addCase(accountConnected, (accountIds, { payload }) =>
        accountIds.filter(id => id !== payload.id),
      );
  },
});

export const { removalCompleted } = pendingRemovalsSlice.actions;
