import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    advice: { marginTop: spacing.xs, marginBottom: spacing.md },
  });
