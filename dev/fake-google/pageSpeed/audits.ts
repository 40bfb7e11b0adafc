import type { Random } from '../random';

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

/** Savings are those of a page with a `slowness` of 1. */
interface Fix {
  id: string;
  title: string;
  description: string;
  resourcePath: string;
  savedMs: number;
  savedKib: number;
}

const FIXES: Fix[] = [
  {
    id: 'image-delivery-insight',
    title: 'Improve image delivery',
    description: 'Smaller images in modern formats download sooner.',
    resourcePath: '/images/hero.jpg',
    savedMs: 1400,
    savedKib: 780,
  },
  {
    id: 'render-blocking-insight',
    title: 'Render blocking requests',
    description: 'These files delay the first paint. Defer or inline them.',
    resourcePath: '/assets/site.css',
    savedMs: 900,
    savedKib: 0,
  },
  {
    id: 'unused-javascript',
    title: 'Reduce unused JavaScript',
    description: 'Load scripts only when the page needs them.',
    resourcePath: '/assets/vendor.js',
    savedMs: 600,
    savedKib: 260,
  },
  {
    id: 'cache-insight',
    title: 'Use efficient cache lifetimes',
    description: 'Longer cache lifetimes speed up repeat visits.',
    resourcePath: '/fonts/body.woff2',
    savedMs: 200,
    savedKib: 140,
  },
  {
    id: 'document-latency-insight',
    title: 'Document request latency',
    description: 'Avoid redirects, respond quickly and compress text.',
    resourcePath: '/',
    savedMs: 150,
    savedKib: 30,
  },
  {
    id: 'unminified-css',
    title: 'Minify CSS',
    description: 'Minified stylesheets are smaller.',
    resourcePath: '/assets/site.css',
    savedMs: 0,
    savedKib: 0,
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

function createDetails(
  id: string,
  url: string,
  wastedMs: number,
  wastedBytes: number,
): Audit['details'] {
  const items =
    wastedMs + wastedBytes > 0 ? [{ url, wastedMs, wastedBytes }] : [];
  const debugData = { type: 'debugdata', wastedBytes };
  if (id === 'document-latency-insight') {
    const checklist = {
      noRedirects: { label: 'Avoids redirects', value: true },
      usesCompression: {
        label: 'Applies text compression',
        value: wastedBytes === 0,
      },
    };
    return { type: 'checklist', items: checklist, debugData };
  }
  return id.endsWith('-insight')
    ? { type: 'table', items, debugData }
    : {
        type: 'opportunity',
        items,
        overallSavingsMs: wastedMs,
        overallSavingsBytes: wastedBytes,
      };
}

function describeSavings(
  savedMs: number,
  savedKib: number,
): Pick<Audit, 'score' | 'displayValue'> {
  if (savedKib > 0) {
    return {
      score: savedMs > 0 ? 0 : 0.5,
      displayValue: `Est savings of ${savedKib} KiB`,
    };
  }
  return savedMs > 0
    ? { score: 0, displayValue: `Est savings of ${savedMs} ms` }
    : { score: 1 };
}

export function createFixAudits(
  random: Random,
  pageUrl: string,
  slowness: number,
): Audit[] {
  return FIXES.map(fix => {
    const scale = Math.max(0.1, slowness) * random(0.6, 1.4);
    // Lighthouse rounds simulated savings to 50 ms.
    const savedMs = Math.round((fix.savedMs * scale) / 50) * 50;
    const savedKib = Math.round(fix.savedKib * scale);
    return {
      id: fix.id,
      title: fix.title,
      description: fix.description,
      ...describeSavings(savedMs, savedKib),
      scoreDisplayMode: 'metricSavings',
      metricSavings: {
        LCP: savedMs,
        FCP: fix.id === 'render-blocking-insight' ? savedMs : 0,
      },
      details: createDetails(
        fix.id,
        new URL(fix.resourcePath, pageUrl).href,
        savedMs,
        savedKib * 1024,
      ),
    };
  });
}
