import type { ErrorCode } from '../../src/types';
import type { FakeNetwork } from './fakeDevice';

export interface ReceivedRequest {
  /** The method and path, such as `GET /properties`. */
  route: string;
  params: Record<string, string>;
  headers: Headers;
  body: any;
}

/** Returns a Response, a JSON body for status 200, or null for status 204. */
type RouteHandler = (request: ReceivedRequest) => unknown;

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json(
    { code, message: `test failure with code ${code}` },
    { status },
  );
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === null
    ? new Response(null, { status: 204 })
    : Response.json(result);
}

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** Answers for the Rankline server. A route without a handler gives 404. */
export function createFakeServer(network: FakeNetwork) {
  const handlers = new Map<string, RouteHandler>();
  const requests: ReceivedRequest[] = [];

  return {
    setHandler(route: string, handler: RouteHandler) {
      handlers.set(route, handler);
    },

    getRequests: (route: string) =>
      requests.filter(request => request.route === route),

    async fetch(address: string, options: RequestInit): Promise<Response> {
      if (!network.isOnline) {
        throw new TypeError('Network request failed');
      }
      const url = new URL(address);
      const request = {
        route: `${options.method} ${url.pathname}`,
        params: Object.fromEntries(url.searchParams),
        headers: new Headers(options.headers),
        body:
          typeof options.body === 'string'
            ? JSON.parse(options.body)
            : options.body,
      };
      requests.push(request);
      const handler =
        handlers.get(request.route) ??
        (() => createErrorResponse(404, 'not_found'));
      return toResponse(
        await Promise.race([handler(request), rejectOnAbort(options.signal)]),
      );
    },
  };
}
