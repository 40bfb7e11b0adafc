import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  cardPadding,
  colors,
  radii,
  spacing,
}: AppTheme) =>
  StyleSheet.create({
    block: { borderRadius: radii.badge, backgroundColor: colors.segmentTrack },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: cardPadding,
    },
    texts: { flex: 1, gap: spacing.sm },
  });
