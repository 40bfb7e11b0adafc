import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { propertyActivated } from './settingsSlice';

interface NavigationState {
  /** The root navigator starts again when this changes. */
  activationCount: number;
  /** When set, it starts at this URL's inspection instead of the Dashboard. */
  initialInspectionUrl?: string;
}

const initialState: NavigationState = { activationCount: 0 };

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    /** Dispatch it directly after `propertyActivated`. */
    initialInspectionChosen(
      navigation,
      { payload: url }: PayloadAction<string>,
    ) {
      navigation.initialInspectionUrl = url;
    },
  },
  extraReducers: builder => {
    builder.addCase(propertyActivated, ({ activationCount }) => ({
      activationCount: activationCount + 1,
    }));
  },
});

export const { initialInspectionChosen } = navigationSlice.actions;
