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
