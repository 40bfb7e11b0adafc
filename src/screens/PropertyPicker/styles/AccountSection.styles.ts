import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({
  cardPadding,
  spacing,
  touchTargetSize,
}: AppTheme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
    },
    button: {
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
    },
    email: { flexShrink: 1 },
    columnLabel: { marginRight: cardPadding },
    banner: { marginBottom: spacing.md },
  });
