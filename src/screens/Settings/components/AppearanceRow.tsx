import { type ReactElement, useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import {
  OptionSheet,
  type SheetOption,
} from '../../../components/overlay/OptionSheet';
import type { Appearance } from '../../../theme';

const OPTIONS: SheetOption<Appearance>[] = [
  {
    value: 'system',
    label: 'System',
    description: 'Follows your phone’s setting',
    icon: 'theme-light-dark',
  },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

interface AppearanceRowProps {
  appearance: Appearance;
  onChoose: (appearance: Appearance) => void;
}

export function AppearanceRow({
  appearance,
  onChoose,
}: AppearanceRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        value={OPTIONS.find(option => option.value === appearance)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Appearance"
        options={OPTIONS}
        value={appearance}
        onSelect={onChoose}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
