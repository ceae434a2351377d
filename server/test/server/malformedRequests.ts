import fc from 'fast-check';

import {
  createTemplates,
  type HttpRequest,
  INSTALL_ID,
  type RequestTemplate,
  serializeRequest,
} from './validRequests.js';

const unexpectedValue = fc.oneof(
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

const unexpectedHeaders = fc.constantFrom<Record<string, string>>(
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

/** Requests with one mutation each, spread evenly over the endpoints. Some mutations stay valid and reach the handler. */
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
          ? fc.oneof(unexpectedValue, mutateProperty(value))
          : unexpectedValue;
      return replacement.map(newValue =>
        Object.assign(structuredClone(container), {[key]: newValue}),
      );
    });
}

function mutateEnvelope(request: HttpRequest): fc.Arbitrary<HttpRequest> {
  const {url, body} = request;
  return fc.oneof(
    unexpectedHeaders.map(headers => ({...request, headers})),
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
