import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ cardPadding, spacing }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: cardPadding,
      paddingVertical: 11,
    },
    contentBeforeAction: { paddingRight: 0 },
    disabled: { opacity: 0.45 },
    texts: { flex: 1, gap: 2 },
    // Keeps right-to-left text in the column of the other rows.
    text: { textAlign: 'left' },
    value: { maxWidth: '48%' },
    chevron: { marginHorizontal: -spacing.xs },
    action: { paddingLeft: spacing.md, paddingRight: cardPadding },
    secondaryAction: { paddingRight: 2 },
  });
