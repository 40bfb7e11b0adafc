import { z } from 'zod';
import { MINUTE_MS } from '../calendar';
import { getParameter } from '../http/parameters';
import { createJsonReply, type Reply } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import { createRandom } from '../random';
import type { FakeState } from '../state/FakeState';
import { createMetricAudit, LAB_METRICS, type Strategy } from './audits';
import { createLoadingExperience, type LoadingExperience } from './fieldData';
import { createFixAudits } from './fixAudits';
import { MISSING_KEY_REPLY, PAGE_SPEED_ERRORS } from './pageSpeedErrors';

const MIN_DAILY_CLICKS_FOR_FIELD_DATA = 20;
/** The pages of this many top queries, and the home page, have their own data. */
const FIELD_DATA_QUERY_COUNT = 10;
const DESKTOP_SLOWNESS_OFFSET = 0.7;

/** Hosts whose every run fails, for trying failures without the control API. */
const FAILING_HOSTS = new Map<string, Reply>([
  ['unreachable.example', PAGE_SPEED_ERRORS.failedDocumentRequest],
  ['blank.example', PAGE_SPEED_ERRORS.noFirstPaint],
  ['crash.example', PAGE_SPEED_ERRORS.lighthouseCrash],
  ['hung.example', PAGE_SPEED_ERRORS.runtimeError],
]);

const querySchema = z.object({
  url: z.url({ protocol: /^https?$/, normalize: true }),
  strategy: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['mobile', 'desktop']))
    .default('desktop'),
});

interface FieldData {
  loadingExperience: LoadingExperience;
  originLoadingExperience?: LoadingExperience;
}

function createFieldData(
  state: FakeState,
  url: string,
  strategy: Strategy,
): FieldData {
  const site = [...state.sites.values()].find(
    ({ baseUrl, spec }) =>
      url.startsWith(baseUrl) &&
      spec.dailyClicks >= MIN_DAILY_CLICKS_FOR_FIELD_DATA,
  );
  if (!site) {
    return { loadingExperience: { initial_url: url } };
  }
  const seed = `${state.seed} ${strategy}`;
  const originData = createLoadingExperience(new URL(url).origin, url, seed);
  const topPaths = site
    .getContent()
    .queries.slice(0, FIELD_DATA_QUERY_COUNT)
    .flatMap(query => query.paths);
  const hasPageData = ['', ...topPaths].includes(
    url.slice(site.baseUrl.length),
  );
  return {
    loadingExperience: hasPageData
      ? createLoadingExperience(url, url, seed)
      : { ...originData, origin_fallback: true },
    originLoadingExperience: originData,
  };
}

/** `url` determines the base figures, and `fetchTime` adds a small variation. */
function createLighthouseResult(
  seed: number,
  url: string,
  strategy: Strategy,
  fetchTime: string,
): Record<string, unknown> {
  const pageRandom = createRandom(seed, url);
  const runRandom = createRandom(seed, url, strategy, fetchTime);
  const slowness =
    pageRandom(-0.2, 1.2) -
    (strategy === 'desktop' ? DESKTOP_SLOWNESS_OFFSET : 0);
  const metrics = LAB_METRICS.map(metric => ({
    weight: metric.weight,
    audit: createMetricAudit(
      metric,
      strategy,
      slowness + pageRandom(-0.9, 0.7) + runRandom(-0.12, 0.12),
    ),
  }));
  const fixes = createFixAudits(pageRandom, url, slowness);
  const score = metrics.reduce(
    (sum, { weight, audit }) => sum + weight * audit.score,
    0,
  );
  const audits = [...metrics.map(metric => metric.audit), ...fixes];
  const auditRefs = [
    ...LAB_METRICS.map(({ id, weight }) => ({ id, weight, group: 'metrics' })),
    ...fixes.map(({ id }) => ({
      id,
      weight: 0,
      group: id.endsWith('-insight') ? 'insights' : 'diagnostics',
    })),
  ];
  return {
    requestedUrl: url,
    finalUrl: url,
    finalDisplayedUrl: url,
    mainDocumentUrl: url,
    lighthouseVersion: '13.4.1',
    fetchTime,
    runWarnings: [],
    configSettings: {
      formFactor: strategy,
      locale: 'en-US',
      onlyCategories: ['performance'],
    },
    audits: Object.fromEntries(audits.map(audit => [audit.id, audit])),
    categories: {
      performance: {
        id: 'performance',
        title: 'Performance',
        score: Math.round(score) / 100,
        auditRefs,
      },
    },
  };
}

export const pageSpeedHandler: EndpointHandler = {
  endpoint: 'pageSpeed',
  getSubject(state, request) {
    const targetUrl = getParameter(request, 'url');
    return { account: state.findClaimant(targetUrl), targetUrl };
  },
  createReply(state, request) {
    if (!request.get('X-Goog-Api-Key') && !getParameter(request, 'key')) {
      return MISSING_KEY_REPLY;
    }
    const { url, strategy } = querySchema.parse(request.query);
    const fetchTime = new Date(
      Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
    ).toISOString();
    return (
      FAILING_HOSTS.get(new URL(url).hostname) ??
      createJsonReply({
        captchaResult: 'CAPTCHA_NOT_NEEDED',
        kind: 'pagespeedonline#result',
        id: url,
        ...createFieldData(state, url, strategy),
        lighthouseResult: createLighthouseResult(
          state.seed,
          url,
          strategy,
          fetchTime,
        ),
        analysisUTCTimestamp: fetchTime,
      })
    );
  },
};
