import { setPerformanceHandlers } from '../../support/testPerformance';
import { startSignedInRuntime } from '../../support/testRuntime';
import { setSitemapHandlers } from '../../support/testSitemaps';

export async function startIndexRuntime(
  ...options: Parameters<typeof startSignedInRuntime>
) {
  const runtime = await startSignedInRuntime(...options);
  setSitemapHandlers(runtime);
  setPerformanceHandlers(runtime);
  return { runtime, ...runtime.dependencies };
}
