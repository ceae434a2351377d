import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';

import {
  getErrorCode,
  isDatabaseUnavailable,
} from '../database/databaseErrors.js';
import {ApiError} from './ApiError.js';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (thrown: unknown, _request, response, _next) => {
    const error =
      thrown instanceof Error
        ? thrown
        : new Error('A value other than an Error was thrown');
    const problem = toApiError(error).toProblem();
    if (problem.status >= 500) {
      logger.error({error: getLoggableFields(error)}, problem.detail);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(problem.status)
      .type('application/problem+json')
      .set('Cache-Control', 'no-store')
      .json(problem);
  };
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express, its body parser and the OpenAPI validator set `status` on their errors.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 404 || status === 405) {
    return new ApiError('not_found', 'no endpoint has this method and path');
  }
  if (status === 413) {
    return new ApiError('payload_too_large', error.message);
  }
  if (status >= 400 && status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      'service_unavailable',
      'the database is unreachable or overloaded',
    );
  }
  return new ApiError('internal_error', 'the request failed unexpectedly');
}

/** Omits the message, in which PostgreSQL and other libraries quote request values. */
function getLoggableFields(error: Error) {
  const stackFrames = error.stack
    ?.replace(error.message, '')
    .match(/(?<=^ +at ).+/gm);
  return {name: error.name, code: getErrorCode(error), stackFrames};
}
