import {randomUUID} from 'node:crypto';

import {withConnection} from '../../src/database/pool.js';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

export function generateDatabaseName(): string {
  return `alcove_test_${randomUUID().replaceAll('-', '')}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the server's maintenance database. */
export async function runAdminStatement(statement: string): Promise<void> {
  await withConnection(getDatabaseUrl('postgres'), client =>
    client.query(statement),
  );
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
}
