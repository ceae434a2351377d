import type {ServerResponse} from 'node:http';

import {
  type LoopbackServer,
  sendHtmlPage,
  sendJson,
  sendProblem,
  startLoopbackServer,
} from '../../test/startLoopbackServer';
import {createApiClient} from './createApiClient';
import {ApiUnreachableError} from './errors';

type Responder = (response: ServerResponse) => void;

const REPORT = {id: 'report', installId: 'install', reason: 'closed'} as const;
const sendNoRestrooms: Responder = response =>
  sendJson(response, {restrooms: []});

let server: LoopbackServer;
let requestUrls: Array<string | undefined>;
afterEach(() => server.close());

/** The server uses each responder once, and then repeats the last. */
async function createClient(responders: Responder[], timeoutMs?: number) {
  requestUrls = [];
  server = await startLoopbackServer((request, response) => {
    const respond = responders[requestUrls.length] ?? responders.at(-1);
    requestUrls.push(request.url);
    respond?.(response);
  });
  return createApiClient(`${server.url}/`, {timeoutMs, retryDelayFactorMs: 0});
}

it('repeats the geohash parameter for each cell', async () => {
  const client = await createClient([sendNoRestrooms]);

  await client.getRestrooms(['r1r0f', 'r1r0g']);

  expect(requestUrls).toEqual(['/restrooms?geohash=r1r0f&geohash=r1r0g']);
});

it.each<[string, Responder]>([
  ['a captive portal’s 200 page', response => sendHtmlPage(response, 200)],
  ['a captive portal’s JSON', response => sendJson(response, {captive: true})],
  ['an empty 204', response => response.writeHead(204).end()],
  ['a proxy’s 403 page', response => sendHtmlPage(response, 403)],
  ['a gateway’s 502 page', response => sendHtmlPage(response, 502)],
  ['a closed connection', response => response.destroy()],
])('treats %s as unreachable', async (_, responder) => {
  const client = await createClient([responder]);

  await expect(client.reportClosed('restroom', REPORT)).rejects.toBeInstanceOf(
    ApiUnreachableError,
  );
});

it('rejects a health response whose status is not "ok"', async () => {
  const client = await createClient([
    response => sendJson(response, {status: 'login_required'}),
  ]);

  await expect(client.checkHealth()).rejects.toBeInstanceOf(
    ApiUnreachableError,
  );
});

it.each<[string, Responder]>([
  ['a 503', response => sendProblem(response, 'service_unavailable')],
  ['a 408', response => sendHtmlPage(response, 408)],
  ['a closed connection', response => response.destroy()],
  ['a timeout', () => {}],
])('retries after %s', async (_, responder) => {
  const client = await createClient([responder, sendNoRestrooms], 1000);

  await expect(client.getRestrooms(['r1r0f'])).resolves.toEqual([]);
});

it('rejects after two retries', async () => {
  const client = await createClient([
    response => sendProblem(response, 'internal_error'),
  ]);

  await expect(client.getSources()).rejects.toMatchObject({
    problem: {code: 'internal_error'},
  });
  expect(requestUrls).toHaveLength(3);
});

it('does not retry a refusal', async () => {
  const client = await createClient([
    response => sendProblem(response, 'not_found'),
  ]);

  await expect(client.reportClosed('restroom', REPORT)).rejects.toMatchObject({
    problem: {code: 'not_found'},
  });
  expect(requestUrls).toHaveLength(1);
});

it('passes the Retry-After of a 429 to the caller', async () => {
  const client = await createClient([
    response => sendProblem(response, 'rate_limited'),
  ]);

  await expect(client.getSources()).rejects.toMatchObject({
    retryAfterSeconds: 30,
  });
});

it('neither retries an aborted request nor reports it as unreachable', async () => {
  const controller = new AbortController();
  const client = await createClient([() => controller.abort()]);

  await expect(
    client.searchPlaces({q: 'rich'}, controller.signal),
  ).rejects.toMatchObject({name: 'CanceledError'});
  expect(requestUrls).toHaveLength(1);
});
