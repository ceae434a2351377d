import type {Pool} from 'pg';

import type {ConfirmationRequest} from '../apiTypes.js';
import {
  applyContribution,
  type ContributionResult,
} from '../contributions/applyContribution.js';
import type {Queryable} from '../database/pool.js';
import {getContributorDigest} from '../digests.js';
import {isSubscriber} from '../entitlements/entitlementQueries.js';
import {ApiError} from '../http/ApiError.js';
import {refreshTallies} from './tallies.js';

const COOLDOWN_MS = 24 * 60 * 60 * 1000;
const DEFAULT_WEIGHT = 1;
const SUBSCRIBER_WEIGHT = 2;

export function addConfirmation(
  pool: Pool,
  request: ConfirmationRequest,
  now: Date,
): Promise<ContributionResult> {
  const {id, installId, singleOcc, answers} = request;
  return applyContribution(
    pool,
    {table: 'confirmations', id, restroomId: request.restroomId},
    async (client, restroomId) => {
      const contributorDigest = getContributorDigest(installId, restroomId);
      await assertCooldownElapsed(client, restroomId, contributorDigest, now);
      const weight = (await isSubscriber(client, installId, now))
        ? SUBSCRIBER_WEIGHT
        : DEFAULT_WEIGHT;
      await client.query({
        name: 'insert-confirmation',
        text: `
          INSERT INTO confirmations (id, restroom_id, contributor_digest, answers, weight, created_at)
          VALUES ($1, $2, $3, $4, $5, $6)
          ON CONFLICT (id) DO NOTHING`,
        values: [
          id,
          restroomId,
          contributorDigest,
          {...answers, singleOccupancy: singleOcc},
          weight,
          now,
        ],
      });
      await refreshTallies(client, restroomId);
    },
  );
}

async function assertCooldownElapsed(
  database: Queryable,
  restroomId: string,
  contributorDigest: Buffer,
  now: Date,
): Promise<void> {
  const {rows} = await database.query<{createdAt: Date}>({
    name: 'get-latest-confirmation',
    text: `
      SELECT created_at AS "createdAt" FROM confirmations
      WHERE restroom_id = $1 AND contributor_digest = $2
      ORDER BY created_at DESC LIMIT 1`,
    values: [restroomId, contributorDigest],
  });
  if (!rows[0]) {
    return;
  }
  const nextAllowedAt = new Date(rows[0].createdAt.getTime() + COOLDOWN_MS);
  if (now < nextAllowedAt) {
    throw new ApiError(
      'confirmation_cooldown_active',
      'this install confirmed the restroom less than 24 hours ago',
      {nextAllowedAt: nextAllowedAt.toISOString()},
    );
  }
}
