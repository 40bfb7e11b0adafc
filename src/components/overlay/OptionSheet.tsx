import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppIcon, type IconName } from '../AppIcon';
import { ListRow } from '../ListRow';
import { ModalSheet } from './ModalSheet';
import { createStyles } from './styles/OptionSheet.styles';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactElement;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: ReadonlyArray<SheetOption<Value>>;
  /** The current choice. Without it, the sheet is a menu of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isChoice = value !== undefined;
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role={isChoice ? 'radiogroup' : undefined} style={styles.options}>
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={option.label}
            titleColor={option.isDestructive ? 'negative' : 'primary'}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            iconTone={option.isDestructive ? 'negative' : 'accent'}
            trailing={
              option.value === value && (
                <AppIcon name="check" size={22} color="accent" />
              )
            }
            hasChevron={false}
            isSelected={isChoice ? option.value === value : undefined}
            isDisabled={option.isDisabled}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
