import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({
  colors,
  statusColors,
  tones,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      height: touchTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
    band: {
      position: 'absolute',
      top: 2,
      bottom: 2,
      start: 0,
      end: 0,
      backgroundColor: tones.accent.background,
    },
    comparisonBand: { backgroundColor: colors.surfaceVariant },
    bandStart: { start: '50%' },
    bandEnd: { end: '50%' },
    circle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: 20,
    },
    edge: { backgroundColor: colors.primary },
    comparisonEdge: {
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.textSecondary,
      backgroundColor: colors.surfaceVariant,
    },
    unfinishedDot: {
      position: 'absolute',
      bottom: 4,
      width: 5,
      height: 5,
      borderRadius: 3,
      backgroundColor: statusColors.warning,
    },
  });
