import { createSelector } from '@reduxjs/toolkit';
import { type Day, getReportingDay } from '../services/dates/days';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/slices';

const selectToday = createSelector(
  (state: RootState) => state.device.currentTime,
  getReportingDay,
);

/** The current day in Google's reporting time zone. */
export function useToday(): Day {
  return useAppSelector(selectToday);
}
