import type { ReactElement } from 'react';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type { RowSort, SearchType } from '../../../types';
import { findSortOption, SORT_OPTIONS } from '../services/sortOptions';

interface SortSheetProps {
  isVisible: boolean;
  sort: RowSort;
  searchType: SearchType;
  onChange: (sort: RowSort) => void;
  onClose: () => void;
}

export function SortSheet({
  isVisible,
  sort,
  searchType,
  onChange,
  onClose,
}: SortSheetProps): ReactElement {
  const options = SORT_OPTIONS.filter(option =>
    getSupportedMetrics(searchType).includes(option.metric),
  );
  return (
    <OptionSheet
      isVisible={isVisible}
      title="Sort by"
      options={options.map(option => ({ label: option.label, value: option }))}
      value={findSortOption(sort)}
      onSelect={({ metric, direction }) => onChange({ metric, direction })}
      onClose={onClose}
    />
  );
}
