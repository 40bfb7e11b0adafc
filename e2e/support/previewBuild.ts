import { once } from 'node:events';
import express from 'express';
import { loadConfig, runBuild } from 'metro';
import { getUrlPort, LOOPBACK_ADDRESS } from '../../dev/launch/network';
import {
  createPreviewServer,
  ENTRY_PATH,
  METRO_CONFIG_PATH,
} from '../../dev/preview/server/createPreviewServer';
import type { ServiceUrls } from '../../dev/serviceUrls';

/** Builds the preview once, and serves it until this process exits. */
export async function servePreviewBuild(urls: ServiceUrls): Promise<void> {
  const server = createPreviewServer(urls);
  const listener = server.listen(getUrlPort(urls.previewUrl), LOOPBACK_ADDRESS);
  await once(listener.unref(), 'listening');

  const { code, assets = [] } = await runBuild(
    await loadConfig({ config: METRO_CONFIG_PATH }),
    {
      entry: ENTRY_PATH,
      platform: 'web',
      dev: false,
      minify: false,
      assets: true,
      unstable_transformProfile: 'hermes-stable',
    },
  );
  const bundle = Buffer.from(code);
  server.get('/bundle.js', (_request, response) => {
    response.type('js').set('Cache-Control', 'max-age=3600').end(bundle);
  });
  for (const asset of assets) {
    server.use(
      asset.httpServerLocation,
      express.static(asset.fileSystemLocation),
    );
  }
}
