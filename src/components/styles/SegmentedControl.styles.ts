import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({
  colors,
  radii,
  shadows,
  spacing,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 3,
      borderRadius: radii.chip,
      backgroundColor: colors.segmentTrack,
    },
    // 44 pt to the touch inside a track of 38 pt.
    touchTarget: {
      flexGrow: 1,
      flexShrink: 1,
      paddingVertical: 6,
      marginVertical: -3,
    },
    segment: {
      flexGrow: 1,
      minHeight: 32,
      minWidth: touchTargetSize,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.chip - 2,
    },
    selected: {
      backgroundColor: colors.surfaceSelected,
      boxShadow: shadows.control,
    },
    label: { textAlign: 'center' },
  });
