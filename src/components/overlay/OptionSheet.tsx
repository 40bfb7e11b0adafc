import { type ReactElement, type ReactNode, startTransition } from 'react';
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
  /** The current choice, or null for none. If undefined, the sheet is a menu of actions. */
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** Shown above the options. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
  children,
}: OptionSheetProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isChoice = value !== undefined;
  return (
    <ModalSheet
      isVisible={isVisible}
      title={title}
      footer={footer}
      onClose={onClose}
    >
      {children}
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
              // The sheet starts to close before the selection renders.
              startTransition(() => {
                onSelect(option.value);
              });
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
