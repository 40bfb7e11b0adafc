import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ cardPadding }: AppTheme) =>
  StyleSheet.create({
    options: { marginHorizontal: -cardPadding },
  });
