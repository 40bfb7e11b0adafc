import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, spacing }: AppTheme) =>
  StyleSheet.create({
    fields: { flexDirection: 'row', gap: spacing.sm },
    comparison: { gap: spacing.sm },
    summary: {
      marginHorizontal: -spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
