import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ spacing }: AppTheme) =>
  StyleSheet.create({
    stacked: { alignItems: 'flex-end', gap: 2 },
    inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    moverChange: { minWidth: 54, alignItems: 'flex-end' },
  });
