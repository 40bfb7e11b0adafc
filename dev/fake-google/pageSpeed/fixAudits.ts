import type { Random } from '../random';
import type { Audit } from './audits';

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
