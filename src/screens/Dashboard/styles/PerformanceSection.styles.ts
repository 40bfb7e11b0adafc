import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    skeleton: { gap: spacing.md },
    skeletonCard: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
  });
