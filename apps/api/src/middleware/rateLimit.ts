import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Config } from '../config';
import { createRateLimitError } from '../lib/errors';
import { MINUTE_MS } from '../lib/time';
import { getViewerId } from './authentication';

// One screen or page loads many photos.
const MEDIA_LIMIT_MULTIPLIER = 10;

/** Returns the IPv4 address, or the IPv6 subnet, since one IPv6 client controls many addresses. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? 'unknown');
}

function isMediaRead(request: Request): boolean {
  return request.method === 'GET' && request.path.startsWith('/media/');
}

export function limitRequestRate({ rateLimitPerMinute }: Config): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: (request) => rateLimitPerMinute * (isMediaRead(request) ? MEDIA_LIMIT_MULTIPLIER : 1),
    keyGenerator: (request) =>
      `${isMediaRead(request) ? 'media' : 'api'}:${getViewerId(request) ?? getClientAddress(request)}`,
    // The library has already set Retry-After.
    handler: (_request, _response, next) => next(createRateLimitError()),
  });
}
