import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    button: {
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      marginVertical: -spacing.xs,
      paddingStart: spacing.sm,
    },
  });
