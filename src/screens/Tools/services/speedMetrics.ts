import { millisecondsInSecond } from 'date-fns/constants';
import { formatDecimal, formatInteger } from '../../../services/metricFormat';
import type { SpeedStrategy, VitalMetric } from '../../../types';

export const LAB_METRICS = [
  'lcpMs',
  'tbtMs',
  'cls',
  'fcpMs',
  'speedIndexMs',
] as const;

export type LabMetric = (typeof LAB_METRICS)[number];
export type SpeedMetric = LabMetric | VitalMetric;

export interface Thresholds {
  goodUpTo: number;
  poorAbove: number;
}

interface Rating {
  title: string;
  shortTitle: string;
  tone: 'positive' | 'warning' | 'negative';
}

const GOOD: Rating = { title: 'Good', shortTitle: 'Good', tone: 'positive' };
const AVERAGE: Rating = {
  title: 'Needs improvement',
  shortTitle: 'Improve',
  tone: 'warning',
};
const POOR: Rating = { title: 'Poor', shortTitle: 'Poor', tone: 'negative' };

const MIN_GOOD_SCORE = 90;
const MIN_AVERAGE_SCORE = 50;

export const SPEED_METRIC_LABELS: Record<SpeedMetric, string> = {
  lcpMs: 'Largest Contentful Paint',
  tbtMs: 'Total Blocking Time',
  cls: 'Cumulative Layout Shift',
  fcpMs: 'First Contentful Paint',
  speedIndexMs: 'Speed Index',
  inpMs: 'Interaction to Next Paint',
  ttfbMs: 'Time to First Byte',
};

/** The values at which Lighthouse scores a metric 90 and 50. */
export const LAB_THRESHOLDS: Record<
  SpeedStrategy,
  Record<LabMetric, Thresholds>
> = {
  mobile: {
    lcpMs: { goodUpTo: 2500, poorAbove: 4000 },
    tbtMs: { goodUpTo: 200, poorAbove: 600 },
    cls: { goodUpTo: 0.1, poorAbove: 0.25 },
    fcpMs: { goodUpTo: 1800, poorAbove: 3000 },
    speedIndexMs: { goodUpTo: 3387, poorAbove: 5800 },
  },
  desktop: {
    lcpMs: { goodUpTo: 1200, poorAbove: 2400 },
    tbtMs: { goodUpTo: 150, poorAbove: 350 },
    cls: { goodUpTo: 0.1, poorAbove: 0.25 },
    fcpMs: { goodUpTo: 934, poorAbove: 1600 },
    speedIndexMs: { goodUpTo: 1311, poorAbove: 2300 },
  },
};

/** Real-user figures have the same thresholds on mobile and desktop. */
export const VITAL_THRESHOLDS: Record<VitalMetric, Thresholds> = {
  lcpMs: LAB_THRESHOLDS.mobile.lcpMs,
  inpMs: { goodUpTo: 200, poorAbove: 500 },
  cls: LAB_THRESHOLDS.mobile.cls,
  fcpMs: LAB_THRESHOLDS.mobile.fcpMs,
  ttfbMs: { goodUpTo: 800, poorAbove: 1800 },
};

export function rateScore(score: number): Rating {
  if (score >= MIN_GOOD_SCORE) {
    return GOOD;
  }
  return score >= MIN_AVERAGE_SCORE ? AVERAGE : POOR;
}

export function rateValue(value: number, thresholds: Thresholds): Rating {
  if (value <= thresholds.goodUpTo) {
    return GOOD;
  }
  return value > thresholds.poorAbove ? POOR : AVERAGE;
}

function formatMilliseconds(durationMs: number, locale: string): string {
  return `${formatInteger(durationMs, locale)}\u00a0ms`;
}

/** "140 ms" or "3.1 s", with a non-breaking space. */
export function formatDuration(durationMs: number, locale: string): string {
  return durationMs < millisecondsInSecond
    ? formatMilliseconds(durationMs, locale)
    : `${formatDecimal(durationMs / millisecondsInSecond, locale, 1)}\u00a0s`;
}

export function formatSpeedValue(
  metric: SpeedMetric,
  value: number,
  locale: string,
): string {
  return metric === 'cls'
    ? formatDecimal(value, locale, 2)
    : formatDuration(value, locale);
}

/** Adds digits where a `value` above `goodUpTo` would round to that threshold. */
export function formatRatedValue(
  metric: SpeedMetric,
  value: number,
  { goodUpTo }: Thresholds,
  locale: string,
): string {
  const text = formatSpeedValue(metric, value, locale);
  if (
    value <= goodUpTo ||
    text !== formatSpeedValue(metric, goodUpTo, locale)
  ) {
    return text;
  }
  return metric === 'cls'
    ? formatDecimal(value, locale, 3)
    : formatMilliseconds(value, locale);
}
