import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

/** The styles that TextField and DateField share. */
export const createInputStyles = ({
  colors,
  radii,
  textSizes,
  tones,
}: AppTheme) =>
  StyleSheet.create({
    field: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: tones.accent.text },
    invalid: { borderColor: tones.negative.text },
    text: {
      color: colors.text,
      fontSize: textSizes.item.fontSize,
      // The border of `field` shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
