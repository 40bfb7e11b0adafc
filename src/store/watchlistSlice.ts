import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createPropertyKey } from '../services/account';
import type { WatchItem } from '../services/watchlist';
import type { PropertyRef } from '../types';

const NO_ITEMS: WatchItem[] = [];

const initialState: Record<string, WatchItem[]> = {};

/** Holds the watched queries, newest first, by property. */
export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {
    /** Ignores an item whose query is already watched. */
    queriesPinned(
      lists,
      { payload }: PayloadAction<{ property: PropertyRef; items: WatchItem[] }>,
    ) {
      const key = createPropertyKey(payload.property);
      const items = lists[key] ?? [];
      const queries = new Set(items.map(item => item.query));
      lists[key] = [
        ...payload.items.filter(item => !queries.has(item.query)),
        ...items,
      ].sort(
        (first, second) =>
          second.createdAt - first.createdAt ||
          (first.query < second.query ? -1 : 1),
      );
    },
    queryUnpinned(
      lists,
      { payload }: PayloadAction<{ property: PropertyRef; query: string }>,
    ) {
      const key = createPropertyKey(payload.property);
      lists[key] = (lists[key] ?? []).filter(
        item => item.query !== payload.query,
      );
    },
  },
  selectors: {
    selectWatchItems: (lists, property: PropertyRef) =>
      lists[createPropertyKey(property)] ?? NO_ITEMS,
    selectWatchItem: (lists, property: PropertyRef, query: string) =>
      lists[createPropertyKey(property)]?.find(item => item.query === query),
  },
});

export const { queriesPinned, queryUnpinned } = watchlistSlice.actions;
export const { selectWatchItem, selectWatchItems } = watchlistSlice.selectors;
