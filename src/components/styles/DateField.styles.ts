import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  colors,
  fonts,
  radii,
  spacing,
  textSizes,
  tones,
}: AppTheme) =>
  StyleSheet.create({
    container: { flex: 1, gap: spacing.xs },
    box: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    active: { borderColor: tones.accent.text },
    invalid: { borderColor: tones.negative.text },
    label: { position: 'absolute', top: spacing.sm, start: spacing.md },
    // Covers the label, so that the whole box is the touch target.
    input: {
      minHeight: 52,
      paddingTop: spacing.xl,
      paddingBottom: 6,
      paddingHorizontal: spacing.md,
      color: colors.text,
      fontFamily: fonts.semibold,
      fontSize: textSizes.item.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
