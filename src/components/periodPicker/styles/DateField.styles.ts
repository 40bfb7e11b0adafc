import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ fonts, spacing }: AppTheme) =>
  StyleSheet.create({
    container: { flex: 1, gap: spacing.xs },
    label: { position: 'absolute', top: spacing.sm, start: spacing.md },
    // Covers the label, so that the whole box is the touch target.
    input: {
      minHeight: 52,
      paddingTop: spacing.xl,
      paddingBottom: 6,
      paddingHorizontal: spacing.md,
      fontFamily: fonts.semibold,
    },
  });
