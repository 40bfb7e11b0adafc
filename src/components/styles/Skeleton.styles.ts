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
    avatar: { width: 32, height: 32 },
    title: { height: 14 },
    subtitle: { width: '40%', height: 10 },
    value: { width: 44, height: 16 },
  });
