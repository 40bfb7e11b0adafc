import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({
  cardPadding,
  spacing,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    row: {
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingHorizontal: cardPadding,
    },
    columnName: {
      flexShrink: 1,
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
    caption: { flex: 1, alignSelf: 'center', textAlign: 'right' },
    sortButton: {
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginRight: -cardPadding,
      paddingHorizontal: cardPadding,
    },
  });
