import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    heading: { marginBottom: spacing.xs },
    choice: { marginTop: 'auto', paddingTop: spacing.xs },
    plans: { gap: spacing.sm },
    renewalTerms: { marginTop: spacing.md, textAlign: 'center' },
    links: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.lg,
      marginBottom: -spacing.sm,
    },
  });
