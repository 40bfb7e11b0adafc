import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedProps,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { GAUGE_SIZE, styles } from '../styles/Gauge.styles';

const STROKE_WIDTH = 8;
const CENTER = GAUGE_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface GaugeProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  color: string;
  /** Shown inside the ring. */
  children: ReactNode;
}

export function Gauge({
  fraction,
  color,
  children,
  ...viewProps
}: GaugeProps): ReactElement {
  const { colors } = useAppTheme();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - fraction)),
  }));
  return (
    <View accessible style={styles.gauge} {...viewProps}>
      <View style={styles.ring}>
        <Svg width={GAUGE_SIZE} height={GAUGE_SIZE}>
          <Circle {...RING} stroke={colors.segmentTrack} />
          <AnimatedCircle
            {...RING}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
