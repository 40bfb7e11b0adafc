import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: spacing.md },
    content: { flex: 1, gap: spacing.sm, paddingTop: 3 },
  });
