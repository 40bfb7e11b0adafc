import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    calendar: { marginTop: -spacing.sm, marginBottom: -spacing.md },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      marginRight: -spacing.sm,
    },
    title: {
      flex: 1,
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    // The weekday initials and six weeks.
    grid: { minHeight: 20 + 6 * touchTargetSize },
  });
