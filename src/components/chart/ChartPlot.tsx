import { Fragment, memo, type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text,
  type TextAnchor,
} from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import {
  type ChartLayout,
  type PlottedPoint,
  VALUE_LABEL_GAP,
} from '../../services/chart/chartLayout';
import {
  createAreaPath,
  createLinePath,
  createProvisionalPath,
  createSolidPath,
  getMarkedPoints,
} from '../../services/chart/chartPaths';
import type { MetricName } from '../../types';

const LABEL_FONT_SIZE = 11;
const LABEL_BASELINE_OFFSET = 4;

interface ChartPlotProps {
  layout: ChartLayout;
  metric: MetricName;
}

function getTextAnchor(x: number, { plot }: ChartLayout): TextAnchor {
  if (x === plot.left) {
    return 'start';
  }
  return x === plot.right ? 'end' : 'middle';
}

function ChartAxes({ layout }: Pick<ChartPlotProps, 'layout'>): ReactElement {
  const { colors, fonts } = useAppTheme();
  const { left, right } = layout.plot;
  const font = {
    fill: colors.textSecondary,
    fontFamily: fonts.regular,
    fontSize: LABEL_FONT_SIZE,
  };
  return (
    <G>
      {layout.valueLabels.map(({ text, offset }) => (
        <Fragment key={offset}>
          <Line
            x1={left}
            x2={right}
            y1={offset}
            y2={offset}
            stroke={colors.border}
          />
          <Text
            {...font}
            x={left - VALUE_LABEL_GAP}
            y={offset + LABEL_BASELINE_OFFSET}
            textAnchor="end"
          >
            {text}
          </Text>
        </Fragment>
      ))}
      {layout.dateLabels.map(({ text, offset }) => (
        <Text
          key={offset}
          {...font}
          x={offset}
          y={layout.height - LABEL_BASELINE_OFFSET}
          textAnchor={getTextAnchor(offset, layout)}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}

interface ChartMarkersProps {
  points: PlottedPoint[];
  color: string;
}

function ChartMarkers({ points, color }: ChartMarkersProps): ReactElement {
  const { surface } = useAppTheme().colors;
  return (
    <G stroke={color} strokeWidth={1.5}>
      {getMarkedPoints(points).map(({ x, y, isProvisional }) => (
        <Circle
          key={x}
          cx={x}
          cy={y ?? 0}
          r={isProvisional ? 3 : 1.5}
          fill={isProvisional ? surface : color}
        />
      ))}
    </G>
  );
}

export const ChartPlot = memo(function ChartPlotView({
  layout,
  metric,
}: ChartPlotProps): ReactElement {
  const { colors, metricColors } = useAppTheme();
  const gradientId = useId();
  const color = metricColors[metric];
  const { width, height, plot, points, comparisonPoints, highlightedPoint } =
    layout;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <ChartAxes layout={layout} />
      {metric !== 'position' && (
        <Path
          d={createAreaPath(points, plot.bottom)}
          fill={`url(#${gradientId})`}
        />
      )}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={createLinePath(comparisonPoints)}
          stroke={colors.textSecondary}
          strokeOpacity={0.75}
          strokeWidth={1.5}
          strokeDasharray="3 4"
        />
        <Path d={createSolidPath(points)} stroke={color} strokeWidth={2} />
        <Path
          d={createProvisionalPath(points)}
          stroke={color}
          strokeWidth={2}
          strokeDasharray="0.1 4"
        />
      </G>
      {highlightedPoint && highlightedPoint.y !== null && (
        <Circle
          cx={highlightedPoint.x}
          cy={highlightedPoint.y}
          r={5}
          fill={color}
        />
      )}
      <ChartMarkers points={points} color={color} />
    </Svg>
  );
});
