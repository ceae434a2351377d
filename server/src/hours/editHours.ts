import type {Pool, PoolClient} from 'pg';

import type {HoursRange, HoursRequest} from '../apiTypes.js';
import {
  applyContribution,
  type ContributionResult,
} from '../contributions/applyContribution.js';
import {getContributorDigest} from '../digests.js';
import {isSubscriber} from '../entitlements/entitlementQueries.js';
import {ApiError} from '../http/ApiError.js';

export function editHours(
  pool: Pool,
  requestedRestroomId: string,
  {id, installId, days}: HoursRequest,
  now: Date,
): Promise<ContributionResult> {
  return applyContribution(
    pool,
    {table: 'hours_edits', id, restroomId: requestedRestroomId},
    async (client, restroomId) => {
      if (!(await isSubscriber(client, installId, now))) {
        throw new ApiError(
          'subscription_required',
          'editing hours needs a verified, unexpired subscription',
        );
      }
      assertValidRanges(days);
      await client.query(
        `INSERT INTO hours_edits (id, restroom_id, contributor_digest, days, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING`,
        [
          id,
          restroomId,
          getContributorDigest(installId, restroomId),
          JSON.stringify(days),
          now,
        ],
      );
      await refreshEditedHours(client, restroomId);
    },
  );
}

/** Publishes the latest edit that is not reverted, if any. The caller holds the restroom's row lock. */
export async function refreshEditedHours(
  client: PoolClient,
  restroomId: string,
): Promise<void> {
  await client.query(
    `UPDATE restrooms
     SET edited_hours = (
       SELECT jsonb_build_object('hoursType', 'weekly', 'days', days, 'editedAt', format_day(created_at))
       FROM hours_edits
       WHERE restroom_id = $1 AND NOT is_reverted
       ORDER BY sequence_number DESC LIMIT 1
     )
     WHERE id = $1`,
    [restroomId],
  );
}

function assertValidRanges(ranges: HoursRange[]): void {
  // With no range, one install could close a restroom for good, which takes three reports.
  if (ranges.length === 0) {
    throw new ApiError('invalid_hours', 'days must have at least one range');
  }
  for (const [index, {open, close, overnight}] of ranges.entries()) {
    const closesSameDay = close > open;
    if (!overnight && !closesSameDay) {
      throw new ApiError(
        'invalid_hours',
        `days[${index}]: close ${close} must be after open ${open} unless overnight is true`,
      );
    }
    if (overnight && closesSameDay) {
      throw new ApiError(
        'invalid_hours',
        `days[${index}]: ${open} to ${close} on the next day is longer than 24 hours`,
      );
    }
  }
}
