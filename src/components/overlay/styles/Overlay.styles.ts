import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.backdrop },
    content: { flex: 1, pointerEvents: 'box-none' },
  });
