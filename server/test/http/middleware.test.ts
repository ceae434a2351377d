import {randomUUID} from 'node:crypto';

import {Router} from 'express';
import {describe, expect, it} from 'vitest';

import type {Settings} from '../../src/settings.js';
import {createLogRecorder} from '../support/logRecorder.js';
import {createReportRequest} from '../support/requestBuilders.js';
import {MELBOURNE} from '../support/restroomFixtures.js';
import {createTestApp} from '../support/testApp.js';

const ROUTE_REQUEST = {
  origin: MELBOURNE,
  destinations: [MELBOURNE],
  mode: 'walking',
};

function createApi(settings: Partial<Settings> = {}) {
  const router = Router()
    .get('/health', (_request, response) => response.json({status: 'ok'}))
    .post('/route', (_request, response) => response.json({routes: []}))
    .post('/restrooms/:id/closed-reports', ({body}) => {
      throw new Error(`failed for ${body.installId}`);
    });
  const {logger, logLines} = createLogRecorder();
  return {api: createTestApp({routers: [router], settings, logger}), logLines};
}

describe('problem responses', () => {
  const {api} = createApi();

  it.each([
    ['an unknown path', () => api.get('/unknown'), 'not_found'],
    ['an unknown method', () => api.delete('/restrooms'), 'not_found'],
    [
      'truncated JSON',
      () => api.post('/route').type('json').send('{"origin":'),
      'invalid_request',
    ],
    ['a missing body', () => api.post('/route'), 'invalid_request'],
    [
      'another content type',
      () => api.post('/route').type('text').send('route'),
      'invalid_request',
    ],
    [
      'an unknown property',
      () => api.post('/route').send({...ROUTE_REQUEST, needs: []}),
      'invalid_request',
    ],
    [
      'a broken percent escape',
      () => api.post('/restrooms/%E0%A4/closed-reports').send({}),
      'invalid_request',
    ],
    [
      'a body over 32 KB',
      () => api.post('/route').send({mode: 'x'.repeat(32 * 1024)}),
      'payload_too_large',
    ],
  ])('describe %s', async (_description, sendRequest, expectedCode) => {
    expect((await sendRequest()).body.code).toBe(expectedCode);
  });
});

describe('an unexpected error', () => {
  it('keeps its message out of the response and the log', async () => {
    const {api, logLines} = createApi();
    const request = createReportRequest();

    const {text} = await api
      .post(`/restrooms/${randomUUID()}/closed-reports`)
      .send(request)
      .expect(500);

    expect(text + logLines.join()).not.toContain(request.installId);
  });

  it('is logged with the file that threw it', async () => {
    const {api, logLines} = createApi();

    await api
      .post(`/restrooms/${randomUUID()}/closed-reports`)
      .send(createReportRequest());

    expect(logLines[0]).toContain('middleware.test.ts');
  });
});

it('logs only the method, route pattern, status and duration of a request', async () => {
  const {api, logLines} = createApi();

  await api
    .post(`/restrooms/${randomUUID()}/closed-reports`)
    .send(createReportRequest());

  expect(JSON.parse(logLines.at(-1) ?? '')).toEqual({
    level: 30,
    time: expect.any(Number),
    method: 'POST',
    route: '/restrooms/:id/closed-reports',
    status: 500,
    durationMs: expect.any(Number),
  });
});

describe('rate limits', () => {
  it('answer 429 with Retry-After', async () => {
    const {api} = createApi({readLimitPerMinute: 1});
    await api.get('/health').expect(200);

    const {body, headers} = await api.get('/health');

    expect(body).toMatchObject({status: 429, code: 'rate_limited'});
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  it('still allow a route once writes are limited', async () => {
    const {api} = createApi({writeLimitPerMinute: 1});
    await api.post('/confirmations');
    await api.post('/confirmations').expect(429);

    const {status} = await api.post('/route').send(ROUTE_REQUEST);

    expect(status).toBe(200);
  });

  it.each([
    [0, 429],
    [1, 200],
  ])(
    'with %d trusted proxies answer a second forwarded address with %d',
    async (trustProxyHops, expectedStatus) => {
      const {api} = createApi({readLimitPerMinute: 1, trustProxyHops});
      await api.get('/health').set('X-Forwarded-For', '203.0.113.1');

      const {status} = await api
        .get('/health')
        .set('X-Forwarded-For', '203.0.113.2');

      expect(status).toBe(expectedStatus);
    },
  );
});
