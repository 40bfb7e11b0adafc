export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const HISTORY_MONTHS = 16;
const FINAL_DATA_LAG_DAYS = 3;

const offsetFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Los_Angeles',
  timeZoneName: 'longOffset',
});

/** Pacific calendar days, each as the number of days since 1970-01-01. */
export interface Calendar {
  oldestDay: number;
  latestFinalDay: number;
  today: number;
}

export function parseDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function formatDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the Pacific UTC offset at `timeMs`, such as `-08:00`. */
export function getPacificOffset(timeMs: number): string {
  return offsetFormat.format(timeMs).slice(-6);
}

export function getCalendar(timeMs: number): Calendar {
  const offsetMs = parseInt(getPacificOffset(timeMs), 10) * 60 * MINUTE_MS;
  const today = Math.floor((timeMs + offsetMs) / DAY_MS);
  const oldestDate = new Date(today * DAY_MS);
  oldestDate.setUTCMonth(oldestDate.getUTCMonth() - HISTORY_MONTHS);
  return {
    oldestDay: oldestDate.getTime() / DAY_MS,
    latestFinalDay: today - FINAL_DATA_LAG_DAYS,
    today,
  };
}
