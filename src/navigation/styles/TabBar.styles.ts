import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, tabBarHeight }: AppTheme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      height: tabBarHeight,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    // "Dashboard" must fit a fifth of 320 pt.
    label: { fontSize: 11 },
  });
