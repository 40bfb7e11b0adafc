import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ cardPadding, spacing }: AppTheme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      padding: cardPadding,
    },
    headingTexts: { flex: 1, gap: 2 },
    url: { textAlign: 'left' },
    headingFooter: { marginTop: spacing.xs },
    body: { gap: spacing.md, padding: cardPadding },
  });
