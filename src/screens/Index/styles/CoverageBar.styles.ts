import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, statusColors }: AppTheme) =>
  StyleSheet.create({
    bar: {
      height: 6,
      flexDirection: 'row',
      gap: 1,
      overflow: 'hidden',
      borderRadius: 5,
    },
    short: { width: 64 },
    // The basis keeps one page among thousands visible.
    segment: { flexBasis: 2 },
    indexed: { backgroundColor: statusColors.positive },
    not_indexed: { backgroundColor: statusColors.warning },
    unchecked: { backgroundColor: colors.switchTrack },
  });
