import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, spacing, statusColors }: AppTheme) =>
  StyleSheet.create({
    unreadMark: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      width: 14,
      height: 14,
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.header,
      backgroundColor: statusColors.warning,
      pointerEvents: 'none',
    },
  });
