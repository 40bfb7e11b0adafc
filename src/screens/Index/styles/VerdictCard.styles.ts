import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    header: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    icon: { marginLeft: -2, marginRight: 'auto' },
    age: { flexShrink: 1 },
  });
