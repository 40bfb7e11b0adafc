import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginVertical: -spacing.sm,
      marginStart: -spacing.md,
    },
    // A constant width keeps the arrows under the finger from step to step.
    dates: {
      flexBasis: 116,
      flexShrink: 1,
      minHeight: touchTargetSize,
      justifyContent: 'center',
      marginHorizontal: -6,
    },
    datesText: { textAlign: 'center', lineHeight: 17 },
    comparisonLabel: {
      flexGrow: 1,
      flexShrink: 0,
      marginEnd: spacing.sm,
      textAlign: 'right',
      lineHeight: 14,
    },
  });
