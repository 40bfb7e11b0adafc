import { URLSearchParams } from 'whatwg-url-minimum';
import type { ZodType } from 'zod';
import type { AppDependencies } from '../platform/AppDependencies';
import { FailureError } from '../services/failure';
import { parseJson } from '../services/json';
import { zErrorBody } from './generated/zod.gen';

const DEFAULT_TIMEOUT_MS = 15_000;
/** For requests that read all of Google's pages or inspect a batch. */
export const LONG_TIMEOUT_MS = 60_000;
/** The server times out this much earlier, so that its error names the cause. */
const RESPONSE_MARGIN_MS = 2000;

export interface HttpRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  params?: Record<string, string>;
  /** Sent as JSON, or as multipart if it is a FormData. */
  body?: object;
  timeoutMs?: number;
}

export type HttpDependencies = Pick<AppDependencies, 'apiBaseUrl' | 'fetch'>;

function createFetchOptions(
  { method = 'GET', body }: HttpRequest,
  headers: Record<string, string>,
): RequestInit {
  if (body === undefined || body instanceof FormData) {
    return { method, headers, body };
  }
  return {
    method,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

function readBody(status: number, text: string): unknown {
  if (status === 204) {
    return null;
  }
  const body = parseJson(text);
  if (status >= 400) {
    const { data: errorBody } = zErrorBody.safeParse(body);
    throw errorBody === undefined
      ? new FailureError(
          'unreachable',
          `status ${status} came without an API error body`,
        )
      : new FailureError(errorBody.code, errorBody.message);
  }
  if (body === undefined) {
    throw new FailureError(
      'invalid_response',
      `status ${status} came without a JSON body`,
    );
  }
  return body;
}

/** Resolves to the JSON body, or null for status 204. Rejects with a FailureError. */
export async function sendHttpRequest(
  { apiBaseUrl, fetch }: HttpDependencies,
  request: HttpRequest,
  headers: Record<string, string> = {},
): Promise<unknown> {
  const { path, params, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  const query = params === undefined ? '' : `?${new URLSearchParams(params)}`;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(apiBaseUrl + path + query, {
      ...createFetchOptions(request, {
        ...headers,
        'X-Timeout-Ms': String(timeoutMs - RESPONSE_MARGIN_MS),
      }),
      signal: controller.signal,
    });
    return readBody(response.status, await response.text());
  } catch (error) {
    if (error instanceof FailureError) {
      throw error;
    }
    throw controller.signal.aborted
      ? new FailureError('timeout', `${path} exceeded ${timeoutMs} ms`)
      : new FailureError('unreachable', `${path} failed: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}

export function validateResponse<Data>(
  body: unknown,
  schema: ZodType<Data>,
): Data {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new FailureError('invalid_response', result.error.message);
  }
  return result.data;
}
