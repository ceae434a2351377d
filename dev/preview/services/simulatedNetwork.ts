import type {ApiClient} from '@/api/ApiClient';
import {ApiUnreachableError} from '@/api/errors';

import type {ControlStore} from '../controls/PreviewControls';

const HANGING_REQUEST_TIMEOUT_MS = 10_000;

function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<unknown> {
  return new Promise(resolve => {
    window.setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', resolve, {once: true});
  });
}

/** Resolves when a request may go out, and rejects when the controls make it fail. */
export async function waitForNetwork(
  store: ControlStore,
  signal?: AbortSignal,
): Promise<void> {
  const {isAirplaneMode, isServerHanging, latencyMs} = store.getState();
  if (isAirplaneMode) {
    throw new ApiUnreachableError('airplane mode is on');
  }
  const delayMs = isServerHanging ? HANGING_REQUEST_TIMEOUT_MS : latencyMs;
  if (delayMs > 0) {
    await waitForDelay(delayMs, signal);
  }
  signal?.throwIfAborted();
  if (isServerHanging) {
    throw new ApiUnreachableError(`no answer within ${delayMs} ms`);
  }
}

export function withSimulatedNetwork(
  client: ApiClient,
  store: ControlStore,
): ApiClient {
  const send = <Result>(request: () => Promise<Result>, signal?: AbortSignal) =>
    waitForNetwork(store, signal).then(request);

  return {
    getRestrooms: geohashes => send(() => client.getRestrooms(geohashes)),
    addRestroom: request => send(() => client.addRestroom(request)),
    submitConfirmation: request =>
      send(() => client.submitConfirmation(request)),
    reportClosed: (id, request) => send(() => client.reportClosed(id, request)),
    updateHours: (id, request) => send(() => client.updateHours(id, request)),
    searchPlaces: (query, signal) =>
      send(() => client.searchPlaces(query, signal), signal),
    getRoutes: (request, signal) =>
      send(() => client.getRoutes(request, signal), signal),
    verifyEntitlement: request => send(() => client.verifyEntitlement(request)),
    getRegion: (geohashes, signal) =>
      send(() => client.getRegion(geohashes, signal), signal),
    getSources: () => send(() => client.getSources()),
    checkHealth: () => send(() => client.checkHealth()),
    getTileUrl: (style, tile) => client.getTileUrl(style, tile),
  };
}
