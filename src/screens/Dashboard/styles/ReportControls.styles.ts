import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    segments: { flexGrow: 1 },
    stepperRow: { marginVertical: -spacing.sm },
    // A width that ignores the dates keeps the arrows under the finger from step to step.
    stepper: { flex: 1, maxWidth: 196, marginStart: -spacing.md },
  });
