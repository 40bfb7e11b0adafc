import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { zAlertSettings } from '../api/generated/zod.gen';

export const zAlertPreferences = zAlertSettings.pick({
  summaryTime: true,
  muteWeeklyPattern: true,
});

export type AlertPreferences = z.infer<typeof zAlertPreferences>;

const initialState: AlertPreferences = {
  summaryTime: '08:00',
  muteWeeklyPattern: true,
};

/** All accounts share these, so that their summaries make one notification. */
export const alertPreferencesSlice = createSlice({
  name: 'alertPreferences',
  initialState,
  reducers: {
    alertPreferencesChanged: (
      preferences,
      { payload }: PayloadAction<Partial<AlertPreferences>>,
    ) => ({ ...preferences, ...payload }),
  },
});

export const { alertPreferencesChanged } = alertPreferencesSlice.actions;
