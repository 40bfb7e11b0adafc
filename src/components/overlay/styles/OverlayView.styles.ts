import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, spacing }: AppTheme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.backdrop },
    area: { flex: 1, pointerEvents: 'box-none' },
    sheetArea: { justifyContent: 'flex-end' },
    sheet: { flexShrink: 1, marginTop: spacing.md },
    dialogArea: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
    },
    dialog: { width: '100%', maxWidth: 360, maxHeight: '90%' },
  });
