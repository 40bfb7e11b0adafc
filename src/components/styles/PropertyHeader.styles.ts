import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    button: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      minHeight: touchTargetSize,
      flexDirection: 'row',
      alignItems: 'center',
    },
    name: { flexShrink: 1, marginLeft: 10, marginRight: 2 },
  });
