import {
  allocateServiceUrls,
  startTemporaryBackend,
} from '../../dev/launch/temporaryBackend';
import { servePreviewBuild } from './previewBuild';

/** Starts all services in parallel, and resolves to the global teardown. */
export default async function startServices(): Promise<() => Promise<void>> {
  const urls = await allocateServiceUrls();
  process.env.SERVICE_URLS = JSON.stringify(urls);

  const [backend, preview] = await Promise.allSettled([
    startTemporaryBackend(urls),
    servePreviewBuild(urls),
  ]);
  if (backend.status === 'rejected') {
    throw backend.reason;
  }
  const stopBackend = backend.value;
  if (preview.status === 'rejected') {
    await stopBackend();
    throw preview.reason;
  }
  return stopBackend;
}
