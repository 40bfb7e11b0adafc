import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { createStyles } from './styles/Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When defined, the chip has the role `radio`; otherwise `button`. */
  isSelected?: boolean;
  /** Shares the width of its row with the other chips. */
  isStretched?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isStretched = false,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const iconColor = isSelected ? 'accent' : 'secondary';
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.touchTarget, isStretched && styles.stretched, style]}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          isStretched && styles.stretchedChip,
        ]}
      >
        {icon && <AppIcon name={icon} size={16} color={iconColor} />}
        <AppText
          size="label"
          weight="medium"
          color={isSelected ? 'accent' : 'primary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <AppIcon name={trailingIcon} size={16} color={iconColor} />
        )}
      </View>
    </AppPressable>
  );
}
