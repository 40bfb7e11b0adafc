import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, shadows, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    touchTarget: { height: touchTargetSize, justifyContent: 'center' },
    disabled: { opacity: 0.4 },
    track: {
      width: 44,
      padding: 3,
      borderRadius: 13,
      backgroundColor: colors.switchTrack,
    },
    checkedTrack: { backgroundColor: colors.primary },
    thumb: {
      width: 20,
      height: 20,
      borderRadius: 10,
      backgroundColor: colors.onPrimary,
      boxShadow: shadows.control,
    },
  });
