import fc from 'fast-check';

import {
  createAddRestroomRequest,
  createConfirmationRequest,
  createHoursRequest,
  createReportRequest,
} from '../support/requestBuilders.js';

/** Path parameters replace the `{name}` markers in `path`. */
type RequestTemplate = {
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

const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      undefined,
      null,
      true,
      [],
      {},
      [[]],
      [null],
      {toString: 1},
      JSON.parse('{"__proto__": {"weight": 2}}'),
    ],
    ...[0, -1, 0.5, 90, -90, 180, -180, 1e-320, 2 ** 31, 2 ** 53, 1e308],
    ...[
      '',
      '  ',
      '\0',
      'a\0b',
      'a\ud800',
      '%',
      '%_\\',
      "'; --",
      '..',
      '1e1',
      '0x1',
      'NaN',
      'constructor',
      '🚻🚻',
      '\u0301\u0301',
    ],
    ...[
      'zzzzz',
      '00000',
      `urn:uuid:${INSTALL_ID}`,
      'x'.repeat(2000),
      Array(100).fill('r1r0f'),
    ],
  ),
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.double({min: -180, max: 180}),
  fc.uuid(),
);

const oddHeaders = fc.constantFrom<Record<string, string>>(
  ...[
    '',
    ';',
    'text/plain',
    'application/json; charset=latin1',
    'application/json;;',
    'multipart/form-data',
    '*/*',
  ].map(value => ({'content-type': value})),
  ...['gzip', 'br', 'unknown'].map(value => ({'content-encoding': value})),
  {'accept-encoding': '*;q=0'},
  {'if-none-match': '"'},
  {'x-forwarded-for': 'not an address'},
  {range: 'bytes=9-1'},
);

function createTemplates(restroomId: string, id: string): RequestTemplate[] {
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

/** Valid requests with one fault each, spread evenly over the endpoints. */
export function createMalformedRequests(
  restroomId: string,
  requestCount: number,
  seed: number,
): HttpRequest[] {
  const request = fc
    .uuid()
    .chain(id => fc.constantFrom(...createTemplates(restroomId, id)))
    .chain(template =>
      fc.oneof(
        {weight: 3, arbitrary: mutateInput(template)},
        {weight: 1, arbitrary: mutateEnvelope(serializeRequest(template))},
      ),
    );
  return fc.sample(request, {numRuns: requestCount, seed, unbiased: true});
}

function mutateInput(template: RequestTemplate): fc.Arbitrary<HttpRequest> {
  const parts = (['parameters', 'query', 'body'] as const).filter(
    part => part in template,
  );
  return fc
    .constantFrom(...(parts.length > 0 ? parts : (['query'] as const)))
    .chain(part =>
      mutateProperty(template[part] ?? {}).map(value =>
        serializeRequest({...template, [part]: value}),
      ),
    );
}

/** Replaces, removes or adds one property at any depth. */
function mutateProperty(container: object): fc.Arbitrary<object> {
  return fc
    .constantFrom<[string, unknown]>(...Object.entries(container), [
      'extra',
      null,
    ])
    .chain(([key, value]) => {
      const replacement =
        typeof value === 'object' && value !== null
          ? fc.oneof(oddValue, mutateProperty(value))
          : oddValue;
      return replacement.map(newValue =>
        Object.assign(structuredClone(container), {[key]: newValue}),
      );
    });
}

function mutateEnvelope(request: HttpRequest): fc.Arbitrary<HttpRequest> {
  const {url, body} = request;
  return fc.oneof(
    oddHeaders.map(headers => ({...request, headers})),
    fc
      .constantFrom('POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS')
      .map(method => ({...request, method})),
    fc
      .constantFrom('GET', 'HEAD')
      .map(method => ({method, url: url.split('?')[0] ?? url})),
    fc
      .constantFrom(
        '/',
        '%',
        '%00',
        '%E0%A4',
        '?%',
        '&q[a]=1',
        '&geohash[]=1',
        '?__proto__=1',
      )
      .map(suffix => ({...request, url: url + suffix})),
    fc
      .constantFrom(url.toUpperCase(), url.replace(/(\?.*)?$/, '/'))
      .map(newUrl => ({...request, url: newUrl, body: body && '{}'})),
    fc
      .nat(body?.length ?? 0)
      .map(length => ({...request, body: body?.slice(0, length)})),
    fc
      .constantFrom(
        'null',
        '[]',
        '['.repeat(15_000) + ']'.repeat(15_000),
        ' '.repeat(40_000),
      )
      .map(text => ({...request, body: body && text})),
  );
}

function serializeRequest({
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
