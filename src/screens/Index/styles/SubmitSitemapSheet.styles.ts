import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, radii, spacing }: AppTheme) =>
  StyleSheet.create({
    preview: {
      gap: 2,
      padding: spacing.md,
      borderRadius: radii.chip,
      backgroundColor: colors.surfaceVariant,
    },
  });
