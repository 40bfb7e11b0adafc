import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { alertOpened } from './pastAlertsSlice';
import { propertyActivated } from './settingsSlice';

interface NavigationState {
  /** The root navigator starts again when this changes. */
  activationCount: number;
  /** When set, it starts at this URL's inspection instead of the Dashboard. */
  initialInspectionUrl?: string;
  /** When true, it starts with the property list above the Dashboard. */
  isPropertyListRequested?: boolean;
  /** Set if an alert opened the active property. */
  openedNotificationId?: string;
}

const initialState: NavigationState = { activationCount: 0 };

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    propertyListRequested: ({ activationCount }) => ({
      activationCount: activationCount + 1,
      isPropertyListRequested: true,
    }),
    /** Dispatch it directly after `propertyActivated`. */
    initialInspectionChosen(
      navigation,
      { payload: url }: PayloadAction<string>,
    ) {
      navigation.initialInspectionUrl = url;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(propertyActivated, ({ activationCount }) => ({
        activationCount: activationCount + 1,
      }))
      .addCase(alertOpened, (navigation, { payload: notificationId }) => {
        navigation.openedNotificationId = notificationId;
      });
  },
});

export const { initialInspectionChosen, propertyListRequested } =
  navigationSlice.actions;
