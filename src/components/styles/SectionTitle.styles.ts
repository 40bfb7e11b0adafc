import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
    title: { flex: 1, letterSpacing: 0.6, textTransform: 'uppercase' },
    action: { marginVertical: -10, marginRight: -6 },
  });
