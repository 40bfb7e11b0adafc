import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import type { TextColor } from './AppText';
import { IconTile } from './IconTile';
import { createStyles } from './styles/IconButton.styles';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `tonal` draws the icon on an accent tile. */
  variant?: 'plain' | 'tonal';
  color?: TextColor;
  size?: number;
  iconStyle?: StyleProp<TextStyle>;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'primary',
  size = 24,
  iconStyle,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {variant === 'tonal' ? (
        <IconTile icon={icon} />
      ) : (
        <AppIcon name={icon} size={size} color={color} style={iconStyle} />
      )}
    </AppPressable>
  );
}
