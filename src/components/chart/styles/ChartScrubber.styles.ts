import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    readoutArea: { flex: 1 },
    cursor: {
      position: 'absolute',
      width: 14,
      marginLeft: -7,
      alignItems: 'center',
    },
    line: { width: 1, opacity: 0.6 },
    dot: {
      position: 'absolute',
      width: 14,
      height: 14,
      marginTop: -7,
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });
