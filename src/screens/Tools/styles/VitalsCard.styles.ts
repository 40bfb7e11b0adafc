import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing, statusColors }: AppTheme) =>
  StyleSheet.create({
    bar: {
      height: 6,
      flexDirection: 'row',
      gap: 2,
      marginVertical: spacing.xs,
      borderRadius: 3,
      overflow: 'hidden',
    },
    good: { backgroundColor: statusColors.positive },
    average: { backgroundColor: statusColors.warning },
    poor: { backgroundColor: statusColors.negative },
  });
