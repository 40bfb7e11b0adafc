import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, spacing }: AppTheme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: 6,
      backgroundColor: colors.header,
    },
    title: { flex: 1, minHeight: 52, justifyContent: 'center' },
  });
