import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    periodControls: { marginVertical: -spacing.sm },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
    },
    stepper: { marginHorizontal: -spacing.md },
    // A width that ignores the dates keeps the arrows under the finger from step to step.
    stepperInRow: { flex: 1, maxWidth: 200 },
  });
