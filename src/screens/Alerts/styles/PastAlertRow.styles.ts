import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ tones }: AppTheme) =>
  StyleSheet.create({
    unreadMark: {
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: tones.accent.text,
    },
  });
