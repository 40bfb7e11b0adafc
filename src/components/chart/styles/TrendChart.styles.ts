import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    // As high as the two lines of the readout.
    header: { minHeight: 38, justifyContent: 'center' },
    legend: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      marginTop: spacing.sm,
    },
    legendMarker: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
    legendText: { flexShrink: 1 },
  });
