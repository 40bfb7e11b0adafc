import { memo, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { PulseView } from './PulseView';
import { createStyles } from './styles/Skeleton.styles';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export const Skeleton = memo(function SkeletonView({
  width = '100%',
  height = 12,
  style,
}: SkeletonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return <PulseView style={[styles.block, { width, height }, style]} />;
});
