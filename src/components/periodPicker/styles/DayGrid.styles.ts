import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({
  spacing,
  statusColors,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    weekday: { flex: 1, paddingBottom: spacing.xs, textAlign: 'center' },
    blank: { flex: 1, height: touchTargetSize },
    // No month reaches the right side of the sixth week.
    legend: {
      position: 'absolute',
      end: 0,
      bottom: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    legendDot: {
      width: 6,
      height: 6,
      borderRadius: 3,
      backgroundColor: statusColors.warning,
    },
  });
