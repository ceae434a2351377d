import pg from 'pg';

import {getErrorCode} from '../src/database/databaseErrors.js';
import {withConnection} from '../src/database/pool.js';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = 'postgres';
  await withConnection(maintenanceUrl.href, client =>
    client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`),
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  await withConnection(databaseUrl, client => client.query('SELECT')).catch(
    (error: Error) => {
      if (getErrorCode(error) !== UNKNOWN_DATABASE_SQLSTATE) {
        throw error;
      }
      return createDatabase(databaseUrl);
    },
  );
}
