import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {URL} from 'node:url';

import {Client, type QueryResultRow} from 'pg';

import {SERVER_DIRECTORY} from './paths';
import {startNodeService, type StopProcess} from './startNodeService';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

/** Every test sends its requests from one address. */
const REQUEST_LIMIT_PER_MINUTE = '1000000';

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** A database and a data directory with a unique name, which the first server creates and seeds. */
export class TestDeployment {
  private readonly databaseName = `alcove_test_${randomBytes(6).toString('hex')}`;
  private readonly dataDirectory = path.join(tmpdir(), this.databaseName);

  startServer(port: number): Promise<StopProcess> {
    return startNodeService(
      ['--import', 'tsx', 'dev/main.ts'],
      `${getLoopbackUrl(port)}/health`,
      {
        cwd: SERVER_DIRECTORY,
        stdout: 'ignore',
        env: {
          DATABASE_URL: getDatabaseUrl(this.databaseName),
          DATA_DIRECTORY: this.dataDirectory,
          HOST: '127.0.0.1',
          PORT: String(port),
          READ_LIMIT_PER_MINUTE: REQUEST_LIMIT_PER_MINUTE,
          ROUTE_LIMIT_PER_MINUTE: REQUEST_LIMIT_PER_MINUTE,
          WRITE_LIMIT_PER_MINUTE: REQUEST_LIMIT_PER_MINUTE,
        },
      },
    );
  }

  runQuery<Row extends QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<Row[]> {
    return runQuery(this.databaseName, sql, values);
  }

  async removeData(): Promise<void> {
    await rm(this.dataDirectory, {recursive: true, force: true});
    await runQuery(
      'postgres',
      `DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`,
    );
  }
}
