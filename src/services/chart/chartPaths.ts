import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { PlottedPoint } from './chartLayout';

type Coordinates = Pick<PlottedPoint, 'x' | 'y'>;

const PATH_DIGITS = 1;
const SPARKLINE_INSET = 2;
/** As a share of the maximum. A smaller variation is noise, and stays flat. */
const MIN_SPARKLINE_SPAN = 0.1;

const generateLine = line<Coordinates>()
  .defined(point => point.y !== null)
  .x(point => point.x)
  .y(point => point.y ?? 0)
  .digits(PATH_DIGITS);

export function createLinePath(points: Coordinates[]): string {
  return generateLine(points) ?? '';
}

export function createAreaPath(
  points: Coordinates[],
  baseline: number,
): string {
  const generateArea = area<Coordinates>()
    .defined(generateLine.defined())
    .x(generateLine.x())
    .y1(generateLine.y())
    .y0(baseline)
    .digits(PATH_DIGITS);
  return generateArea(points) ?? '';
}

/** Joins the points that are not provisional. */
export function createSolidPath(points: PlottedPoint[]): string {
  return createLinePath(
    points.map(({ x, y, isProvisional }) => ({
      x,
      y: isProvisional ? null : y,
    })),
  );
}

/** Draws the segments that `createSolidPath` omits. */
export function createProvisionalPath(points: PlottedPoint[]): string {
  return points
    .map((_, index) => points.slice(index, index + 2))
    .filter(segment => segment.some(point => point.isProvisional))
    .map(createLinePath)
    .join('');
}

/** Returns the provisional points, and those that no segment reaches. */
export function getMarkedPoints(points: PlottedPoint[]): PlottedPoint[] {
  const hasValue = (index: number): boolean =>
    typeof points[index]?.y === 'number';
  return points.filter(
    (point, index) =>
      hasValue(index) &&
      (point.isProvisional || (!hasValue(index - 1) && !hasValue(index + 1))),
  );
}

export function createSparklineScale(
  values: (number | null)[],
  outputRange: [number, number],
): (value: number) => number {
  const numbers = values.filter(value => value !== null);
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  const padding = Math.max(max * MIN_SPARKLINE_SPAN - (max - min), 0) / 2;
  return scaleLinear([min - padding, max + padding], outputRange);
}

/** Fits `values` between their own minimum and maximum. */
export function createSparklinePath(
  values: (number | null)[],
  { width, height }: { width: number; height: number },
  isInverted: boolean,
): string {
  const top = SPARKLINE_INSET;
  const bottom = height - SPARKLINE_INSET;
  const scaleX = scaleLinear(
    [0, values.length - 1],
    [SPARKLINE_INSET, width - SPARKLINE_INSET],
  );
  const scaleY = createSparklineScale(
    values,
    isInverted ? [top, bottom] : [bottom, top],
  );
  return createLinePath(
    values.map((value, index) => ({
      x: scaleX(index),
      y: value === null ? null : scaleY(value),
    })),
  );
}
