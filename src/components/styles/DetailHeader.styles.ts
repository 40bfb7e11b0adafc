import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, spacing }: AppTheme) =>
  StyleSheet.create({
    // Overlaps part of the content's top padding, which is sized for TabHeader.
    header: {
      zIndex: 1,
      minHeight: 52,
      marginBottom: -spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      backgroundColor: colors.background,
    },
    titleArea: { flex: 1, paddingRight: spacing.md },
    indented: { paddingLeft: spacing.md },
    title: { textAlign: 'left' },
  });
