import type {Pool} from 'pg';
import {afterAll, beforeAll, inject} from 'vitest';

import {createPool} from '../../src/database/pool.js';
import {
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
  runAdminStatement,
} from './databaseServer.js';

export type TestDatabase = {
  pool: Pool;
  databaseUrl: string;
  drop: () => Promise<void>;
};

/** An empty, migrated database. The caller drops it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = generateDatabaseName();
  await copyTemplate(databaseName);
  return openDatabase(databaseName);
}

/** An empty, migrated database that exists while the enclosing file or describe block runs. */
export function setUpTestDatabase(): TestDatabase {
  const databaseName = generateDatabaseName();
  const database = openDatabase(databaseName);
  beforeAll(() => copyTemplate(databaseName));
  afterAll(database.drop);
  return database;
}

function copyTemplate(databaseName: string): Promise<void> {
  return runAdminStatement(
    `CREATE DATABASE ${databaseName} TEMPLATE ${inject('templateDatabaseName')}`,
  );
}

function openDatabase(databaseName: string): TestDatabase {
  const databaseUrl = getDatabaseUrl(databaseName);
  const pool = createPool(databaseUrl);
  const drop = async () => {
    await pool.end();
    await dropDatabase(databaseName);
  };
  return {pool, databaseUrl, drop};
}
