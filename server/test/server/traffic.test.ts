import {beforeAll, describe, expect, it} from 'vitest';

import {FakeReceiptVerifier} from '../../dev/FakeReceiptVerifier.js';
import {loadSeedIfNeeded} from '../../dev/seed/loadSeed.js';
import {startServer} from '../../src/startServer.js';
import {createLogRecorder} from '../support/logRecorder.js';
import {createTemporaryDirectory} from '../support/temporaryFiles.js';
import {createTestSettings} from '../support/testApp.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {createMalformedRequests} from './malformedRequests.js';
import {
  createValidRequests,
  type HttpRequest,
  INSTALL_ID,
  ROUTE_DESTINATION,
  ROUTE_ORIGIN,
  SEARCH_TEXT,
} from './validRequests.js';

type Exchange = {
  request: HttpRequest;
  status: number;
  contentType: string | null;
  responseText: string;
};

const MALFORMED_REQUEST_COUNT = Number(
  process.env.MALFORMED_REQUEST_COUNT ?? 500,
);
const MALFORMED_REQUEST_SEED = Number(process.env.MALFORMED_REQUEST_SEED ?? 1);
const NO_TIMEOUT = 0;
const CLIENT_ADDRESS = '203.0.113.77';

const {pool, databaseUrl} = setUpTestDatabase();
const {logger, logLines} = createLogRecorder();
let serverUrl: string;
let validExchanges: Exchange[];
let malformedExchanges: Exchange[];

beforeAll(async () => {
  const dataDirectory = createTemporaryDirectory();
  await loadSeedIfNeeded(pool, dataDirectory);
  const settings = createTestSettings({
    databaseUrl,
    dataDirectory,
    trustProxyHops: 1,
  });
  const server = await startServer(
    settings,
    {appStore: new FakeReceiptVerifier()},
    logger,
  );
  serverUrl = server.url;

  const {rows: restrooms} = await pool.query<{id: string}>(
    'SELECT id FROM restrooms WHERE is_visible LIMIT 2',
  );
  const malformedRequests = createMalformedRequests(
    restrooms[0]?.id ?? '',
    MALFORMED_REQUEST_COUNT,
    MALFORMED_REQUEST_SEED,
  );
  validExchanges = await sendRequests(
    restrooms.flatMap(({id}, index) =>
      createValidRequests(id, `00000000-0000-4000-8000-00000000000${index}`),
    ),
  );
  malformedExchanges = await sendRequests(malformedRequests);

  return server.close;
}, NO_TIMEOUT);

async function sendRequests(requests: HttpRequest[]): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  for (const request of requests) {
    const headers = {
      'content-type': 'application/json',
      'x-forwarded-for': CLIENT_ADDRESS,
      ...request.headers,
    };
    const response = await fetch(serverUrl + request.url, {
      ...request,
      headers,
    });
    exchanges.push({
      request,
      status: response.status,
      contentType: response.headers.get('content-type'),
      responseText: await response.text(),
    });
  }
  return exchanges;
}

async function dumpTables(): Promise<string> {
  const {rows} = await pool.query<{dump: string}>(
    `SELECT string_agg(table_to_xml(relid, true, false, '')::text, '') AS dump
     FROM pg_stat_user_tables WHERE relname <> 'spatial_ref_sys'`,
  );
  return rows[0]?.dump ?? '';
}

function findPrivateValues(text: string): string[] {
  const coordinates = [ROUTE_ORIGIN, ROUTE_DESTINATION].flatMap(
    ({lat, lng}) => [String(lat), String(lng)],
  );
  const privateValues = [
    INSTALL_ID,
    INSTALL_ID.replaceAll('-', ''),
    CLIENT_ADDRESS,
    SEARCH_TEXT,
    ...coordinates,
  ];
  return privateValues.filter(value =>
    text.toLowerCase().includes(value.toLowerCase()),
  );
}

it('accepts a valid request at every endpoint', () => {
  expect(validExchanges.filter(({status}) => status >= 300)).toEqual([]);
});

describe('malformed requests', () => {
  it('cause no 5xx', () => {
    expect(malformedExchanges.filter(({status}) => status >= 500)).toEqual([]);
  });

  it('are refused with a problem body', () => {
    const refusals = malformedExchanges.filter(({status}) => status >= 400);

    expect(new Set(refusals.map(({contentType}) => contentType))).toEqual(
      new Set(['application/problem+json; charset=utf-8']),
    );
  });
});

describe('privacy', () => {
  it('logs no installId, client address, search text or route coordinate', () => {
    expect(logLines.length).toBeGreaterThan(MALFORMED_REQUEST_COUNT);
    expect(findPrivateValues(logLines.join())).toEqual([]);
  });

  it('stores no installId, client address, search text or route coordinate', async () => {
    const dump = await dumpTables();

    expect(dump.includes('Depot Loo')).toBe(true);
    expect(findPrivateValues(dump)).toEqual([]);
  });

  it('returns the installId in no response', () => {
    expect(
      validExchanges.filter(({responseText}) =>
        responseText.includes(INSTALL_ID),
      ),
    ).toEqual([]);
  });

  it("stores no digest that links one install's restrooms, or links them to its purchase", async () => {
    const {rows: sharedDigests} = await pool.query(
      `SELECT digest FROM (
         SELECT contributor_digest, restroom_id FROM confirmations
         UNION SELECT install_digest, NULL FROM entitlements
       ) AS digests (digest, restroom_id)
       GROUP BY digest HAVING count(*) > 1`,
    );

    expect(sharedDigests).toEqual([]);
  });
});
