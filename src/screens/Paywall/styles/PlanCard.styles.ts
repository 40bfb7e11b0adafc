import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const PLAN_CARD_HEIGHT = 62;

export const createStyles = ({ colors, radii, spacing, tones }: AppTheme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: PLAN_CARD_HEIGHT,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    selectedCard: {
      borderColor: tones.accent.text,
      backgroundColor: tones.accent.background,
    },
    texts: { flex: 1 },
  });
