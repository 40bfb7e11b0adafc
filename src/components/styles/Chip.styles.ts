import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, radii, spacing, tones }: AppTheme) =>
  StyleSheet.create({
    // 44 pt to the touch, 36 pt in the layout.
    touchTarget: {
      maxWidth: '100%',
      paddingVertical: spacing.xs,
      marginVertical: -spacing.xs,
    },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      paddingHorizontal: 10,
      borderRadius: radii.chip,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    stretched: { flexGrow: 1 },
    stretchedChip: { paddingHorizontal: 5, gap: spacing.xs },
    selected: {
      borderColor: tones.accent.background,
      backgroundColor: tones.accent.background,
    },
    label: { flexShrink: 1 },
  });
