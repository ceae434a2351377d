import pg from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT');
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_SQLSTATE
    )) {
      throw error;
    }
    const maintenanceUrl = new URL(databaseUrl);
    const databaseName = decodeURIComponent(maintenanceUrl.pathname.slice(1));
    maintenanceUrl.pathname = 'postgres';
    await runStatement(
      maintenanceUrl.href,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}
