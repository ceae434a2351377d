import type {ApiClient} from './ApiClient';

/** Passes the promise of each request to `onRequest`, except for health checks. */
export function observeRequests(
  client: ApiClient,
  onRequest: (response: Promise<unknown>) => void,
): ApiClient {
  function observe<Result>(response: Promise<Result>): Promise<Result> {
    onRequest(response);
    return response;
  }

  return {
    getRestrooms: (...args) => observe(client.getRestrooms(...args)),
    addRestroom: (...args) => observe(client.addRestroom(...args)),
    submitConfirmation: (...args) =>
      observe(client.submitConfirmation(...args)),
    reportClosed: (...args) => observe(client.reportClosed(...args)),
    updateHours: (...args) => observe(client.updateHours(...args)),
    searchPlaces: (...args) => observe(client.searchPlaces(...args)),
    getRoutes: (...args) => observe(client.getRoutes(...args)),
    verifyEntitlement: (...args) => observe(client.verifyEntitlement(...args)),
    getRegion: (...args) => observe(client.getRegion(...args)),
    getSources: () => observe(client.getSources()),
    checkHealth: () => client.checkHealth(),
    getTileUrl: (...args) => client.getTileUrl(...args),
  };
}
