import { type ReactElement, useState } from 'react';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { matchesSearchText } from '../services/property';
import type { Property } from '../types';
import { Avatar } from './Avatar';
import { OptionSheet } from './overlay/OptionSheet';
import { SearchField } from './SearchField';
import { StatusMessage } from './StatusMessage';
import { createStyles } from './styles/PropertySheet.styles';
import { usePropertyOptions } from './viewmodel/usePropertyOptions';

const MIN_OPTION_COUNT_FOR_SEARCH = 8;

interface PropertySheetProps {
  value: Property | undefined;
  /** Called after `onClose`. */
  onSelect: (property: Property) => void;
  onClose: () => void;
}

export function PropertySheet({
  value,
  onSelect,
  onClose,
}: PropertySheetProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const options = usePropertyOptions();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option =>
    matchesSearchText(option.value, searchText),
  );
  // In the footer, the field keeps its position while the sheet's height changes.
  const footer = options.length >= MIN_OPTION_COUNT_FOR_SEARCH && (
    <SearchField
      label="Search properties"
      value={searchText}
      onChangeText={setSearchText}
      style={styles.searchField}
    />
  );
  return (
    <OptionSheet
      isVisible
      title="Property"
      options={matches.map(option => ({
        ...option,
        leading: <Avatar name={option.label} />,
      }))}
      footer={footer}
      value={value ?? null}
      onSelect={onSelect}
      onClose={onClose}
    >
      {matches.length === 0 && searchText !== '' && (
        <StatusMessage
          icon="magnify"
          title="No matching properties"
          message="Check the spelling. Only verified websites are listed here."
        />
      )}
    </OptionSheet>
  );
}
