import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginTop: -spacing.xs,
      marginRight: -spacing.md,
    },
    appName: { flex: 1 },
    introduction: { gap: spacing.sm, marginBottom: spacing.sm },
    spacer: { flexGrow: 1 },
    signInButton: { marginBottom: spacing.xs },
  });
