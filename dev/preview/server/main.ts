import { createConnectMiddleware, loadConfig } from 'metro';
import { getUrlPort, LOOPBACK_ADDRESS } from '../../launch/network';
import { readServiceUrls } from '../../serviceUrls';
import {
  createPreviewServer,
  ENTRY_PATH,
  METRO_CONFIG_PATH,
} from './createPreviewServer';

const BUNDLE_URL = `/${ENTRY_PATH}.bundle?platform=web&dev=false&minify=false&unstable_transformProfile=hermes-stable`;

async function servePreview(): Promise<void> {
  const urls = readServiceUrls();
  const metro = await createConnectMiddleware(
    await loadConfig({ config: METRO_CONFIG_PATH }),
    { watch: true },
  );
  createPreviewServer(urls)
    .get('/bundle.js', (_request, response) => response.redirect(BUNDLE_URL))
    .use(metro.middleware)
    .listen(getUrlPort(urls.previewUrl), LOOPBACK_ADDRESS);
}

servePreview();
