import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    sparkline: { marginHorizontal: -spacing.xs },
    figures: { minWidth: 56, alignItems: 'flex-end', gap: 2 },
    skeleton: { gap: spacing.sm },
  });
