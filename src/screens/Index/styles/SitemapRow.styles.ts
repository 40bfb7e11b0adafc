import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ cardPadding, colors, spacing }: AppTheme) =>
  StyleSheet.create({
    row: {
      gap: spacing.sm,
      paddingHorizontal: cardPadding,
      paddingVertical: spacing.md,
      backgroundColor: colors.surface,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1, marginVertical: 2 },
    chevron: { marginHorizontal: -spacing.xs },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    note: { marginTop: -spacing.xs },
    deleteButton: {
      flexGrow: 1,
      minWidth: 88,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.destructive,
    },
  });
