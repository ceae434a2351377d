import type {Pool} from 'pg';
import {expect} from 'vitest';

import {lockRestroom} from '../../src/restrooms/restroomQueries.js';

const POLL_TIMEOUT_MS = 30_000;

/** Blocks the restroom's writers until the returned function is called. */
export async function holdRestroomLock(
  pool: Pool,
  restroomId: string,
): Promise<() => void> {
  const client = await pool.connect();
  await client.query('BEGIN');
  await lockRestroom(client, restroomId);
  return () => client.release(true);
}

export async function waitForBlockedQueries(
  pool: Pool,
  expectedCount: number,
): Promise<void> {
  const countBlockedQueries = async () => {
    const {rows} = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length;
  };
  await expect
    .poll(countBlockedQueries, {timeout: POLL_TIMEOUT_MS})
    .toBe(expectedCount);
}
