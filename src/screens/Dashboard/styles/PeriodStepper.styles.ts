import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    dates: {
      flex: 1,
      minHeight: touchTargetSize,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'center',
      marginHorizontal: -6,
    },
    datesText: { textAlign: 'center', lineHeight: 17 },
  });
