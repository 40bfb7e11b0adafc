import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientFillProps } from '../views';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function NativeGradientFill({
  colors,
}: GradientFillProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
