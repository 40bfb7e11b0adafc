import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  css,
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.5 } }),
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Each instance runs an animation, so a list has one per row, not per block. */
export function PulseView({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}
