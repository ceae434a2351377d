import {readdir} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

import {runner} from 'node-pg-migrate';

import {withConnection} from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const MIGRATIONS_TABLE = 'migrations';

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await withConnection(databaseUrl, client =>
    runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    }),
  );
  return migrations.map(migration => migration.name);
}

export async function assertMigrated(databaseUrl: string): Promise<void> {
  const {rows} = await withConnection(databaseUrl, client =>
    client.query<{name: string}>(`SELECT name FROM ${MIGRATIONS_TABLE}`),
  );
  const appliedFileNames = rows.map(row => `${row.name}.sql`);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingFileNames = fileNames.filter(
    fileName =>
      fileName.endsWith('.sql') && !appliedFileNames.includes(fileName),
  );
  if (pendingFileNames.length > 0) {
    throw new Error(
      `The database lacks ${pendingFileNames.join(', ')}. Run \`npm run migrate\` in server/.`,
    );
  }
}
