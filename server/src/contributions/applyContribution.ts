import type {Pool, PoolClient} from 'pg';

import type {Restroom} from '../apiTypes.js';
import {withTransaction} from '../database/pool.js';
import {ApiError} from '../http/ApiError.js';
import {
  getRemainingRestroom,
  getRestroom,
  lockRestroom,
} from '../restrooms/restroomQueries.js';

type ContributionTable = 'confirmations' | 'closed_reports' | 'hours_edits';

export type ContributionResult = {
  restroom: Restroom;
  /** False when the contribution's id was already accepted. */
  isNew: boolean;
};

type Contribution = {table: ContributionTable; id: string; restroomId: string};

/**
 * Calls storeContribution at most once per id, in a transaction that holds the
 * restroom's row lock. After a merge it receives the remaining restroom's id.
 */
export function applyContribution(
  pool: Pool,
  {table, id, restroomId}: Contribution,
  storeContribution: (client: PoolClient, restroomId: string) => Promise<void>,
): Promise<ContributionResult> {
  return withTransaction(pool, async client => {
    let target = await lockRestroom(client, restroomId);
    while (target.mergedIntoId !== null) {
      target = await lockRestroom(client, target.mergedIntoId);
    }

    const {rows} = await client.query<{restroomId: string}>({
      name: `find-in-${table}`,
      text: `SELECT restroom_id AS "restroomId" FROM ${table} WHERE id = $1`,
      values: [id],
    });
    if (rows[0]) {
      return {
        restroom: await getRemainingRestroom(client, rows[0].restroomId),
        isNew: false,
      };
    }
    if (!target.isVisible) {
      throw new ApiError(
        'not_found',
        `restroom ${target.id} is no longer listed`,
      );
    }

    await storeContribution(client, target.id);
    return {restroom: await getRestroom(client, target.id), isNew: true};
  });
}
