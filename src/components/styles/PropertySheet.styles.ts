import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ cardPadding, colors, spacing }: AppTheme) =>
  StyleSheet.create({
    options: { marginHorizontal: -cardPadding },
    searchField: {
      marginHorizontal: -spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
