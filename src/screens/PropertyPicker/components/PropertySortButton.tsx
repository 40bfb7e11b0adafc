import { type ReactElement, useState } from 'react';
import { Chip } from '../../../components/Chip';
import {
  OptionSheet,
  type SheetOption,
} from '../../../components/overlay/OptionSheet';
import type { PropertySort } from '../../../types';

const SORT_OPTIONS: Record<PropertySort, SheetOption<PropertySort>> = {
  name: {
    value: 'name',
    label: 'Name',
    description: 'A to Z',
    icon: 'sort-alphabetical-variant',
  },
  clicks: {
    value: 'clicks',
    label: 'Clicks',
    description: 'Busiest first',
    icon: 'cursor-default-click-outline',
  },
  fall: {
    value: 'fall',
    label: 'Biggest fall',
    description: 'See which site needs attention',
    icon: 'trending-down',
  },
};

interface PropertySortButtonProps {
  sort: PropertySort;
  onChange: (sort: PropertySort) => void;
}

export function PropertySortButton({
  sort,
  onChange,
}: PropertySortButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = SORT_OPTIONS[sort];
  return (
    <>
      <Chip
        icon="sort-variant"
        label={label}
        accessibilityLabel={`Sort by: ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isVisible={isSheetOpen}
        title="Sort properties"
        options={Object.values(SORT_OPTIONS)}
        value={sort}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
