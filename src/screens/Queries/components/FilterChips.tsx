import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SearchTypeButton } from '../../../components/SearchTypeButton';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { FixedReport } from '../../../navigation/types';
import { SEARCH_TYPE_LABELS } from '../../../services/searchTypes';
import type { DimensionFilter } from '../../../types';
import { formatRowKey } from '../services/dimensions';
import { createStyles } from '../styles/FilterChips.styles';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  return (
    <Chip
      icon="filter-outline"
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

interface FilterChipsProps {
  filters: DimensionFilter[];
  /** The one of `filters` that cannot be removed. */
  subject?: DimensionFilter;
  fixedReport: FixedReport | undefined;
  /** Further chips for the shared period. A `fixedReport` replaces them. */
  children: ReactNode;
}

/** Shows what narrows the current route, and removes it from the route's params. */
export function FilterChips({
  filters,
  subject,
  fixedReport,
  children,
}: FilterChipsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { setParams } = useAppNavigation();
  const { siteUrl } = useActiveProperty();
  const formatPeriod = usePeriodFormatter();
  return (
    <View style={styles.chips}>
      {fixedReport ? (
        <RemovableChip
          label={[
            SEARCH_TYPE_LABELS[fixedReport.searchType],
            formatPeriod(fixedReport.range),
          ].join(', ')}
          onRemove={() => setParams({ fixedReport: undefined })}
        />
      ) : (
        <>
          <SearchTypeButton />
          {children}
        </>
      )}
      {filters
        .filter(filter => filter !== subject)
        .map(filter => (
          <RemovableChip
            key={filter.dimension}
            label={formatRowKey(filter.dimension, filter.expression, siteUrl)}
            onRemove={() =>
              setParams({ filters: filters.filter(other => other !== filter) })
            }
          />
        ))}
    </View>
  );
}
