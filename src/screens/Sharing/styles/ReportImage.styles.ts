import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, spacing }: AppTheme) =>
  StyleSheet.create({
    page: { backgroundColor: colors.surface },
    header: {
      gap: 2,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      backgroundColor: colors.header,
    },
    overline: { letterSpacing: 0.6, textTransform: 'uppercase', opacity: 0.85 },
    metrics: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    metric: { width: '50%' },
    note: { width: '100%' },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
    },
    spreadRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    section: {
      marginHorizontal: spacing.lg,
      paddingBottom: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    tableHeader: { paddingTop: 10, paddingBottom: spacing.xs },
    tableRow: {
      flexDirection: 'row',
      alignItems: 'baseline',
      paddingVertical: 2,
    },
    // Keeps right-to-left text in the column of the other rows.
    queryCell: { flex: 1, textAlign: 'left' },
    numberCell: { minWidth: 48, textAlign: 'right' },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      backgroundColor: colors.background,
    },
    skeleton: { gap: spacing.lg },
  });
