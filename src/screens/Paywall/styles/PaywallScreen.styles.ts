import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    heading: { marginBottom: spacing.xs },
    content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg },
    plansFirst: { flexGrow: 0, flexDirection: 'column-reverse' },
    plans: { gap: spacing.sm },
    renewalTerms: { marginTop: spacing.md, textAlign: 'center' },
    links: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.lg,
      marginBottom: -spacing.sm,
    },
  });
