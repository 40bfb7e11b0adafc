import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/TrendIllustration.styles';

type Point = [x: number, y: number];

/** Evenly spaced values from 0 (bottom) to 1 (top). */
const TREND_VALUES = [
  0.16, 0.24, 0.42, 0.35, 0.42, 0.38, 0.6, 0.64, 0.78, 0.92, 0.87, 1,
];
const COMPARISON_VALUES = [
  0.08, 0.12, 0.22, 0.17, 0.23, 0.18, 0.28, 0.25, 0.33, 0.38, 0.32, 0.39,
];
const MARKER_INDEX = 9;
const MARKER_RADIUS = 14;
const MIN_HEIGHT = 40;

/** Takes the free height of the screen, and draws nothing below MIN_HEIGHT. */
export function TrendIllustration(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors, metricColors } = useAppTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function scaleValues(values: number[]): Point[] {
    return values.map((value, index) => [
      (index * width) / (values.length - 1),
      height - value * (height - MARKER_RADIUS),
    ]);
  }

  const points = scaleValues(TREND_VALUES);
  const [markerX, markerY] = points[MARKER_INDEX] ?? [];
  const createLine = line().curve(curveMonotoneX);
  const createArea = area().y0(height).curve(curveMonotoneX);
  const color = metricColors.clicks;

  return (
    <View
      aria-hidden
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.illustration}
    >
      {height >= MIN_HEIGHT && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="welcomeFill" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.3} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={createArea(points) ?? ''} fill="url(#welcomeFill)" />
          <Path
            d={createLine(scaleValues(COMPARISON_VALUES)) ?? ''}
            fill="none"
            stroke={colors.textDisabled}
            strokeWidth={2}
            strokeDasharray="4 6"
            strokeLinecap="round"
          />
          <Path
            d={createLine(points) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
          <Circle
            cx={markerX}
            cy={markerY}
            r={MARKER_RADIUS}
            fill={color}
            opacity={0.18}
          />
          <Circle
            cx={markerX}
            cy={markerY}
            r={6.5}
            fill={color}
            stroke={colors.background}
            strokeWidth={2.5}
          />
        </Svg>
      )}
    </View>
  );
}
