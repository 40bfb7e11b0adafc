import { weakMapMemoize } from '@reduxjs/toolkit';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const getFormat = weakMapMemoize(
  (locale: string, hasMinutes: boolean) =>
    new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
      ...(hasMinutes && { minute: '2-digit' }),
      timeZone: 'UTC',
    }),
);

/** `summaryTime` has the form HH:mm. */
export function parseSummaryTime(summaryTime: string): TimeOfDay {
  const [hour = 0, minute = 0] = summaryTime.split(':').map(Number);
  return { hour, minute };
}

export function encodeSummaryTime({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/** "8:30 AM" */
export function formatTimeOfDay(
  { hour, minute }: TimeOfDay,
  locale: string,
): string {
  return getFormat(locale, true).format(Date.UTC(2000, 0, 1, hour, minute));
}

/** "8 AM" */
export function formatHour(hour: number, locale: string): string {
  return getFormat(locale, false).format(Date.UTC(2000, 0, 1, hour));
}
