import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createAccountKey } from '../services/account';
import { type DailyHistory, zDailyHistory } from '../services/dailyHistory';
import type { PropertyRef, SearchType } from '../types';

export interface HistoryRef extends PropertyRef {
  searchType: SearchType;
}

export const zStoredHistory = z.object({
  history: zDailyHistory,
  fetchedAt: z.number(),
  /** The user asked for new data, and none has arrived since. */
  isInvalidated: z.boolean(),
});

type StoredHistory = z.infer<typeof zStoredHistory>;

const initialState: Record<string, StoredHistory> = {};

export function createHistoryKey(ref: HistoryRef): string {
  return createAccountKey(ref.accountId, ref.siteUrl, ref.searchType);
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyFetched(
      entries,
      {
        payload: { ref, history, fetchedAt },
      }: PayloadAction<{
        ref: HistoryRef;
        history: DailyHistory;
        fetchedAt: number;
      }>,
    ) {
      entries[createHistoryKey(ref)] = {
        history,
        fetchedAt,
        isInvalidated: false,
      };
    },
    historyInvalidated(entries, { payload: ref }: PayloadAction<HistoryRef>) {
      const entry = entries[createHistoryKey(ref)];
      if (entry) {
        entry.isInvalidated = true;
      }
    },
  },
  selectors: {
    selectStoredHistory: (entries, ref: HistoryRef) =>
      entries[createHistoryKey(ref)],
  },
});

export const { historyFetched, historyInvalidated } = historySlice.actions;
export const { selectStoredHistory } = historySlice.selectors;
