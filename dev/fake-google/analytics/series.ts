import { createRandom } from '../random';

/**
 * The traffic of one combination of dimension values. Each metric is a
 * closed-form, integer running total, so any range costs two evaluations and
 * adjacent ranges add up exactly. Impressions are a function of the day; clicks
 * and the position sum are functions of the impression count.
 */
export interface Series {
  /** Null for anonymized queries. */
  query: string | null;
  page: string;
  country: string;
  device: string;
  searchAppearance: string | null;
  /** False for a page that ranks below another of the site's pages. */
  isTopResult: boolean;
  /** Impressions per unit of the site's search volume. */
  rate: number;
  /** In [0, 1); staggers the rounding of small series. */
  phase: number;
  noiseOffset: number;
  /** The series has impressions on day indexes in [startIndex, endIndex). */
  startIndex: number;
  endIndex: number;
  /** Position and CTR change linearly between these impression counts. */
  transitionStart: number;
  transitionEnd: number;
  positionBefore: number;
  positionAfter: number;
  ctrBefore: number;
  ctrAfter: number;
  /** Impressions beyond this count have position 1. */
  firstPositionStart: number;
  /** Replaces the clicks between two impression counts. */
  clickOverride: { start: number; end: number; clicks: number } | null;
}

export interface Metrics {
  clicks: number;
  impressions: number;
  positionSum: number;
}

export const MAX_NOISE_OFFSET = 4096;

const NOISE_LENGTH = 4 * MAX_NOISE_OFFSET;
const NOISE_AMPLITUDE = 0.25;
const MAX_DAY_JITTER = 0.25;

// Each lookup of the global Math is slow in Jest's sandbox.
const { floor, max, min } = Math;

const random = createRandom('noise');

const DAY_JITTER = Float64Array.from({ length: NOISE_LENGTH }, () =>
  random(0, MAX_DAY_JITTER),
);

/** Returns the running total of an autoregressive signal within [-1, 1]. */
function createNoiseIntegral(): Float64Array {
  let level = 0;
  let total = 0;
  return Float64Array.from({ length: NOISE_LENGTH }, () => {
    level = 0.6 * level + random(-0.4, 0.4);
    total += level;
    return total;
  });
}

const NOISE_INTEGRAL = createNoiseIntegral();

function interpolate(values: Float64Array, index: number): number {
  const lowerIndex = floor(index);
  const lower = values[lowerIndex] ?? 0;
  return (
    lower + ((values[lowerIndex + 1] ?? lower) - lower) * (index - lowerIndex)
  );
}

function integrateNoise(
  { rate, noiseOffset }: Series,
  impressions: number,
): number {
  return (
    NOISE_AMPLITUDE *
    rate *
    interpolate(NOISE_INTEGRAL, noiseOffset + impressions / rate)
  );
}

/** Integrates a ramp that is 0 before the transition and 1 after it. */
function integrateTransition(
  { transitionStart, transitionEnd }: Series,
  impressions: number,
): number {
  if (impressions <= transitionStart) {
    return 0;
  }
  if (impressions >= transitionEnd) {
    return impressions - (transitionStart + transitionEnd) / 2;
  }
  const elapsed = impressions - transitionStart;
  return (elapsed * elapsed) / (2 * (transitionEnd - transitionStart));
}

/** Returns the impressions on all days before `dayIndex`. */
export function countImpressions(
  series: Series,
  cumulativeVolume: Float64Array,
  dayIndex: number,
): number {
  const { startIndex, endIndex, noiseOffset, rate, phase } = series;
  const index = min(max(dayIndex, startIndex), endIndex);
  const jitter = DAY_JITTER[noiseOffset + index] ?? 0;
  return floor(rate * interpolate(cumulativeVolume, index + jitter) + phase);
}

function countModelClicks(series: Series, impressions: number): number {
  const { ctrBefore, ctrAfter, phase } = series;
  return floor(
    ctrBefore * impressions +
      (ctrAfter - ctrBefore) * integrateTransition(series, impressions) -
      min(ctrBefore, ctrAfter) * integrateNoise(series, impressions) +
      phase,
  );
}

/** Returns the running total of clicks at a count of `impressions`. */
export function countClicks(series: Series, impressions: number): number {
  const total = countModelClicks(series, impressions);
  if (
    series.clickOverride === null ||
    impressions <= series.clickOverride.start
  ) {
    return total;
  }
  const { start, end, clicks } = series.clickOverride;
  const overlapEnd = min(impressions, end);
  const replacedClicks =
    countModelClicks(series, overlapEnd) - countModelClicks(series, start);
  return (
    total -
    replacedClicks +
    floor((clicks * (overlapEnd - start)) / (end - start))
  );
}

/** Returns the running total of positions at a count of `impressions`. */
function sumPositions(series: Series, impressions: number): number {
  const { positionBefore, positionAfter, firstPositionStart } = series;
  const count = min(impressions, firstPositionStart);
  const modelSum = floor(
    positionBefore * count +
      (positionAfter - positionBefore) * integrateTransition(series, count) +
      (min(positionBefore, positionAfter) - 1) * integrateNoise(series, count),
  );
  return modelSum + (impressions - count);
}

/** Spreads a day's impressions evenly when `dayIndex` is fractional. */
function countImpressionsAt(
  series: Series,
  cumulativeVolume: Float64Array,
  dayIndex: number,
): number {
  const wholeIndex = floor(dayIndex);
  const count = countImpressions(series, cumulativeVolume, wholeIndex);
  if (wholeIndex === dayIndex) {
    return count;
  }
  const dayCount =
    countImpressions(series, cumulativeVolume, wholeIndex + 1) - count;
  return count + floor(dayCount * (dayIndex - wholeIndex) + series.phase);
}

/** Adds `series` to `intervals`, which lie between the day indexes `boundaries`. */
export function addSeries(
  intervals: Metrics[],
  series: Series,
  cumulativeVolume: Float64Array,
  boundaries: Float64Array,
  isByPage: boolean,
): void {
  // The first boundary only initializes the running totals.
  let impressions = -1;
  let clicks = 0;
  let positionSum = 0;
  for (let index = 0; index < boundaries.length; index += 1) {
    const nextImpressions = countImpressionsAt(
      series,
      cumulativeVolume,
      boundaries[index] ?? 0,
    );
    if (nextImpressions === impressions) {
      continue;
    }
    const nextClicks = countClicks(series, nextImpressions);
    const nextPositionSum = sumPositions(series, nextImpressions);
    const metrics = index > 0 && intervals[index - 1];
    if (metrics) {
      metrics.clicks += nextClicks - clicks;
      // By property, a results page counts once, at the site's best position.
      if (isByPage || series.isTopResult) {
        metrics.impressions += nextImpressions - impressions;
        metrics.positionSum += nextPositionSum - positionSum;
      }
    }
    impressions = nextImpressions;
    clicks = nextClicks;
    positionSum = nextPositionSum;
  }
}
