import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    dayTitle: { paddingBottom: spacing.sm },
    lastOfDay: { paddingBottom: spacing.md },
  });
