import {randomUUID} from 'node:crypto';

import pg from 'pg';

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
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
}
