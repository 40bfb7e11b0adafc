import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** The app started in the foreground or returned to it. */
export const appOpened = createAction('device/appOpened');

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, currentTime: 0 },
  reducers: {
    connectionLost(device) {
      device.isOnline = false;
    },
    connectionRestored(device) {
      device.isOnline = true;
    },
    clockTicked(device, { payload }: PayloadAction<number>) {
      device.currentTime = payload;
    },
  },
});

export const { connectionLost, connectionRestored, clockTicked } =
  deviceSlice.actions;
