import { type ReactElement, useState } from 'react';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { METRIC_LABELS } from '../../../services/metricFormat';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type { RowSort, SearchType } from '../../../types';
import { createStyles } from '../styles/ListHeading.styles';

const SORT_OPTIONS: (RowSort & { label: string })[] = [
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

interface SortButtonProps {
  sort: RowSort;
  searchType: SearchType;
  onChange: (sort: RowSort) => void;
}

export function SortButton({
  sort,
  searchType,
  onChange,
}: SortButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = SORT_OPTIONS.filter(option =>
    getSupportedMetrics(searchType).includes(option.metric),
  ).map(({ label, ...value }) => ({ label, value }));
  const selectedOption = options.find(
    ({ value }) =>
      value.metric === sort.metric && value.direction === sort.direction,
  );
  return (
    <>
      <AppPressable
        aria-label={`Sort: ${selectedOption?.label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.sortButton}
      >
        <AppText
          size="caption"
          weight="semibold"
          color="accent"
          style={styles.columnName}
        >
          {METRIC_LABELS[sort.metric]}
        </AppText>
        <AppIcon
          name={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
          size={14}
          color="accent"
        />
      </AppPressable>
      <OptionSheet
        isVisible={isSheetVisible}
        title="Sort by"
        options={options}
        value={selectedOption?.value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
