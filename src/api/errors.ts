import type {Problem} from '@/models/apiTypes';

/** The backend answered with its own problem body. */
export class ApiProblemError extends Error {
  constructor(
    readonly problem: Problem,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API answered ${problem.status} ${problem.code}: ${problem.detail}`);
    this.name = 'ApiProblemError';
  }
}

/** No answer came from the backend: a network failure, timeout, proxy or captive portal. */
export class ApiUnreachableError extends Error {
  constructor(reason: string) {
    super(`API is unreachable: ${reason}`);
    this.name = 'ApiUnreachableError';
  }
}

const REQUEST_TIMEOUT_STATUS = 408;
const RATE_LIMITED_STATUS = 429;
const FIRST_SERVER_ERROR_STATUS = 500;

/** The backend rejected the request itself, so sending it again cannot succeed. */
export function isRefusal({status}: Problem): boolean {
  return (
    status < FIRST_SERVER_ERROR_STATUS &&
    status !== REQUEST_TIMEOUT_STATUS &&
    status !== RATE_LIMITED_STATUS
  );
}

/** The same request can succeed later. */
export function isTemporaryFailure(error: unknown): boolean {
  return (
    error instanceof ApiUnreachableError ||
    (error instanceof ApiProblemError && !isRefusal(error.problem))
  );
}

/** The wait that the backend asked for, or 0. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiProblemError
    ? (error.retryAfterSeconds ?? 0) * 1000
    : 0;
}
