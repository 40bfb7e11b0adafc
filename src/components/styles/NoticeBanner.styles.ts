import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ radii, spacing, touchTargetSize }: AppTheme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      borderRadius: radii.chip,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    icon: { marginTop: 1 },
    texts: { flex: 1, gap: 2 },
    action: {
      minHeight: touchTargetSize,
      minWidth: touchTargetSize,
      maxWidth: '45%',
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
