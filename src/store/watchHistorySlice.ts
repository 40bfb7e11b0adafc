import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { zDailyHistory } from '../services/dailyHistory';
import { createHistoryKey, type HistoryRef } from './historySlice';

export const zWatchHistory = z.object({
  query: z.string(),
  history: zDailyHistory,
  fetchedAt: z.number(),
});

export type WatchHistory = z.infer<typeof zWatchHistory>;

const NO_HISTORIES: WatchHistory[] = [];

const initialState: Record<string, WatchHistory[]> = {};

/**
 * Holds the daily figures of watched queries, by property and search type. It
 * is apart from the watchlist, so that pressing a star rewrites no history.
 */
export const watchHistorySlice = createSlice({
  name: 'watchHistory',
  initialState,
  reducers: {
    watchHistoriesUpdated(
      lists,
      {
        payload,
      }: PayloadAction<{ ref: HistoryRef; histories: WatchHistory[] }>,
    ) {
      lists[createHistoryKey(payload.ref)] = payload.histories;
    },
  },
  selectors: {
    selectWatchHistories: (lists, ref: HistoryRef) =>
      lists[createHistoryKey(ref)] ?? NO_HISTORIES,
    selectWatchHistory: (lists, ref: HistoryRef, query: string) =>
      lists[createHistoryKey(ref)]?.find(entry => entry.query === query),
  },
});

export const { watchHistoriesUpdated } = watchHistorySlice.actions;
export const { selectWatchHistories, selectWatchHistory } =
  watchHistorySlice.selectors;
