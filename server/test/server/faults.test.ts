import {pino} from 'pino';
import {describe, expect, it, onTestFinished} from 'vitest';

import {lockRestroom} from '../../src/restrooms/restroomQueries.js';
import {startServer} from '../../src/startServer.js';
import {countConcurrentStatuses} from '../support/contributionApi.js';
import {createConfirmationRequest} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';
import {
  createTestClient,
  createTestSettings,
  type TestClient,
} from '../support/testApp.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {startDatabaseProxy} from './databaseProxy.js';

const CELL_URL = '/restrooms?geohash=r1r0f';

const {pool, databaseUrl} = setUpTestDatabase();

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startServer(
    createTestSettings({databaseUrl: proxy.databaseUrl}),
    {},
    pino({enabled: false}),
  );
  onTestFinished(server.close);
  const api = createTestClient(server.url);
  await api.get('/health').expect(200);
  return {api, proxy, server};
}

/** Sends a confirmation and holds it inside its transaction until releaseLock is called. */
async function sendBlockedConfirmation(api: TestClient) {
  const request = createConfirmationRequest((await insertRestroom(pool)).id);
  const lockClient = await pool.connect();
  await lockClient.query('BEGIN');
  await lockRestroom(lockClient, request.restroomId);

  const pendingResponse = Promise.resolve(
    api.post('/confirmations').send(request),
  );
  await expect.poll(countBlockedQueries, {timeout: 10_000}).toBe(1);
  return {
    request,
    pendingResponse,
    releaseLock: () => lockClient.release(true),
  };
}

async function countBlockedQueries(): Promise<number> {
  const {rows} = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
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

  it('during a confirmation lets the resent confirmation count once', async () => {
    const {api, proxy} = await startProxiedServer();
    const {request, pendingResponse, releaseLock} =
      await sendBlockedConfirmation(api);
    proxy.setMode('forward');
    const interruptedResponse = await pendingResponse;
    releaseLock();

    const {body} = await api.post('/confirmations').send(request);

    expect(interruptedResponse.status).toBe(503);
    expect(body.restroom.tallies).toMatchObject([{yesCount: 1}]);
  });
});

it('gives a 503 to a write that waits too long for a lock', async () => {
  const {api} = await startProxiedServer();

  const {pendingResponse, releaseLock} = await sendBlockedConfirmation(api);

  expect((await pendingResponse.finally(releaseLock)).status).toBe(503);
});

it('finishes a request in progress before shutting down', async () => {
  const {api, server} = await startProxiedServer();
  const {pendingResponse, releaseLock} = await sendBlockedConfirmation(api);

  const closing = server.close();
  releaseLock();
  await closing;

  expect((await pendingResponse).status).toBe(201);
});
