import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ cardPadding, spacing }: AppTheme) =>
  StyleSheet.create({
    row: { gap: 2, paddingHorizontal: cardPadding, paddingVertical: 10 },
    figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    label: { flex: 1 },
  });
