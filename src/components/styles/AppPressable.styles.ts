import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    opacity: { opacity: 0.6 },
    highlight: { backgroundColor: colors.surfaceVariant },
  });
