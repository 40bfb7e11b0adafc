import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, radii, spacing }: AppTheme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingTop: spacing.xs,
    },
    month: {
      flexGrow: 1,
      flexBasis: '30%',
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
    },
    enabled: { backgroundColor: colors.surfaceVariant },
    visible: { backgroundColor: colors.primary },
  });
