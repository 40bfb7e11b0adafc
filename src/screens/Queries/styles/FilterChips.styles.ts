import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    // Wraps instead of scrolling, so that no active filter is out of sight.
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  });
