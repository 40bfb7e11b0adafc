import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    illustration: {
      flexGrow: 8,
      maxHeight: 320,
      marginHorizontal: -spacing.lg,
    },
  });
