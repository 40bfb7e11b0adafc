import type { ConcurrentlyCommandInput } from 'concurrently';
import type { ServiceUrls } from '../serviceUrls';
import { getUrlPort } from './network';

/** Returns the commands of the fake Google and the server's dev entry. */
export function getBackendCommands(
  urls: ServiceUrls,
  databaseUrl: string,
): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'google',
      command: 'node --import tsx dev/fake-google/main.ts',
      env: { PORT: getUrlPort(urls.fakeGoogleUrl) },
    },
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: {
        PORT: getUrlPort(urls.apiBaseUrl),
        DATABASE_URL: databaseUrl,
        FAKE_GOOGLE_URL: urls.fakeGoogleUrl,
        PREVIEW_URL: urls.previewUrl,
      },
    },
  ];
}
