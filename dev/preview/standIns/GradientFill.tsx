import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GradientFillProps } from '../../../src/platform/views';

export function GradientFill({ colors }: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // CSS paints a positioned element over unpositioned siblings, such as an svg.
  background: { zIndex: -1, pointerEvents: 'none' },
});
