import type {ApiClient} from '@/api/ApiClient';
import {ApiUnreachableError} from '@/api/errors';
import type {ProblemCode} from '@/models/apiTypes';

import {createProblemError} from './createProblemError';

type ApiMethod = Exclude<keyof ApiClient, 'getTileUrl'>;

/**
 * `hanging` holds a request until the fault changes or its signal aborts.
 * `lostResponse` applies the request and then fails. A problem code is the answer.
 */
export type Fault = 'unreachable' | 'hanging' | 'lostResponse' | ProblemCode;

/** What lies between FakeApiClient and its backend: a request log, latency and faults. */
export class FakeNetwork {
  /** Every request, failed ones too. `payload` is all that it carried, as JSON. */
  readonly requests: Array<{method: ApiMethod; payload: string}> = [];
  latencyMs = 0;
  private defaultFault: Fault | null = null;
  private readonly faultByMethod = new Map<ApiMethod, Fault | null>();
  private readonly resumeCallbacks: Array<() => void> = [];

  /** With no `method`, this replaces the fault of every method. */
  setFault(fault: Fault | null, method?: ApiMethod): void {
    if (method) {
      this.faultByMethod.set(method, fault);
    } else {
      this.faultByMethod.clear();
      this.defaultFault = fault;
    }
    this.resumeCallbacks.splice(0).forEach(resume => resume());
  }

  getPayloads(method: ApiMethod): unknown[] {
    return this.requests
      .filter(request => request.method === method)
      .map(({payload}): unknown => JSON.parse(payload));
  }

  async sendRequest<Result>(
    method: ApiMethod,
    payload: unknown,
    getResult: () => Result,
    signal?: AbortSignal,
  ): Promise<Result> {
    this.requests.push({method, payload: JSON.stringify(payload)});
    await this.waitForDelivery(method, signal);
    if (signal?.aborted) {
      throw new Error(`request ${method} was aborted`);
    }
    const fault = this.getFault(method);
    if (fault === null) {
      return getResult();
    }
    if (fault === 'lostResponse') {
      await Promise.allSettled([Promise.resolve().then(getResult)]);
    }
    throw fault === 'unreachable' ||
      fault === 'lostResponse' ||
      fault === 'hanging'
      ? new ApiUnreachableError(`fault is ${fault}`)
      : createProblemError(fault);
  }

  private getFault(method: ApiMethod): Fault | null {
    const fault = this.faultByMethod.get(method);
    return fault === undefined ? this.defaultFault : fault;
  }

  private async waitForDelivery(
    method: ApiMethod,
    signal?: AbortSignal,
  ): Promise<void> {
    if (this.latencyMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.latencyMs));
    }
    while (this.getFault(method) === 'hanging' && !signal?.aborted) {
      await new Promise<void>(resolve => {
        this.resumeCallbacks.push(resolve);
        signal?.addEventListener('abort', () => resolve());
      });
    }
  }
}
