import { type ReactElement, startTransition, useEffect, useState } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, {
  css,
  type CSSAnimationProperties,
  type CSSKeyframesRule,
  useReducedMotion,
} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

interface Transition {
  hiddenStyle: ViewStyle;
  enterKeyframes: CSSKeyframesRule;
  exitKeyframes: CSSKeyframesRule;
}

function createTransition(hidden: ViewStyle, visible: ViewStyle): Transition {
  return {
    hiddenStyle: hidden,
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
  const { hiddenStyle, enterKeyframes, exitKeyframes } = TRANSITIONS[name];
  const isMotionReduced = useReducedMotion();
  // On a phone, Reanimated applies the first keyframe only after the view has
  // mounted. Without `hiddenStyle`, it would be fully visible until then.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);

  const animation: CSSAnimationProperties = {
    animationName: isExiting ? exitKeyframes : enterKeyframes,
    animationFillMode: 'both',
    animationDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
    animationTimingFunction: isExiting ? 'ease-in' : 'ease-out',
  };
  return (
    <Animated.View style={[style, !isMounted && hiddenStyle, animation]}>
      {children}
    </Animated.View>
  );
}
