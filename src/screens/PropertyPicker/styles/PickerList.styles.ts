import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    // The first item is a heading, which has its own space above it.
    content: { paddingTop: 0 },
    pinnedHeading: {
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    footer: { gap: spacing.md, paddingTop: spacing.lg },
  });
