import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ spacing, tones }: AppTheme) =>
  StyleSheet.create({
    cell: { flexGrow: 1, flexBasis: '40%' },
    card: { flexGrow: 1, paddingVertical: 10, paddingHorizontal: spacing.md },
    selected: { borderColor: tones.accent.text },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 6,
    },
    sparkline: { flexGrow: 1, flexBasis: 16, marginTop: spacing.xs },
    sparklineBesideBadge: { maxWidth: 64 },
  });
