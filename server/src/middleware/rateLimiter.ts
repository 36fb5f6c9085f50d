import { hash, randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { HttpError } from './errorHandler.ts';

const WINDOW_SECONDS = 60;

export function createRateLimiter(limitPerMinute: number): RequestHandler {
  const salt = randomUUID();
  return rateLimit({
    windowMs: WINDOW_SECONDS * 1000,
    limit: limitPerMinute,
    // Counters are keyed by a salted hash, so the store holds no IP address.
    keyGenerator: (request) => hash('sha256', salt + ipKeyGenerator(request.ip ?? '')),
    // A caching proxy would serve one client's quota headers to the others.
    standardHeaders: false,
    legacyHeaders: false,
    handler: (_request, response, next) => {
      response.set('Retry-After', String(WINDOW_SECONDS));
      next(new HttpError('TOO_MANY_REQUESTS', `The limit is ${limitPerMinute} requests per minute`));
    },
  });
}
