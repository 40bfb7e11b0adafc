import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ cardPadding, spacing }: AppTheme) =>
  StyleSheet.create({
    card: { padding: 0, marginBottom: spacing.md },
    figures: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    chart: { paddingHorizontal: cardPadding, paddingBottom: spacing.md },
  });
