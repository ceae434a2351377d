import type {Restroom} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';

type RestroomSummary = Pick<Restroom, 'id' | 'name' | 'lat' | 'lng'>;
type ReportedRestroom = RestroomSummary & {
  installCount: number;
  reasons: string;
  lastReportedAt: string;
};
type AddedRestroom = RestroomSummary & {createdAt: string};
type ContributionSummary = {
  createdAt: string;
  contributionType: string;
  isReverted: boolean;
  content: string;
};

/** Visible restrooms with reports since the given time, those with the most reporting installs first. */
export async function listReportedRestrooms(
  database: Queryable,
  since: Date,
): Promise<ReportedRestroom[]> {
  const {rows} = await database.query<ReportedRestroom>(
    `SELECT
       restrooms.id, name, lat, lng,
       count(DISTINCT contributor_digest)::integer AS "installCount",
       string_agg(DISTINCT reason, ', ' ORDER BY reason) AS reasons,
       format_timestamp(max(closed_reports.created_at)) AS "lastReportedAt"
     FROM closed_reports
     JOIN restrooms ON restrooms.id = restroom_id
     WHERE closed_reports.created_at >= $1 AND NOT is_reverted AND is_visible
     GROUP BY restrooms.id
     ORDER BY "installCount" DESC, "lastReportedAt" DESC`,
    [since],
  );
  return rows;
}

/** Visible restrooms that users added since the given time, newest first. */
export async function listAddedRestrooms(
  database: Queryable,
  since: Date,
): Promise<AddedRestroom[]> {
  const {rows} = await database.query<AddedRestroom>(
    `SELECT restrooms.id, name, lat, lng, format_timestamp(created_at) AS "createdAt"
     FROM source_records
     JOIN restrooms ON restrooms.id = restroom_id
     WHERE source_id = 'community' AND created_at >= $1 AND is_visible
     ORDER BY created_at DESC`,
    [since],
  );
  return rows;
}

/** Every vote, report and hours edit of one restroom, oldest first. */
export async function listContributions(
  database: Queryable,
  restroomId: string,
): Promise<ContributionSummary[]> {
  const {rows} = await database.query<ContributionSummary>(
    `SELECT
       format_timestamp(created_at) AS "createdAt",
       contribution_type AS "contributionType",
       is_reverted AS "isReverted",
       content
     FROM (
       SELECT restroom_id, created_at, is_reverted, 'votes', format('weight %s %s', weight, answers) FROM confirmations
       UNION ALL
       SELECT restroom_id, created_at, is_reverted, 'reports', reason FROM closed_reports
       UNION ALL
       SELECT restroom_id, created_at, is_reverted, 'hours', days::text FROM hours_edits
     ) AS contributions (restroom_id, created_at, is_reverted, contribution_type, content)
     WHERE restroom_id = $1
     ORDER BY created_at`,
    [restroomId],
  );
  return rows;
}

/** Whether the restroom is on the map, and if not, why. */
export async function describeVisibility(
  database: Queryable,
  restroomId: string,
): Promise<string | undefined> {
  const {rows} = await database.query<{visibility: string}>(
    `SELECT CASE
       WHEN is_visible THEN 'on the map'
       WHEN merged_into_id IS NOT NULL THEN 'merged into ' || merged_into_id
       WHEN is_hidden_by_moderator THEN 'hidden by a moderator'
       ELSE 'closed or dropped by its source'
     END AS visibility
     FROM restrooms WHERE id = $1`,
    [restroomId],
  );
  return rows[0]?.visibility;
}
