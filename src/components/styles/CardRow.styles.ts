import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ colors, radii }: AppTheme) =>
  StyleSheet.create({
    row: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
