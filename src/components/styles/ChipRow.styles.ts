import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    row: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -spacing.lg,
      marginVertical: -spacing.xs,
    },
    content: {
      flexGrow: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
  });
