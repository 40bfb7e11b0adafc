import { DAY_MS, formatDay, getPacificOffset, parseDay } from '../calendar';
import type { Model } from './model';
import type { ReportRequest } from './request';

const HOURLY_HISTORY_DAYS = 10;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** The consecutive time intervals into which a report divides its range. */
interface Intervals {
  /** Day indexes, one more than `keys`; fractional for hours. */
  boundaries: Float64Array;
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
    const hourEnds = days.flatMap(day =>
      HOURS.map(hour => day - oldestDay + (hour + 1) / HOURS.length),
    );
    return {
      boundaries: Float64Array.of(startIndex, ...hourEnds),
      keys: days.flatMap(day => HOURS.map(hour => formatHour(day, hour))),
    };
  }
  const endDays = request.dimensions.includes('date') ? days : days.slice(-1);
  const dayEnds = endDays.map(day => day - oldestDay + 1);
  return {
    boundaries: Float64Array.of(startIndex, ...dayEnds),
    keys: endDays.map(formatDay),
  };
}
