import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    banner: { marginBottom: spacing.md },
    footer: { marginTop: spacing.md },
  });
