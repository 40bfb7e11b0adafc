import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    skeleton: { gap: spacing.sm },
    metricCards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  });
