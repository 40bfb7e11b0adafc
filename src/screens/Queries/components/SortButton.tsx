import type { ReactElement } from 'react';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { METRIC_LABELS } from '../../../services/metricFormat';
import type { RowSort } from '../../../types';
import { findSortOption } from '../services/sortOptions';
import { createStyles } from '../styles/ListHeading.styles';

interface SortButtonProps {
  sort: RowSort;
  onPress: () => void;
}

export function SortButton({ sort, onPress }: SortButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <AppPressable
      aria-label={`Sort: ${findSortOption(sort)?.label}`}
      onPress={onPress}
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
  );
}
