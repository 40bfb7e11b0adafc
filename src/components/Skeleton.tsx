import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/Skeleton.styles';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 12,
  style,
}: SkeletonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.block,
        { width, height },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}
