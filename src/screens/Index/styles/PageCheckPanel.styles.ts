import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    offer: { gap: 6, marginTop: spacing.xs },
    note: { textAlign: 'center' },
  });
