import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, RequestHandler, Response } from 'express';
import { ZodError } from 'zod';
import type { Endpoint, LoggedRequest } from '../control/protocol';
import type { Account } from '../state/Account';
import type { FakeState } from '../state/FakeState';
import { createInvalidParameterReply } from './apiErrors';
import { getFaultReply } from './faultReplies';
import { ReplyError, type Reply } from './reply';

const gzipAsync = promisify(gzip);
/** Takes about half the time of the default level for a tenth more bytes. */
const GZIP_OPTIONS = { level: 4 };

/** What a request concerns; selects its latency, faults and log. */
export interface RequestSubject {
  account?: Account;
  isServiceAccount?: boolean;
  siteUrl?: string;
  targetUrl?: string;
}

export interface EndpointHandler {
  endpoint: Endpoint;
  getSubject: (state: FakeState, request: Request) => RequestSubject;
  /** May throw a ReplyError, or a ZodError for an invalid parameter. */
  createReply: (state: FakeState, request: Request) => Reply | Promise<Reply>;
}

async function runHandler(
  state: FakeState,
  handler: EndpointHandler,
  request: Request,
): Promise<Reply> {
  try {
    return await handler.createReply(state, request);
  } catch (error) {
    if (error instanceof ReplyError) {
      return error.reply;
    }
    if (error instanceof ZodError && error.issues[0]) {
      const { message, path } = error.issues[0];
      return createInvalidParameterReply(message, path.join('.'));
    }
    throw error;
  }
}

/** Google compresses only if the User-Agent also contains "gzip". */
function acceptsGzip(request: Request): boolean {
  return ['Accept-Encoding', 'User-Agent'].every(header =>
    request.get(header)?.includes('gzip'),
  );
}

function writeHeaders(
  response: Response,
  reply: Reply,
  byteCount: number,
  isGzipped: boolean,
): void {
  response.writeHead(reply.status, {
    ...(reply.contentType && {
      'Content-Type': reply.contentType,
      'Content-Length': byteCount,
    }),
    ...(isGzipped && { 'Content-Encoding': 'gzip' }),
  });
}

/** Wraps `handler` with the request log, faults, latency and compression. */
export function serveEndpoint(
  state: FakeState,
  handler: EndpointHandler,
): RequestHandler {
  const { endpoint } = handler;
  return async (request, response) => {
    const {
      account,
      isServiceAccount = false,
      ...urls
    } = handler.getSubject(state, request);
    const entry: LoggedRequest = {
      endpoint,
      accountId: account?.login.id,
      isServiceAccount,
      ...urls,
      body: request.is('json') ? request.body : undefined,
      receivedAt: Date.now(),
      status: null,
      bytesSent: 0,
      isGzipped: false,
    };
    state.logRequest(entry);

    const fault =
      account?.conditions.takeFault(endpoint, response) ??
      state.conditions.takeFault(endpoint, response);
    if (fault === 'hang') {
      return;
    }
    if (fault === 'connectionReset') {
      response.destroy();
      return;
    }

    // The timer starts first, so that latency includes the time to compute.
    const latencyMs =
      account?.conditions.getLatency(endpoint) ??
      state.conditions.getLatency(endpoint) ??
      state.defaultLatencyMs;
    const latencyTimer =
      latencyMs > 0 && setTimeout(latencyMs, null, { ref: false });
    const reply =
      fault && fault !== 'cutReply'
        ? getFaultReply(fault, entry)
        : await runHandler(state, handler, request);
    entry.isGzipped = reply.body.length > 0 && acceptsGzip(request);
    const body = entry.isGzipped
      ? await gzipAsync(reply.body, GZIP_OPTIONS)
      : Buffer.from(reply.body);
    await latencyTimer;

    entry.status = reply.status;
    writeHeaders(response, reply, body.length, entry.isGzipped);
    if (fault === 'cutReply') {
      entry.bytesSent = Math.floor(body.length / 2);
      response.write(body.subarray(0, entry.bytesSent), () =>
        response.destroy(),
      );
    } else {
      entry.bytesSent = body.length;
      response.end(body);
    }
  };
}
