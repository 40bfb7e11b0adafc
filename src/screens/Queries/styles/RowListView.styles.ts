import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    // The toolbar's padding already gives part of the gap above.
    header: { gap: spacing.md, marginTop: -spacing.xs },
    headerWithoutRows: { paddingBottom: spacing.md },
    footer: { gap: spacing.md, paddingTop: spacing.md },
    note: { textAlign: 'center' },
  });
