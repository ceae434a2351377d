import type {PoolClient} from 'pg';

/** Rebuilds a restroom's tallies from each install's latest confirmation. The caller holds its row lock. */
export async function refreshTallies(
  client: PoolClient,
  restroomId: string,
): Promise<void> {
  await client.query({
    name: 'refresh-tallies',
    text: `
      WITH latest_confirmations AS (
        SELECT DISTINCT ON (contributor_digest) answers, weight, created_at
        FROM confirmations
        WHERE restroom_id = $1 AND NOT is_reverted
        ORDER BY contributor_digest, created_at DESC
      ), tally AS (
        SELECT
          attribute,
          coalesce(sum(weight) FILTER (WHERE answer = 'yes'), 0) AS "yesWeight",
          coalesce(sum(weight) FILTER (WHERE answer = 'no'), 0) AS "noWeight",
          count(*) FILTER (WHERE answer = 'yes') AS "yesCount",
          count(*) FILTER (WHERE answer = 'no') AS "noCount",
          format_day(max(created_at)) AS "lastConfirmedAt"
        FROM latest_confirmations, jsonb_each_text(answers) AS votes (attribute, answer)
        WHERE answer <> 'unsure'
        GROUP BY attribute
      )
      UPDATE restrooms
      SET tallies = (SELECT coalesce(jsonb_agg(tally ORDER BY attribute), '[]') FROM tally)
      WHERE id = $1`,
    values: [restroomId],
  });
}
