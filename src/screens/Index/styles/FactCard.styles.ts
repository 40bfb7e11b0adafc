import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ cardPadding, spacing }: AppTheme) =>
  StyleSheet.create({
    row: {
      minHeight: 42,
      alignItems: 'center',
      justifyContent: 'space-between',
      flexDirection: 'row',
      gap: spacing.lg,
      paddingHorizontal: cardPadding,
      paddingVertical: 11,
    },
    label: { maxWidth: '55%' },
    value: { flex: 1, textAlign: 'right' },
  });
