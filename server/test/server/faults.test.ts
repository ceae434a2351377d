import {pino} from 'pino';
import {describe, expect, it, onTestFinished} from 'vitest';

import {startServer} from '../../src/startServer.js';
import {countConcurrentStatuses} from '../support/contributionApi.js';
import {createConfirmationRequest} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';
import {holdRestroomLock, waitForBlockedQueries} from '../support/rowLocks.js';
import {createTestClient, createTestSettings} from '../support/testApp.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {startDatabaseProxy} from './databaseProxy.js';

const CELL_URL = '/restrooms?geohash=r1r0f';
// Parameters of the database URL override the server's own timeouts.
const LONG_TIMEOUTS_MS = {
  lock_timeout: 60_000,
  statement_timeout: 60_000,
  query_timeout: 60_000,
};

const {pool, databaseUrl} = setUpTestDatabase();

async function startProxiedServer(timeoutsMs: Record<string, number> = {}) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxyUrl = new URL(proxy.databaseUrl);
  for (const [name, timeoutMs] of Object.entries(timeoutsMs)) {
    proxyUrl.searchParams.set(name, String(timeoutMs));
  }
  const server = await startServer(
    createTestSettings({databaseUrl: proxyUrl.href}),
    {},
    pino({enabled: false}),
  );
  onTestFinished(server.close);
  const api = createTestClient(server.url);
  await api.get('/health').expect(200);
  return {api, proxy, server};
}

/** Starts a server and holds one confirmation inside its transaction until releaseLock is called. */
async function startBlockedConfirmation() {
  const {api, proxy, server} = await startProxiedServer(LONG_TIMEOUTS_MS);
  const request = createConfirmationRequest((await insertRestroom(pool)).id);
  const releaseLock = await holdRestroomLock(pool, request.restroomId);

  const pendingResponse = Promise.resolve(
    api.post('/confirmations').send(request),
  );
  await waitForBlockedQueries(pool, 1);
  return {api, proxy, server, request, pendingResponse, releaseLock};
}

describe('a database outage', () => {
  it.each(['/health', CELL_URL])('gives %s a 503', async url => {
    const {api, proxy} = await startProxiedServer();

    proxy.setMode('disconnect');

    expect((await api.get(url)).body).toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });
  });

  it('needs no restart once the database is back', async () => {
    const {api, proxy} = await startProxiedServer();
    proxy.setMode('disconnect');
    await countConcurrentStatuses(30, () => api.get(CELL_URL).expect(503));

    proxy.setMode('forward');

    expect(await countConcurrentStatuses(5, () => api.get(CELL_URL))).toEqual({
      200: 5,
    });
  });

  it('in which nothing answers gives every waiting request a 503', async () => {
    const {api, proxy} = await startProxiedServer();

    proxy.setMode('ignore');

    expect(await countConcurrentStatuses(50, () => api.get(CELL_URL))).toEqual({
      503: 50,
    });
  });

  it('during a confirmation gives it a 503', async () => {
    const {proxy, pendingResponse, releaseLock} =
      await startBlockedConfirmation();

    proxy.closeConnections();

    expect((await pendingResponse.finally(releaseLock)).status).toBe(503);
  });

  it('during a confirmation lets the resent confirmation count once', async () => {
    const {api, proxy, request, pendingResponse, releaseLock} =
      await startBlockedConfirmation();
    proxy.closeConnections();
    await pendingResponse.finally(releaseLock);

    const {body} = await api.post('/confirmations').send(request);

    expect(body.restroom.tallies).toMatchObject([{yesCount: 1}]);
  });
});

it('gives a 503 to a write that waits too long for a lock', async () => {
  const {api} = await startProxiedServer();
  const {id} = await insertRestroom(pool);
  onTestFinished(await holdRestroomLock(pool, id));

  const {status} = await api
    .post('/confirmations')
    .send(createConfirmationRequest(id));

  expect(status).toBe(503);
});

it('finishes a request in progress before shutting down', async () => {
  const {server, pendingResponse, releaseLock} =
    await startBlockedConfirmation();

  const closing = server.close();
  releaseLock();
  await closing;

  expect((await pendingResponse).status).toBe(201);
});
