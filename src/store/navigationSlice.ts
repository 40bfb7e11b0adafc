import { createSlice } from '@reduxjs/toolkit';
import { propertyActivated } from './settingsSlice';

/** The root navigator starts again at the Dashboard when activationCount changes. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { activationCount: 0 },
  reducers: {},
  extraReducers: builder => {
    builder.addCase(propertyActivated, navigation => {
      navigation.activationCount += 1;
    });
  },
});
