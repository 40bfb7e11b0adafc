import { pageCheckUpdated } from '../../../src/store/pageChecksSlice';
import { setPerformanceHandlers } from '../../support/testPerformance';
import {
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
} from '../../support/testRuntime';
import { setSitemapHandlers, SITEMAP_URL } from '../../support/testSitemaps';

export async function startIndexRuntime(
  ...options: Parameters<typeof startSignedInRuntime>
) {
  const runtime = await startSignedInRuntime(...options);
  setSitemapHandlers(runtime);
  setPerformanceHandlers(runtime);
  return { runtime, ...runtime.dependencies };
}

/** Stores a check that lost its connection after 60 of 148 pages. */
export function storePausedCheck({ store }: TestRuntime) {
  store.dispatch(
    pageCheckUpdated({
      sitemap: { ...TEST_PROPERTY, path: SITEMAP_URL },
      checkedCount: 60,
      remainingCount: 88,
      pause: { failure: { code: 'unreachable', message: '' }, time: 0 },
    }),
  );
}
