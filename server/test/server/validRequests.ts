import {
  createAddRestroomRequest,
  createConfirmationRequest,
  createHoursRequest,
  createReportRequest,
} from '../support/requestBuilders.js';

/** Path parameters replace the `{name}` markers in `path`. */
export type RequestTemplate = {
  method: string;
  path: string;
  parameters?: object;
  query?: object;
  body?: object;
};
export type HttpRequest = {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: string;
};

export const INSTALL_ID = '5f0c2b1e-7d3a-4c59-9e61-0a8b4d2f7c13';
export const SEARCH_TEXT = 'Flinders ostomy clinic';
export const ROUTE_ORIGIN = {lat: -37.816_123_457, lng: 144.963_765_431};
export const ROUTE_DESTINATION = {lat: -37.814_987_653, lng: 144.966_234_569};

export function createTemplates(
  restroomId: string,
  id: string,
): RequestTemplate[] {
  const ids = {id, installId: INSTALL_ID};
  return [
    {method: 'GET', path: '/health'},
    {method: 'GET', path: '/sources'},
    {method: 'GET', path: '/restrooms', query: {geohash: ['r1r0f', 'r1r0g']}},
    {method: 'GET', path: '/regions', query: {geohash: ['r1r0b']}},
    {method: 'GET', path: '/search', query: {q: SEARCH_TEXT, geohash: 'r1r0f'}},
    {
      method: 'GET',
      path: '/tiles/{style}/{z}/{x}/{y}.png',
      parameters: {style: 'light', z: 16, x: 59157, y: 40213},
    },
    {
      method: 'POST',
      path: '/route',
      body: {
        origin: ROUTE_ORIGIN,
        destinations: [ROUTE_DESTINATION],
        mode: 'walking',
        language: 'fr',
      },
    },
    {
      method: 'POST',
      path: '/entitlements/verify',
      body: {
        installId: INSTALL_ID,
        store: 'appStore',
        receipt: 'dev:yearly:1:99999999999999',
      },
    },
    {
      method: 'POST',
      path: '/restrooms',
      body: createAddRestroomRequest({
        ...ids,
        lat: -25 - parseInt(id.slice(-3), 16) / 1000,
        lng: 140,
        listedAttributes: {shower: true},
        entranceInstructions: 'Side door',
      }),
    },
    {
      method: 'POST',
      path: '/confirmations',
      body: createConfirmationRequest(restroomId, {
        ...ids,
        answers: {shower: 'no'},
      }),
    },
    {
      method: 'POST',
      path: '/restrooms/{restroomId}/closed-reports',
      parameters: {restroomId},
      body: createReportRequest(ids),
    },
    {
      method: 'PUT',
      path: '/restrooms/{restroomId}/hours',
      parameters: {restroomId},
      body: createHoursRequest(ids),
    },
  ];
}

/** One valid request for each endpoint. */
export function createValidRequests(
  restroomId: string,
  id: string,
): HttpRequest[] {
  return createTemplates(restroomId, id).map(serializeRequest);
}

export function serializeRequest({
  method,
  path,
  parameters = {},
  query = {},
  body,
}: RequestTemplate): HttpRequest {
  const valueByName = new Map(Object.entries(parameters));
  const pathname = path.replace(/{(\w+)}/g, (_marker, name: string) =>
    encodeValue(valueByName.get(name)),
  );
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${encodeValue(value)}`),
  );
  return {
    method,
    url: pairs.length > 0 ? `${pathname}?${pairs.join('&')}` : pathname,
    body: JSON.stringify(body),
  };
}

function encodeValue(value: unknown): string {
  const text =
    typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  // Buffer replaces an unpaired surrogate, on which encodeURIComponent throws.
  return encodeURIComponent(Buffer.from(text).toString());
}
