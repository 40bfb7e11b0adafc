import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, radii, spacing }: AppTheme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      pointerEvents: 'box-none',
    },
    dialog: {
      width: '100%',
      maxWidth: 360,
      maxHeight: '90%',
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
