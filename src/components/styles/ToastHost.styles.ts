import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../theme';

export const createStyles = ({ radii, spacing, tabBarHeight }: AppTheme) =>
  StyleSheet.create({
    wrapper: { bottom: tabBarHeight },
    toast: { marginHorizontal: spacing.lg, borderRadius: radii.card },
  });
