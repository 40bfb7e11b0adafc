import { once } from 'node:events';
import { createServer } from 'node:http';
import { z } from 'zod';
import { createApp } from './createApp';
import { FakeState } from './state/FakeState';

const LOOPBACK_ADDRESS = '127.0.0.1';
/** Longer than Go's 90 s, so that a client never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

interface FakeGoogleOptions {
  /** The default, 0, selects a free port. */
  port?: number;
  seed?: number;
  /** The reply time of every endpoint, unless the control API sets another. */
  latencyMs?: number;
}

export interface FakeGoogle {
  url: string;
  close: () => Promise<void>;
}

export async function startFakeGoogle({
  port = 0,
  seed = 1,
  latencyMs = 0,
}: FakeGoogleOptions = {}): Promise<FakeGoogle> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(new FakeState(seed, latencyMs)),
  );
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  const address = z.object({ port: z.number() }).parse(server.address());
  return {
    url: `http://${LOOPBACK_ADDRESS}:${address.port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
