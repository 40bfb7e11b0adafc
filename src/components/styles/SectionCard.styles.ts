import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  cardPadding,
  colors,
  radii,
  shadows,
}: AppTheme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    padded: { padding: cardPadding },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
  });
