import getPort from 'get-port';
import type { ServiceUrls } from '../serviceUrls';
import { getBackendCommands } from './backendCommands';
import { DEVELOPMENT_DATABASE_URL } from './database';
import { createLocalUrl, LOOPBACK_ADDRESS, waitForResponse } from './network';
import { requireGo, requirePostgres } from './prerequisites';
import { startProcessGroup } from './processGroup';

/** A debug build on a phone connects to these ports. */
const PHONE_PORTS = { server: 8080, metro: 8081, google: 9090 };
const PREVIEW_PORT = 8082;

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ host: LOOPBACK_ADDRESS, port: preferredPort });
}

async function findPhonePort(name: keyof typeof PHONE_PORTS): Promise<number> {
  const preferredPort = PHONE_PORTS[name];
  const port = await findFreePort(preferredPort);
  if (port !== preferredPort) {
    console.warn(
      `Port ${preferredPort} is in use, so ${name} listens on ${port}. The preview works; for a phone, free port ${preferredPort} and restart.`,
    );
  }
  return port;
}

async function startDevelopment(): Promise<void> {
  requireGo();
  await requirePostgres();

  const urls: ServiceUrls = {
    previewUrl: createLocalUrl(await findFreePort(PREVIEW_PORT)),
    apiBaseUrl: createLocalUrl(await findPhonePort('server')),
    fakeGoogleUrl: createLocalUrl(await findPhonePort('google')),
  };
  const metroPort = await findPhonePort('metro');
  console.log('Building the server and the preview. A first build is slow.');
  const { exitSignal } = startProcessGroup(
    [
      ...getBackendCommands(urls, DEVELOPMENT_DATABASE_URL),
      {
        name: 'metro',
        command: `react-native start --host ${LOOPBACK_ADDRESS} --port ${metroPort} --no-interactive`,
      },
      {
        name: 'preview',
        command: 'node --import tsx dev/preview/server/main.ts',
        env: { SERVICE_URLS: JSON.stringify(urls) },
      },
    ],
    process.stdout,
  );

  // The services run until Ctrl-C, so any other exit is a failure.
  process.exitCode = 1;
  process.on('SIGINT', () => {
    process.exitCode = 0;
  });

  await Promise.allSettled([
    waitForResponse(`${urls.fakeGoogleUrl}/healthz`, exitSignal),
    waitForResponse(`${urls.apiBaseUrl}/healthz`, exitSignal),
    waitForResponse(`${urls.previewUrl}/bundle.js`, exitSignal),
  ]);
  if (!exitSignal.aborted) {
    console.log(`\nRankline is ready: ${urls.previewUrl} (Ctrl-C stops it)\n`);
  }
}

startDevelopment();
