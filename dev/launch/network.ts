import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 100;

export function createLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

export function getUrlPort(url: string): number {
  return Number(new URL(url).port);
}

/** Retries until `url` responds, and resolves to the response's status. */
export async function waitForResponse(
  url: string,
  signal: AbortSignal,
): Promise<number> {
  for (;;) {
    try {
      const response = await fetch(url, { signal });
      await response.arrayBuffer();
      return response.status;
    } catch {
      await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    }
  }
}
