import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

const TRANSITIONS = {
  fade: { hidden: { opacity: 0 }, visible: { opacity: 1 } },
  slide: {
    hidden: { transform: [{ translateY: '100%' }] },
    visible: { transform: [{ translateY: '0%' }] },
  },
} as const;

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
  const { hidden, visible } = TRANSITIONS[name];
  const animation: CSSAnimationProperties = {
    animationName: isExiting
      ? { from: visible, to: hidden }
      : { from: hidden, to: visible },
    animationDuration: useReducedMotion() ? 0 : TRANSITION_DURATION_MS,
    animationTimingFunction: isExiting ? 'ease-in' : 'ease-out',
  };
  return (
    <Animated.View style={[style, isExiting && hidden, animation]}>
      {children}
    </Animated.View>
  );
}
