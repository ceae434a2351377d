import type {Pool} from 'pg';

import {createPool} from './pool.js';

/** Runs a command's queries on a pool without timeouts, and closes it afterwards. */
export function withPool<Result>(
  databaseUrl: string,
  runQueries: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl);
  return runQueries(pool).finally(() => pool.end());
}
