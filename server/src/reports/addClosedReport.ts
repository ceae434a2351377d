import type {Pool, PoolClient} from 'pg';

import type {ClosedReportRequest} from '../apiTypes.js';
import {
  applyContribution,
  type ContributionResult,
} from '../contributions/applyContribution.js';
import {getContributorDigest} from '../digests.js';

const REPORT_WINDOW_HOURS = 30 * 24;

export function addClosedReport(
  pool: Pool,
  requestedRestroomId: string,
  {id, installId, reason}: ClosedReportRequest,
  now: Date,
): Promise<ContributionResult> {
  return applyContribution(
    pool,
    {table: 'closed_reports', id, restroomId: requestedRestroomId},
    async (client, restroomId) => {
      await client.query(
        `INSERT INTO closed_reports (id, restroom_id, contributor_digest, reason, created_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING`,
        [
          id,
          restroomId,
          getContributorDigest(installId, restroomId),
          reason,
          now,
        ],
      );
      await refreshClosedReports(client, restroomId);
    },
  );
}

/** Stores when each install's latest report of closure stops counting. The caller holds the restroom's row lock. */
export async function refreshClosedReports(
  client: PoolClient,
  restroomId: string,
): Promise<void> {
  await client.query(
    `WITH latest_reports AS (
       SELECT max(created_at) + make_interval(hours => $2) AS expiry
       FROM closed_reports
       WHERE restroom_id = $1 AND reason IN ('closed', 'removed') AND NOT is_reverted
       GROUP BY contributor_digest
     )
     UPDATE restrooms
     SET closed_report_expiries =
       (SELECT array_agg(expiry ORDER BY expiry DESC) FROM latest_reports WHERE expiry > now())
     WHERE id = $1`,
    [restroomId, REPORT_WINDOW_HOURS],
  );
}
