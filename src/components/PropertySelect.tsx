import { type ReactElement, useState } from 'react';
import type { Property } from '../types';
import { AppIcon } from './AppIcon';
import { Avatar } from './Avatar';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { PropertySheet } from './PropertySheet';
import { SectionCard } from './SectionCard';

interface PropertySelectProps {
  /** From `selectProperty`. */
  value: Property | undefined;
  subtitle?: string;
  onChange: (property: Property) => void;
}

/** A card that chooses a property for a setting, without making it active. */
export function PropertySelect({
  value,
  subtitle,
  onChange,
}: PropertySelectProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SectionCard hasDividers>
        <ListRow
          leading={
            value ? <Avatar name={value.name} /> : <IconTile icon="web" />
          }
          title={value?.name ?? 'Choose a property'}
          subtitle={subtitle}
          trailing={<AppIcon name="chevron-down" />}
          hasChevron={false}
          onPress={() => setIsSheetVisible(true)}
        />
      </SectionCard>
      {isSheetVisible && (
        <PropertySheet
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
