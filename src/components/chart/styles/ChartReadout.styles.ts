import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, spacing }: AppTheme) =>
  StyleSheet.create({
    readout: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      backgroundColor: colors.surface,
    },
    dates: { maxWidth: '55%' },
    valueRow: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: 6,
    },
    valueColumn: { flex: 1, alignItems: 'flex-end' },
    comparison: { textAlign: 'right' },
  });
