import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    list: { gap: 14 },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    texts: { flex: 1 },
  });
