import { randomBytes } from 'node:crypto';
import { createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import { finished } from 'node:stream/promises';
import getPort from 'get-port';
import type { ServiceUrls } from '../serviceUrls';
import { getBackendCommands } from './backendCommands';
import { dropDatabase, getDatabaseUrl } from './database';
import { createLocalUrl, waitForResponse } from './network';
import { requireGo, requirePostgres } from './prerequisites';
import { startProcessGroup } from './processGroup';

const LOG_PATH = 'build/backend.log';

export async function allocateServiceUrls(): Promise<ServiceUrls> {
  return {
    previewUrl: createLocalUrl(await getPort()),
    apiBaseUrl: createLocalUrl(await getPort()),
    fakeGoogleUrl: createLocalUrl(await getPort()),
  };
}

/**
 * Starts the fake Google and the server on a new database. Resolves to a
 * function that stops both and drops the database.
 */
export async function startTemporaryBackend(
  urls: ServiceUrls,
): Promise<() => Promise<void>> {
  requireGo();
  await requirePostgres();

  mkdirSync('build', { recursive: true });
  const logStream = createWriteStream(LOG_PATH);
  const databaseName = `rankline_temporary_${randomBytes(6).toString('hex')}`;
  const processes = startProcessGroup(
    getBackendCommands(urls, getDatabaseUrl(databaseName)),
    logStream,
  );

  async function stopBackend(): Promise<void> {
    await processes.stop();
    await finished(logStream.end());
    await dropDatabase(databaseName);
  }

  try {
    await waitForResponse(
      `${urls.fakeGoogleUrl}/healthz`,
      processes.exitSignal,
    );
    await waitForResponse(`${urls.apiBaseUrl}/healthz`, processes.exitSignal);
  } catch {
    await stopBackend();
    throw new Error(`The backend exited:\n${readFileSync(LOG_PATH, 'utf8')}`);
  }
  return stopBackend;
}
