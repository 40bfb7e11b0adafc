export type Strategy = 'mobile' | 'desktop';

export interface Audit {
  id: string;
  title: string;
  description?: string;
  score: number;
  scoreDisplayMode: 'numeric' | 'metricSavings';
  numericValue?: number;
  numericUnit?: string;
  displayValue?: string;
  metricSavings?: Record<string, number>;
  details?: Record<string, unknown>;
}

/** Each strategy has the values that score 0.9 and 0.5. */
interface LabMetric extends Record<Strategy, [number, number]> {
  id: string;
  title: string;
  weight: number;
}

export const LAB_METRICS: LabMetric[] = [
  {
    id: 'first-contentful-paint',
    title: 'First Contentful Paint',
    weight: 10,
    mobile: [1800, 3000],
    desktop: [934, 1600],
  },
  {
    id: 'largest-contentful-paint',
    title: 'Largest Contentful Paint',
    weight: 25,
    mobile: [2500, 4000],
    desktop: [1200, 2400],
  },
  {
    id: 'total-blocking-time',
    title: 'Total Blocking Time',
    weight: 30,
    mobile: [200, 600],
    desktop: [150, 350],
  },
  {
    id: 'cumulative-layout-shift',
    title: 'Cumulative Layout Shift',
    weight: 25,
    mobile: [0.1, 0.25],
    desktop: [0.1, 0.25],
  },
  {
    id: 'speed-index',
    title: 'Speed Index',
    weight: 10,
    mobile: [3387, 5800],
    desktop: [1311, 2300],
  },
];

/** A `slowness` of 0 scores 0.9 and one of 1 scores 0.5, on a log-logistic curve. */
export function createMetricAudit(
  metric: LabMetric,
  strategy: Strategy,
  slowness: number,
): Audit {
  const [good, poor] = metric[strategy];
  const value = good * (poor / good) ** slowness;
  const isUnitless = metric.id === 'cumulative-layout-shift';
  const duration =
    metric.id === 'total-blocking-time'
      ? `${Math.round(value)} ms`
      : `${(value / 1000).toFixed(1)} s`;
  return {
    id: metric.id,
    title: metric.title,
    score: Math.round(100 / (1 + 9 ** (slowness - 1))) / 100,
    scoreDisplayMode: 'numeric',
    numericValue: value,
    numericUnit: isUnitless ? 'unitless' : 'millisecond',
    displayValue: isUnitless ? value.toFixed(3) : duration,
  };
}
