import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    button: {
      width: touchTargetSize,
      height: touchTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: 0.3 },
  });
