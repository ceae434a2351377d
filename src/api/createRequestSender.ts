import axios, {
  type AxiosError,
  type AxiosRequestConfig,
  HttpStatusCode,
  isAxiosError,
} from 'axios';
import axiosRetry, {exponentialDelay} from 'axios-retry';

import {ApiUnreachableError} from './errors';
import {toApiError} from './toApiError';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 150;

export interface RequestTiming {
  timeoutMs?: number;
  /** Retry n waits 2^n times this long. */
  retryDelayFactorMs?: number;
}

// Every write is idempotent by its id, so the method does not matter.
// A 429 goes to the caller, because its Retry-After can be a minute.
function isRetryable({config, response}: AxiosError): boolean {
  if (config?.signal?.aborted) {
    return false;
  }
  const status: HttpStatusCode | undefined = response?.status;
  return (
    status === undefined ||
    status === HttpStatusCode.RequestTimeout ||
    status >= HttpStatusCode.InternalServerError
  );
}

export function createRequestSender(
  baseUrl: string,
  {
    timeoutMs = REQUEST_TIMEOUT_MS,
    retryDelayFactorMs = RETRY_DELAY_FACTOR_MS,
  }: RequestTiming,
) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    paramsSerializer: {indexes: null},
    // React Native sends cookies by default, and a proxy's cookie would link one user's requests.
    withCredentials: false,
  });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: retryCount =>
      exponentialDelay(retryCount, undefined, retryDelayFactorMs),
    shouldResetTimeout: true,
  });

  /** `requiredProperty` tells the API's answer from a captive portal's, which also has status 200. */
  return async function sendRequest<Body extends object>(
    config: AxiosRequestConfig,
    requiredProperty: keyof Body & string,
  ): Promise<Body> {
    const {data, status} = await http
      .request<Body | string | null>(config)
      .catch((error: unknown) => {
        throw isAxiosError(error) && !config.signal?.aborted
          ? toApiError(error)
          : error;
      });
    if (
      typeof data !== 'object' ||
      data === null ||
      !(requiredProperty in data)
    ) {
      throw new ApiUnreachableError(
        `status ${status} came without the property ${requiredProperty}`,
      );
    }
    return data;
  };
}
