import { weakMapMemoize } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats instants, given in epoch milliseconds, in the phone's time zone. */
export interface TimeFormatter {
  /** "7:15 AM" */
  formatTime(time: number): string;
  /** "Nov 3", with the year unless it is the current one. */
  formatDate(time: number): string;
  /** "Nov 3, 7:15 AM", or only the time for today. */
  formatDateTime(time: number): string;
  /** "just now" or "2 hours ago" */
  formatAge(time: number): string;
}

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { month: 'short', day: 'numeric' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const getFormat = weakMapMemoize(
  (locale: string, name: keyof typeof FORMAT_OPTIONS) =>
    new Intl.DateTimeFormat(locale, FORMAT_OPTIONS[name]),
);

export function createTimeFormatter(
  locale: string,
  currentTime: number,
): TimeFormatter {
  function formatTime(time: number): string {
    return getFormat(locale, 'time').format(time);
  }

  function formatDate(time: number): string {
    return getFormat(
      locale,
      isSameYear(time, currentTime) ? 'date' : 'dateWithYear',
    ).format(time);
  }

  function formatDateTime(time: number): string {
    return isSameDay(time, currentTime)
      ? formatTime(time)
      : `${formatDate(time)}, ${formatTime(time)}`;
  }

  function formatAge(time: number): string {
    return currentTime - time < millisecondsInMinute
      ? 'just now'
      : formatDistanceStrict(time, currentTime, {
          addSuffix: true,
          roundingMethod: 'trunc',
        });
  }

  return { formatTime, formatDate, formatDateTime, formatAge };
}
