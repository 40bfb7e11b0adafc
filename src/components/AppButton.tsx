import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { createStyles } from './styles/AppButton.styles';

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tonal' | 'text' | 'destructive';
  icon?: IconName;
  /** For a button inside a row or a header. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors, tones } = useAppTheme();
  const isFilled = variant === 'primary' || variant === 'destructive';
  const color = isFilled ? 'onPrimary' : 'accent';
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={isFilled ? colors.onPrimary : tones.accent.text}
        />
      )}
      {icon && !isLoading && <AppIcon name={icon} color={color} />}
      <AppText
        size={isCompact ? 'label' : 'item'}
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
