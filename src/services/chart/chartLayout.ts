import { scaleLinear } from 'd3-scale';
import type { MetricName } from '../../types';
import { formatDay } from '../dates/dayFormat';
import { countMonths } from '../dates/periods';
import { formatMetric } from '../metricFormat';
import {
  type ChartPoint,
  type ChartSeries,
  getPointPeriod,
} from './chartSeries';

export interface AxisLabel {
  text: string;
  /** The x of a date, or the y of a value. */
  offset: number;
}

export interface PlottedPoint {
  x: number;
  /** Null leaves a gap. */
  y: number | null;
  /** A partial or unfinished bucket, which is drawn dotted and hollow. */
  isProvisional: boolean;
}

export interface ChartLayout {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  valueLabels: AxisLabel[];
  dateLabels: AxisLabel[];
  points: PlottedPoint[];
  comparisonPoints: PlottedPoint[];
  /** The point of a chosen single day. */
  highlightedPoint: PlottedPoint | undefined;
  /** Returns the index of the point nearest to `x`. */
  findIndex: (x: number) => number;
}

const MAX_LABEL_COUNT = 4;
const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_CTR_STEP = 0.001;
const MAX_MONTHS_WITH_DAY_LABELS = 9;
const MARGINS = { top: 10, right: 6, bottom: 24 };
const VALUE_LABEL_CHARACTER_WIDTH = 7.5;
/** "M" and "%" are wider than a digit by this much. */
const UNIT_EXTRA_WIDTH = 3;
const DATE_LABEL_WIDTH = 70;
export const VALUE_LABEL_GAP = 8;

/** Returns at most four round values, from 0 (position: 1) to at least `maxValue`. */
export function getAxisValues(metric: MetricName, maxValue: number): number[] {
  const isFractional = metric === 'ctr';
  const minStep = Math.max(
    maxValue / (MAX_LABEL_COUNT - 1),
    isFractional ? MIN_CTR_STEP : 1,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    ROUND_STEPS.map(factor => factor * magnitude).find(
      size => size >= minStep && (isFractional || Number.isInteger(size)),
    ) ?? minStep;
  const length = Math.max(Math.ceil(maxValue / step), 2) + 1;
  const values = Array.from({ length }, (_, index) => index * step);
  return metric === 'position'
    ? [1, ...values.filter(value => value > 1)]
    : values;
}

function getLabelIndexes(pointCount: number, plotWidth: number): number[] {
  // Four labels on five or six points would put two of them side by side.
  const maxCount = pointCount === 5 || pointCount === 6 ? 3 : MAX_LABEL_COUNT;
  const fittingCount = Math.floor(plotWidth / DATE_LABEL_WIDTH);
  const length = Math.min(pointCount, maxCount, fittingCount);
  const spacing = (pointCount - 1) / Math.max(length - 1, 1);
  return Array.from({ length }, (_, index) => Math.round(index * spacing));
}

function formatDateLabel(
  { current, grouping }: ChartSeries,
  point: ChartPoint,
  locale: string,
): string {
  const isMonthly =
    grouping === 'month' ||
    countMonths(current.period) > MAX_MONTHS_WITH_DAY_LABELS;
  const { startDate } = getPointPeriod(current, point);
  return formatDay(
    startDate,
    locale,
    isMonthly ? 'shortMonthAndYear' : 'short',
  );
}

export function layOutChart(
  series: ChartSeries,
  { width, height }: { width: number; height: number },
  locale: string,
): ChartLayout {
  const { metric, current } = series;
  const comparisonPoints = series.comparison?.points ?? [];
  const maxValue = [...current.points, ...comparisonPoints].reduce(
    (max, point) => Math.max(max, point.plottedValue ?? 0),
    0,
  );
  const axisValues = getAxisValues(metric, maxValue);
  const { top } = MARGINS;
  const bottom = height - MARGINS.bottom;
  const scaleY = scaleLinear(
    [Math.min(...axisValues), Math.max(...axisValues)],
    metric === 'position' ? [top, bottom] : [bottom, top],
  );
  const valueLabels = axisValues.map(value => ({
    text: formatMetric(metric, value, locale, 'axis'),
    offset: scaleY(value),
  }));

  const labelLength = Math.max(...valueLabels.map(({ text }) => text.length));
  const left =
    labelLength * VALUE_LABEL_CHARACTER_WIDTH +
    UNIT_EXTRA_WIDTH +
    VALUE_LABEL_GAP;
  const right = width - MARGINS.right;
  const scaleX = scaleLinear(
    [0, current.points.length - 1],
    [left, right],
  ).clamp(true);
  const labelIndexes = getLabelIndexes(current.points.length, right - left);
  const dateLabels = current.points.flatMap((point, index) =>
    labelIndexes.includes(index)
      ? { text: formatDateLabel(series, point, locale), offset: scaleX(index) }
      : [],
  );

  const plotPoint = (point: ChartPoint, index: number): PlottedPoint => ({
    x: scaleX(index),
    y: point.plottedValue === null ? null : scaleY(point.plottedValue),
    isProvisional: point.isPartial || point.isUnfinished,
  });
  const points = current.points.map(plotPoint);
  return {
    width,
    height,
    plot: { left, right, top, bottom },
    valueLabels,
    dateLabels,
    points,
    comparisonPoints: comparisonPoints.map(plotPoint),
    highlightedPoint: series.isSingleDay ? points.at(-1) : undefined,
    findIndex: x => Math.round(scaleX.invert(x)),
  };
}
