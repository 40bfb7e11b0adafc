import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xxl,
    },
    texts: { maxWidth: 300, width: '100%', gap: 6 },
    text: { textAlign: 'center' },
    action: { minWidth: 140, maxWidth: '100%' },
  });
