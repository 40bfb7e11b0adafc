import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createPropertyKey } from '../services/account';
import { matchesSearchText } from '../services/property';
import type { Property } from '../types';
import { AppIcon } from './AppIcon';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { ModalSheet } from './overlay/ModalSheet';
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
    <ModalSheet isVisible title="Property" footer={footer} onClose={onClose}>
      {matches.length === 0 && searchText !== '' ? (
        <StatusMessage
          icon="magnify"
          title="No matching properties"
          message="Check the spelling. Only verified websites are listed here."
        />
      ) : (
        <View role="radiogroup" style={styles.options}>
          {matches.map(({ value: property, label, description }) => (
            <ListRow
              key={createPropertyKey(property)}
              leading={<Avatar name={label} />}
              title={label}
              subtitle={description}
              trailing={
                property === value && (
                  <AppIcon name="check" size={22} color="accent" />
                )
              }
              hasChevron={false}
              isSelected={property === value}
              onPress={() => {
                onClose();
                onSelect(property);
              }}
            />
          ))}
        </View>
      )}
    </ModalSheet>
  );
}
