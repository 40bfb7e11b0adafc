import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  colors,
  radii,
  spacing,
  tones,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    button: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
    },
    compact: { minHeight: touchTargetSize },
    primary: { backgroundColor: colors.primary },
    tonal: { backgroundColor: tones.accent.background },
    text: { paddingHorizontal: spacing.md },
    destructive: { backgroundColor: colors.destructive },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1, textAlign: 'center' },
  });
