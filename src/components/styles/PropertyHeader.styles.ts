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
    name: { flexShrink: 1, marginRight: 2 },
    nameAfterAvatar: { marginLeft: 10 },
  });
