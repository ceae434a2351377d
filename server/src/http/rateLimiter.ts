import type {RequestHandler} from 'express';
import {rateLimit} from 'express-rate-limit';

import type {Settings} from '../settings.js';
import {ApiError} from './ApiError.js';

const WINDOW_MS = 60_000;

/** Reads, routes and writes are counted apart, so that sending a long queue never blocks Emergency. */
export function createRateLimiter(settings: Settings): RequestHandler {
  const limitReads = createLimiter('read', settings.readLimitPerMinute);
  const limitRoutes = createLimiter('route', settings.routeLimitPerMinute);
  const limitWrites = createLimiter('write', settings.writeLimitPerMinute);
  return (request, response, next) => {
    if (request.method !== 'POST' && request.method !== 'PUT') {
      return limitReads(request, response, next);
    }
    return request.path === '/route'
      ? limitRoutes(request, response, next)
      : limitWrites(request, response, next);
  };
}

function createLimiter(category: string, limit: number): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    // The library's configuration warnings print the client address.
    validate: false,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `more than ${limit} ${category} requests in one minute`,
        ),
      ),
  });
}
