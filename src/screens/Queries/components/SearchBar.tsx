import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { PeriodButton } from '../../../components/periodPicker/PeriodButton';
import { SearchField } from '../../../components/SearchField';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { describeFailure } from '../../../services/failure';
import type { ListDimension } from '../../../services/rowList';
import type { RowSearch } from '../../../types';
import { getPluralNoun } from '../services/dimensions';
import { hasSearchOperators } from '../services/listRequest';
import { createStyles } from '../styles/SearchBar.styles';
import type { RowListViewModel } from '../viewmodel/useRowListViewModel';

const OPERATORS: { value: RowSearch['operator']; label: string }[] = [
  { value: 'contains', label: 'Contains' },
  { value: 'notContains', label: 'Doesn’t contain' },
  { value: 'includingRegex', label: 'Regex' },
];

interface SearchBarProps {
  viewModel: RowListViewModel;
  /** Undefined for the watchlist. */
  dimension: ListDimension | undefined;
}

/** The filter field and the dates. The operators appear once there is text. */
export function SearchBar({
  viewModel: { searchState, resource, history, fixedReport },
  dimension,
}: SearchBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { isNarrow } = useTextWidth();
  const [isFocused, setIsFocused] = useState(false);
  const { failure } = resource;
  const fieldLabel = `Filter ${
    dimension ? getPluralNoun(dimension) : 'watchlist'
  }`;
  const isFieldExpanded = fixedReport !== undefined || (isNarrow && isFocused);
  return (
    <>
      <View style={styles.row}>
        <SearchField
          label={fieldLabel}
          placeholder={isNarrow && !isFieldExpanded ? 'Filter' : fieldLabel}
          value={searchState.text}
          onChangeText={searchState.changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          error={
            failure?.code === 'invalid_expression'
              ? describeFailure(failure)
              : undefined
          }
          style={styles.field}
        />
        {!isFieldExpanded && <PeriodButton history={history} />}
      </View>
      {searchState.text !== '' &&
        dimension &&
        hasSearchOperators(dimension) && (
          <ChipRow>
            {OPERATORS.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === searchState.operator}
                onPress={() => searchState.chooseOperator(value)}
              />
            ))}
          </ChipRow>
        )}
    </>
  );
}
