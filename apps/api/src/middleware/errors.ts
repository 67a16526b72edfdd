import type { ErrorResponse } from '@tiebeam/contracts';
import type { ErrorRequestHandler, NextFunction, Request, Response } from 'express';
import type { Logger } from 'pino';
import { convertToHttpError, createNotFoundError } from '../lib/errors';
import { renderErrorPage } from '../views/publicPages';

function isPageRequest(request: Request): boolean {
  if (request.path.startsWith('/u/')) return true;
  return request.method === 'GET' && !request.headers.authorization && request.accepts('json', 'html') === 'html';
}

/** Gives a browser the not-found page, where an API client would get 401 from the next middleware. */
export function handleUnknownPage(request: Request, _response: Response, next: NextFunction): void {
  if (isPageRequest(request)) throw createNotFoundError();
  next();
}

export function handleUnknownRoute(): never {
  throw createNotFoundError();
}

export function handleError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, details } = convertToHttpError(error);
    // A client that disconnects during a transfer is not a server fault.
    if (status >= 500 && !request.socket.destroyed) {
      logger.error({ err: details.cause, method: request.method, path: request.path, status }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    // Closing a connection during an upload resets it, and the client never reads the response. On a connection
    // that stays open, Node discards the rest of the body.
    if (request.is('multipart') && !request.complete) response.set('Connection', 'keep-alive');
    // A route may have set cache headers before it failed.
    response.status(status).set('Cache-Control', 'no-store').removeHeader('ETag');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    if (isPageRequest(request)) response.send(renderErrorPage(status));
    else response.json({ error: { code, message, fields: details.fields } } satisfies ErrorResponse);
  };
}
