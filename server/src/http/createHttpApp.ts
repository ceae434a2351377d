import {fileURLToPath} from 'node:url';

import express, {type Express, type Router} from 'express';
import {middleware as createOpenApiValidator} from 'express-openapi-validator';
import helmet from 'helmet';
import type {Logger} from 'pino';

import type {Settings} from '../settings.js';
import {ApiError} from './ApiError.js';
import {createErrorHandler} from './errorHandler.js';
import {createRateLimiter} from './rateLimiter.js';
import {createRequestLogger} from './requestLogger.js';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);
const MAX_BODY_BYTES = 32 * 1024;

/** Wraps routers in the shared middleware. A handler only receives requests that match openapi.yaml. */
export function createHttpApp(
  settings: Settings,
  logger: Logger,
  routers: Router[],
): Express {
  const app = express();
  app.set('trust proxy', settings.trustProxyHops);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(createRateLimiter(settings));
  app.use(express.json({limit: MAX_BODY_BYTES}));
  app.use(
    createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      validateSecurity: false,
      fileUploader: false,
    }),
  );
  app.use(...routers, () => {
    throw new ApiError('not_found', 'no endpoint has this method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
