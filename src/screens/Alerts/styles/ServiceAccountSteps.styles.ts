import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, radii, spacing }: AppTheme) =>
  StyleSheet.create({
    steps: { gap: spacing.lg },
    addressBox: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceVariant,
    },
    address: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  });
