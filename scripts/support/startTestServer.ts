import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {URL} from 'node:url';

import getPort from 'get-port';
import {Client} from 'pg';

import {assertServerInstalled} from './assertServerInstalled';
import {SERVER_DIRECTORY} from './paths';
import {type RunningService, startNodeService} from './startNodeService';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

/** Every test sends its requests from one address. */
const REQUEST_LIMIT_PER_MINUTE = '1000000';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}

/**
 * Starts the seeded development server on a free port, with a database and a
 * data directory of its own, which `stop` removes.
 */
export async function startTestServer(): Promise<RunningService> {
  assertServerInstalled();
  const databaseName = `alcove_test_${randomBytes(6).toString('hex')}`;
  const dataDirectory = path.join(tmpdir(), databaseName);
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;

  const removeData = async () => {
    await rm(dataDirectory, {recursive: true, force: true});
    await dropDatabase(databaseName);
  };

  try {
    const stopServer = await startNodeService(
      ['--import', 'tsx', 'dev/main.ts'],
      `${url}/health`,
      {
        cwd: SERVER_DIRECTORY,
        stdout: 'ignore',
        env: {
          DATABASE_URL: getDatabaseUrl(databaseName),
          DATA_DIRECTORY: dataDirectory,
          HOST: '127.0.0.1',
          PORT: String(port),
          READ_LIMIT_PER_MINUTE: REQUEST_LIMIT_PER_MINUTE,
          ROUTE_LIMIT_PER_MINUTE: REQUEST_LIMIT_PER_MINUTE,
          WRITE_LIMIT_PER_MINUTE: REQUEST_LIMIT_PER_MINUTE,
        },
      },
    );
    return {url, stop: () => stopServer().then(removeData)};
  } catch (error) {
    // Without PostgreSQL the cleanup fails too, and must not hide the cause.
    await Promise.allSettled([removeData()]);
    throw error;
  }
}
