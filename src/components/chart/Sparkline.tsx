import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createSparklinePath } from '../../services/chart/chartPaths';

interface SparklineProps {
  /** From `getSparklineValues`. Null leaves a gap. */
  values: (number | null)[];
  color: string;
  /** Without it, the line fills the width that `style` gives it. */
  width?: number;
  height?: number;
  /** Draws the lowest value at the top, as position needs. */
  isInverted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Sparkline({
  values,
  color,
  width,
  height = 24,
  isInverted = false,
  style,
}: SparklineProps): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState(width ?? 0);
  const size = { width: width ?? measuredWidth, height };
  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={[{ width, height }, style]}
    >
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={createSparklinePath(values, size, isInverted)}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
