import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { zPropertyList } from '../api/generated/zod.gen';
import { createPropertyNames } from '../services/property';
import type { Property, PropertyRef } from '../types';

export const zStoredPropertyList = zPropertyList.extend({
  fetchedAt: z.number(),
});

type StoredPropertyList = z.infer<typeof zStoredPropertyList>;
type PropertiesState = Record<string, StoredPropertyList>;

const initialState: PropertiesState = {};

const listProperties = createSelector(
  (lists: PropertiesState) => lists,
  (lists): Property[] => {
    const entries = Object.entries(lists).flatMap(
      ([accountId, { properties }]) =>
        properties.map(entry => ({ ...entry, accountId })),
    );
    const names = createPropertyNames(entries.map(entry => entry.siteUrl));
    return entries.map(entry => ({
      ...entry,
      name: names.get(entry.siteUrl) ?? entry.siteUrl,
    }));
  },
);

export const propertiesSlice = createSlice({
  name: 'properties',
  initialState,
  reducers: {
    propertiesFetched(
      lists,
      { payload }: PayloadAction<StoredPropertyList & { accountId: string }>,
    ) {
      const { accountId, ...list } = payload;
      lists[accountId] = list;
    },
  },
  selectors: {
    selectAllProperties: listProperties,
    selectProperty: (lists, ref: PropertyRef | null) =>
      listProperties(lists).find(
        ({ accountId, siteUrl }) =>
          accountId === ref?.accountId && siteUrl === ref.siteUrl,
      ),
  },
});

export const { propertiesFetched } = propertiesSlice.actions;
export const { selectAllProperties, selectProperty } =
  propertiesSlice.selectors;
