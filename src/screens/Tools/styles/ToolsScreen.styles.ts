import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    overview: { gap: spacing.md, paddingBottom: spacing.md },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    strategy: { flex: 1 },
    runButton: { minWidth: 96 },
  });
