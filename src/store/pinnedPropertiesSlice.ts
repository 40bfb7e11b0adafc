import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createPropertyKey } from '../services/account';
import type { PropertyRef } from '../types';

const initialState: Record<string, true> = {};

export const pinnedPropertiesSlice = createSlice({
  name: 'pinnedProperties',
  initialState,
  reducers: {
    propertyPinToggled(pins, { payload }: PayloadAction<PropertyRef>) {
      const key = createPropertyKey(payload);
      if (pins[key]) {
        delete pins[key];
      } else {
        pins[key] = true;
      }
    },
  },
});

export const { propertyPinToggled } = pinnedPropertiesSlice.actions;
