import type { ReactElement } from 'react';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { createStyles } from './styles/MenuButton.styles';

interface MenuButtonProps {
  /** The current choice. */
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Opens an OptionSheet from the heading of a card. */
export function MenuButton({
  label,
  accessibilityLabel,
  onPress,
}: MenuButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        size="caption"
        weight="medium"
        color="neutral"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
      <AppIcon name="chevron-down" size={16} />
    </AppPressable>
  );
}
