import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  colors,
  fonts,
  radii,
  spacing,
  textSizes,
  tones,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    container: { gap: 6 },
    field: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    searchField: { borderRadius: radii.chip },
    focused: { borderColor: tones.accent.text },
    invalid: { borderColor: tones.negative.text },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 1,
    },
    // 44 pt to the touch, and as high as a chip in the layout.
    searchContent: { marginVertical: -6 },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touchTargetSize,
      padding: 0,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: textSizes.item.fontSize,
      // The border of `field` shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    searchInput: { fontSize: textSizes.label.fontSize },
    multilineInput: {
      minHeight: 132,
      maxHeight: 220,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
    clearButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  });
