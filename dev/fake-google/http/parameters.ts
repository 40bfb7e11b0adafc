import type { Request } from 'express';

/** Returns a string from the path, body or query string, or '' if it is absent. */
export function getParameter(request: Request, name: string): string {
  const value: unknown =
    request.params[name] ?? request.body?.[name] ?? request.query[name];
  return typeof value === 'string' ? value : '';
}

export function getAccessToken(request: Request): string {
  return (
    request.get('Authorization')?.replace(/^Bearer /, '') ??
    getParameter(request, 'access_token')
  );
}
