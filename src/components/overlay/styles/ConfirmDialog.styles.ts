import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, radii, spacing }: AppTheme) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      gap: 20,
      padding: 20,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: spacing.sm,
    },
    button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  });
