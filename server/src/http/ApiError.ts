import {STATUS_CODES} from 'node:http';

import type {Problem, ProblemCode} from '../apiTypes.js';

const STATUS_BY_CODE: Record<ProblemCode, number> = {
  invalid_request: 400,
  subscription_required: 403,
  not_found: 404,
  duplicate_restroom: 409,
  confirmation_cooldown_active: 409,
  payload_too_large: 413,
  unsupported_country: 422,
  invalid_hours: 422,
  invalid_receipt: 422,
  no_route: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

type ProblemExtensions = Pick<Problem, 'restroom' | 'nextAllowedAt'>;

/** Thrown from a handler to answer with an application/problem+json body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const status = STATUS_BY_CODE[this.code];
    return {
      status,
      title: STATUS_CODES[status] ?? this.code,
      detail: this.message,
      code: this.code,
      ...this.extensions,
    };
  }
}
