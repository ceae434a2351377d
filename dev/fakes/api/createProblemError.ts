import {ApiProblemError} from '@/api/errors';
import type {Problem, ProblemCode} from '@/models/apiTypes';

const RETRY_AFTER_SECONDS = 30;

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

export function createProblemError(
  code: ProblemCode,
  extensions: Pick<Problem, 'restroom' | 'nextAllowedAt'> = {},
): ApiProblemError {
  const problem = {
    status: STATUS_BY_CODE[code],
    title: code,
    detail: 'answered by FakeApiClient',
    code,
    ...extensions,
  };
  return new ApiProblemError(
    problem,
    code === 'rate_limited' ? RETRY_AFTER_SECONDS : undefined,
  );
}
