import type { NextFunction, Request, RequestHandler, Response } from 'express';
import { HttpError } from '../lib/errors';
import { createSessionFinder } from '../services/sessions';
import type { ServerContext, Session } from '../types/context';

const sessionsByRequest = new WeakMap<Request, Session>();

/** Looks up the request's session, if it has one. Public routes also serve requests without one. */
export function identifyRequest(context: ServerContext): RequestHandler {
  const findActiveSession = createSessionFinder(context);
  return async (request, _response, next) => {
    const session = await findActiveSession(request.headers.authorization);
    if (session) sessionsByRequest.set(request, session);
    next();
  };
}

/** Returns null for a signed-out visitor. */
export function getViewerId(request: Request): string | null {
  return sessionsByRequest.get(request)?.userId ?? null;
}

export function getSession(request: Request): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
  return session;
}

export function getUserId(request: Request): string {
  return getSession(request).userId;
}

export function authenticateRequest(request: Request, _response: Response, next: NextFunction): void {
  getSession(request);
  next();
}

export function requireProfile(request: Request, _response: Response, next: NextFunction): void {
  if (!getSession(request).hasProfile) throw new HttpError(403, 'profile_required', 'Set up your profile first.');
  next();
}
