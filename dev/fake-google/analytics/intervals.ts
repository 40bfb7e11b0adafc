import { DAY_MS, formatDay, getPacificOffset, parseDay } from '../calendar';
import type { Model } from './model';
import type { ReportRequest } from './request';

const HOURLY_HISTORY_DAYS = 10;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** The consecutive time intervals into which a report divides its range. */
export interface Intervals {
  /** The day index at which the first interval starts. */
  startIndex: number;
  /** The day index at which each interval ends; fractional for hours. */
  endIndexes: number[];
  keys: string[];
}

export function formatHour(day: number, hour: number): string {
  const offset = getPacificOffset((day + 0.5) * DAY_MS);
  return `${formatDay(day)}T${String(hour).padStart(2, '0')}:00:00${offset}`;
}

/** Days before the first data, or not yet published, get no interval. */
export function getIntervals(
  { calendar, firstDataDay }: Model,
  request: ReportRequest,
): Intervals {
  const { oldestDay, latestFinalDay, today } = calendar;
  const isHourly = request.dimensions.includes('hour');
  const firstDay = Math.max(
    parseDay(request.startDate),
    isHourly ? today - HOURLY_HISTORY_DAYS + 1 : firstDataDay,
  );
  const lastDay = Math.min(
    parseDay(request.endDate),
    request.dataState === 'final' ? latestFinalDay : today,
  );
  const days = Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
  const startIndex = firstDay - oldestDay;

  if (isHourly) {
    return {
      startIndex,
      endIndexes: days.flatMap(day =>
        HOURS.map(hour => day - oldestDay + (hour + 1) / HOURS.length),
      ),
      keys: days.flatMap(day => HOURS.map(hour => formatHour(day, hour))),
    };
  }
  const endDays = request.dimensions.includes('date') ? days : days.slice(-1);
  return {
    startIndex,
    endIndexes: endDays.map(day => day - oldestDay + 1),
    keys: endDays.map(formatDay),
  };
}
