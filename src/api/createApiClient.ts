import type {
  DataSource,
  Entitlement,
  Place,
  Region,
  Restroom,
  Route,
} from '@/models/apiTypes';

import type {ApiClient} from './ApiClient';
import {createRequestSender, type RequestTiming} from './createRequestSender';
import {ApiUnreachableError} from './errors';

export function createApiClient(
  baseUrl: string,
  timing: RequestTiming = {},
): ApiClient {
  const rootUrl = baseUrl.replace(/\/+$/, '');
  const sendRequest = createRequestSender(rootUrl, timing);

  async function sendContribution(
    method: 'post' | 'put',
    url: string,
    data: object,
  ): Promise<Restroom> {
    const {restroom} = await sendRequest<{restroom: Restroom}>(
      {method, url, data},
      'restroom',
    );
    return restroom;
  }

  return {
    async getRestrooms(geohashes) {
      const {restrooms} = await sendRequest<{restrooms: Restroom[]}>(
        {url: '/restrooms', params: {geohash: geohashes}},
        'restrooms',
      );
      return restrooms;
    },
    addRestroom: request => sendContribution('post', '/restrooms', request),
    submitConfirmation: request =>
      sendContribution('post', '/confirmations', request),
    reportClosed: (restroomId, request) =>
      sendContribution(
        'post',
        `/restrooms/${restroomId}/closed-reports`,
        request,
      ),
    updateHours: (restroomId, request) =>
      sendContribution('put', `/restrooms/${restroomId}/hours`, request),
    async searchPlaces(params, signal) {
      const {places} = await sendRequest<{places: Place[]}>(
        {url: '/search', params, signal},
        'places',
      );
      return places;
    },
    async getRoutes(data, signal) {
      const {routes} = await sendRequest<{routes: Route[]}>(
        {method: 'post', url: '/route', data, signal},
        'routes',
      );
      return routes;
    },
    verifyEntitlement: data =>
      sendRequest<Entitlement>(
        {method: 'post', url: '/entitlements/verify', data},
        'expiresAt',
      ),
    getRegion: (geohashes, signal) =>
      sendRequest<Region>(
        {url: '/regions', params: {geohash: geohashes}, signal},
        'tiles',
      ),
    async getSources() {
      const {sources} = await sendRequest<{sources: DataSource[]}>(
        {url: '/sources'},
        'sources',
      );
      return sources;
    },
    async checkHealth() {
      // The connectivity monitor repeats this request with its own backoff.
      const {status} = await sendRequest<{status: unknown}>(
        {url: '/health', 'axios-retry': {retries: 0}},
        'status',
      );
      if (status !== 'ok') {
        throw new ApiUnreachableError('the health answer lacks status "ok"');
      }
    },
    getTileUrl: (style, {z, x, y}) =>
      `${rootUrl}/tiles/${style}/${z}/${x}/${y}.png`,
  };
}
