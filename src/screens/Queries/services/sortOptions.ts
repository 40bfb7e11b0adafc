import type { RowSort } from '../../../types';

interface SortOption extends RowSort {
  label: string;
}

export const SORT_OPTIONS: SortOption[] = [
  { metric: 'clicks', direction: 'descending', label: 'Most clicks' },
  { metric: 'clicks', direction: 'ascending', label: 'Fewest clicks' },
  { metric: 'impressions', direction: 'descending', label: 'Most impressions' },
  {
    metric: 'impressions',
    direction: 'ascending',
    label: 'Fewest impressions',
  },
  { metric: 'ctr', direction: 'descending', label: 'Highest CTR' },
  { metric: 'ctr', direction: 'ascending', label: 'Lowest CTR' },
  { metric: 'position', direction: 'ascending', label: 'Best position' },
  { metric: 'position', direction: 'descending', label: 'Worst position' },
];

export function findSortOption(sort: RowSort): SortOption | undefined {
  return SORT_OPTIONS.find(
    ({ metric, direction }) =>
      metric === sort.metric && direction === sort.direction,
  );
}
