import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, {
  css,
  type CSSAnimationProperties,
  type CSSKeyframesRule,
  useReducedMotion,
} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

interface Transition {
  enterKeyframes: CSSKeyframesRule;
  exitKeyframes: CSSKeyframesRule;
}

function createTransition(hidden: ViewStyle, visible: ViewStyle): Transition {
  return {
    enterKeyframes: css.keyframes({ from: hidden, to: visible }),
    exitKeyframes: css.keyframes({ from: visible, to: hidden }),
  };
}

const TRANSITIONS = {
  fade: createTransition({ opacity: 0 }, { opacity: 1 }),
  slide: createTransition(
    { transform: [{ translateY: '100%' }] },
    { transform: [{ translateY: '0%' }] },
  ),
};

interface TransitionViewProps extends Pick<ViewProps, 'style' | 'children'> {
  name: keyof typeof TRANSITIONS;
  isExiting: boolean;
}

/** Animates in when it mounts, and out when `isExiting` becomes true. */
export function TransitionView({
  name,
  isExiting,
  style,
  children,
}: TransitionViewProps): ReactElement {
  const { enterKeyframes, exitKeyframes } = TRANSITIONS[name];
  const isMotionReduced = useReducedMotion();
  const animation: CSSAnimationProperties = {
    animationName: isExiting ? exitKeyframes : enterKeyframes,
    animationFillMode: isExiting ? 'forwards' : 'backwards',
    animationDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
    animationTimingFunction: isExiting ? 'ease-in' : 'ease-out',
  };
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}
