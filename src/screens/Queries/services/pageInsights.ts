import type { PerformanceRow } from '../../../types';

const MIN_COMPETING_PERCENT = 10;
const LAST_POSITION_OF_PAGE_ONE = 10;
const LAST_POSITION_OF_PAGE_TWO = 20;

/**
 * Counts the pages that have at least 10% of one query's impressions. A link to
 * a section (`#fragment`) is shown together with its page, so it is ignored.
 */
export function countCompetingPages(pageRows: PerformanceRow[]): number {
  const rows = pageRows.filter(row => !row.page?.includes('#'));
  const total = rows.reduce((sum, row) => sum + row.impressions, 0);
  return rows.filter(
    row => row.impressions * 100 >= total * MIN_COMPETING_PERCENT,
  ).length;
}

export function isNearPageOne({ position }: PerformanceRow): boolean {
  return (
    position !== null &&
    position > LAST_POSITION_OF_PAGE_ONE &&
    position <= LAST_POSITION_OF_PAGE_TWO
  );
}
