import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    headerActions: {
      flexDirection: 'row',
      alignItems: 'center',
      marginLeft: -spacing.lg,
      marginRight: spacing.md,
    },
    toolbar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },
    // With less width than flexBasis, the dates wrap to a second row.
    searchField: { flexGrow: 1, flexBasis: 170 },
  });
