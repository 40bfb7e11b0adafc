import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  fonts,
  radii,
  spacing,
  textSizes,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    container: { gap: 6 },
    searchField: { borderRadius: radii.chip },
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
      fontFamily: fonts.regular,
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
