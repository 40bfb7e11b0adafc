import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({
  cardPadding,
  spacing,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    legend: { marginHorizontal: -cardPadding, marginVertical: -spacing.xs },
    row: {
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: cardPadding,
    },
    dot: { width: 8, height: 8, borderRadius: 4 },
    label: { flex: 1 },
    chevron: { marginHorizontal: -spacing.xs },
  });
