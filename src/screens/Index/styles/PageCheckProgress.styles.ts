import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({
  cardPadding,
  colors,
  spacing,
  tones,
}: AppTheme) =>
  StyleSheet.create({
    panel: {
      gap: 10,
      marginTop: spacing.xs,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    texts: { flex: 1 },
    track: {
      height: 6,
      flexDirection: 'row',
      borderRadius: 3,
      backgroundColor: tones.accent.background,
    },
    fill: { flexBasis: 6, borderRadius: 3, backgroundColor: tones.accent.text },
    // Spans the card, so its heading fits on one line at a width of 320.
    footerBanner: {
      gap: spacing.sm,
      marginTop: spacing.xs,
      marginHorizontal: -cardPadding,
      marginBottom: -cardPadding,
      paddingHorizontal: cardPadding,
      borderRadius: 0,
    },
  });
