import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ radii }: AppTheme) =>
  StyleSheet.create({
    // A row keeps the badge as wide as its text inside a column too.
    container: { flexDirection: 'row' },
    badge: {
      flexShrink: 1,
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: radii.badge,
    },
  });
