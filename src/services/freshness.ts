import { millisecondsInMinute } from 'date-fns/constants';

/** The server caches Google's rows for as long, so asking sooner gains nothing. */
export const MAX_FRESH_AGE_MS = 15 * millisecondsInMinute;

/** Both parameters are in epoch milliseconds. */
export function isDataFresh(fetchedAt: number, currentTime: number): boolean {
  // The age is negative after the phone's clock was set back.
  return Math.abs(currentTime - fetchedAt) < MAX_FRESH_AGE_MS;
}
