import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ colors, radii, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    hours: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    hour: {
      flexGrow: 1,
      flexBasis: '22%',
      minHeight: touchTargetSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.chip,
      backgroundColor: colors.surfaceVariant,
    },
    selectedHour: { backgroundColor: colors.primary },
  });
