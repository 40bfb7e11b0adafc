import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

/** The error middleware of the routes that developers, not servers, read. */
export function sendErrorAsText(
  error: Error,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const message =
    error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  response.status(400).type('text').send(message);
}
