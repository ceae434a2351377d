import type {Server} from 'node:http';

import type {Express, Router} from 'express';
import {type Logger, pino} from 'pino';
import supertest from 'supertest';

import {createHttpApp} from '../../src/http/createHttpApp.js';
import {readSettings, type Settings} from '../../src/settings.js';
import {getDatabaseUrl} from './databaseServer.js';
import {validateResponse} from './responseValidation.js';

export type TestClient = ReturnType<typeof supertest.agent>;

type TestAppOptions = {
  routers: Router[];
  settings?: Partial<Settings>;
  logger?: Logger;
};

/** The default settings, without rate limits. */
export function createTestSettings(
  overrides: Partial<Settings> = {},
): Settings {
  return {
    ...readSettings({DATABASE_URL: getDatabaseUrl('alcove_test'), PORT: '0'}),
    readLimitPerMinute: Number.MAX_SAFE_INTEGER,
    routeLimitPerMinute: Number.MAX_SAFE_INTEGER,
    writeLimitPerMinute: Number.MAX_SAFE_INTEGER,
    ...overrides,
  };
}

/** A supertest client that validates every response against openapi.yaml. */
export function createTestClient(
  target: Express | Server | string,
): TestClient {
  return supertest.agent(target).use((request: supertest.Test) => {
    request.expect(validateResponse);
  });
}

/** A client for the routers behind the production middleware. */
export function createTestApp({
  routers,
  settings,
  logger = pino({enabled: false}),
}: TestAppOptions): TestClient {
  return createTestClient(
    createHttpApp(createTestSettings(settings), logger, routers),
  );
}
