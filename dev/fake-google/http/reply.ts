export interface Reply {
  status: number;
  contentType?: string;
  body: string | Buffer;
}

/** Ends the handling of a request with `reply`. */
export class ReplyError extends Error {
  constructor(readonly reply: Reply) {
    super(reply.body.toString());
  }
}

export function createJsonReply(value: unknown, status = 200): Reply {
  return {
    status,
    contentType: 'application/json; charset=UTF-8',
    body: JSON.stringify(value),
  };
}

export function createHtmlReply(title: string, status = 200): Reply {
  return {
    status,
    contentType: 'text/html; charset=UTF-8',
    body: `<!DOCTYPE html><html lang="en"><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`,
  };
}

export const NO_CONTENT: Reply = { status: 204, body: '' };
