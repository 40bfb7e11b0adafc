import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';

export const createStyles = ({ radii, spacing, tabBarHeight }: AppTheme) =>
  StyleSheet.create({
    layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
    wrapper: { position: 'relative', marginBottom: tabBarHeight },
    toast: { marginHorizontal: spacing.lg, borderRadius: radii.card },
  });
