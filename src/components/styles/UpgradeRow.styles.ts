import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1, gap: 2 },
  });
