import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    card: { gap: 20, padding: 20 },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
    },
    texts: { gap: spacing.xs },
  });
