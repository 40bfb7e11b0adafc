import { formatInteger } from '../../../services/metricFormat';

/** "1 page" or "1,284 pages". `noun` must have a regular plural. */
export function formatCount(
  count: number,
  noun: string,
  locale: string,
): string {
  return `${formatInteger(count, locale)} ${noun}${count === 1 ? '' : 's'}`;
}
