import pg from 'pg';

export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(
  databaseUrl: string,
  options: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    keepAlive: true,
    // The planner overestimates a geohash range, and would compile every read of several cells.
    options: '-c jit=off',
    ...options,
  });
  // A lost connection emits 'error', which ends the process unless it has a
  // listener. Its pending query rejects too, and the pool then replaces it.
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

export async function withTransaction<Result>(
  pool: pg.Pool,
  runQueries: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A connection that cannot roll back is destroyed instead of reused.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Runs queries on a connection of their own, for commands that need no pool. */
export async function withConnection<Result>(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreError);
  await client.connect();
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

function ignoreError(): void {}
