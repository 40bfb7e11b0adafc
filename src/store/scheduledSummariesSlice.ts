import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';

/** The server can deliver a summary's event for this long. */
const RETENTION_MS = 90 * millisecondsInDay;

const initialState: Record<string, number> = {};

/**
 * Holds the fire time of each summary that the system was given, by
 * notificationId. One in the past was shown or cancelled, so its event must
 * not be shown.
 */
export const scheduledSummariesSlice = createSlice({
  name: 'scheduledSummaries',
  initialState,
  reducers: {
    summaryScheduled(
      fireTimes,
      { payload }: PayloadAction<{ id: string; fireTime: number }>,
    ) {
      fireTimes[payload.id] = payload.fireTime;
      for (const [id, fireTime] of Object.entries(fireTimes)) {
        if (payload.fireTime - fireTime > RETENTION_MS) {
          delete fireTimes[id];
        }
      }
    },
  },
});

export const { summaryScheduled } = scheduledSummariesSlice.actions;
