import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Appearance } from '../theme';
import type { PropertyRef, PropertySort } from '../types';
import { accountRemoved } from './accountsSlice';

const zPropertyRef = z.object({ accountId: z.string(), siteUrl: z.string() });

export const zSettings = z.object({
  activeProperty: zPropertyRef.nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  propertySort: z.enum(['name', 'clicks', 'fall']).default('name'),
  widgetProperty: zPropertyRef.nullable().default(null),
});

type Settings = z.infer<typeof zSettings>;

const initialState: Settings = {
  activeProperty: null,
  appearance: 'system',
  propertySort: 'name',
  widgetProperty: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    propertyActivated(
      settings,
      { payload: { accountId, siteUrl } }: PayloadAction<PropertyRef>,
    ) {
      settings.activeProperty = { accountId, siteUrl };
    },
    propertySortChosen(settings, { payload }: PayloadAction<PropertySort>) {
      settings.propertySort = payload;
    },
    widgetPropertyChosen(
      settings,
      { payload: { accountId, siteUrl } }: PayloadAction<PropertyRef>,
    ) {
      settings.widgetProperty = { accountId, siteUrl };
    },
    appearanceChosen(settings, { payload }: PayloadAction<Appearance>) {
      settings.appearance = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountRemoved, (settings, { payload: accountId }) => {
      if (settings.activeProperty?.accountId === accountId) {
        settings.activeProperty = null;
      }
      if (settings.widgetProperty?.accountId === accountId) {
        settings.widgetProperty = null;
      }
    });
  },
});

export const {
  propertyActivated,
  propertySortChosen,
  widgetPropertyChosen,
  appearanceChosen,
} = settingsSlice.actions;
