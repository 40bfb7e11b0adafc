import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    notice: { textAlign: 'center', paddingHorizontal: spacing.lg },
  });
