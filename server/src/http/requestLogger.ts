import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route pattern, never the URL: paths and query strings reveal where the user is. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
