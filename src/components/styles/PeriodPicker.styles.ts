import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    fields: { flexDirection: 'row', gap: spacing.sm },
    comparison: { gap: spacing.sm },
    summary: { paddingTop: spacing.xs },
  });
