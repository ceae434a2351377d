import type {Restroom} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import type {PositionFields} from '../geography/position.js';

/** Two positions within this distance are the same restroom. */
export const DUPLICATE_RADIUS_METERS = 25;

/** What one source states. An omitted key defers to a lower source; any value, null included, overrides it. */
export type SourceRecordFields = PositionFields &
  Partial<
    Pick<
      Restroom,
      | 'name'
      | 'roomType'
      | 'keyScheme'
      | 'keyScope'
      | 'afterHoursKeyScheme'
      | 'accessType'
      | 'hasFee'
      | 'hours'
      | 'hoursNote'
      | 'entranceInstructions'
      | 'listedAttributes'
    >
  >;

const EXPRESSION_BY_COLUMN = {
  lat: `(fields->'lat')::double precision`,
  lng: `(fields->'lng')::double precision`,
  geohash: `fields->>'geohash'`,
  country_code: `fields->>'countryCode'`,
  time_zone: `fields->>'timeZone'`,
  name: `fields->>'name'`,
  room_type: `coalesce(fields->>'roomType', 'unknown')`,
  key_scheme: `coalesce(fields->>'keyScheme', 'none')`,
  key_scope: `coalesce(fields->>'keyScope', 'facility')`,
  after_hours_key_scheme: `coalesce(fields->>'afterHoursKeyScheme', 'none')`,
  access_type: `coalesce(fields->>'accessType', 'unknown')`,
  has_fee: `(fields->>'hasFee')::boolean`,
  hours: `nullif(fields->'hours', 'null')`,
  hours_note: `fields->>'hoursNote'`,
  entrance_instructions: `fields->>'entranceInstructions'`,
  listed_attributes: 'listed_attributes',
  has_active_source: 'has_active_source',
  source_name: 'source_name',
  source_type: `CASE
    WHEN fields->>'roomType' IN ('single', 'family', 'accessible')
      AND fields->>'roomType' = ANY (public_room_types) THEN 'publicTyped'
    WHEN has_community_source THEN 'community'
    ELSE 'import' END`,
};

function listColumns(prefix = ''): string {
  return Object.keys(EXPRESSION_BY_COLUMN)
    .map(column => prefix + column)
    .join(', ');
}

// Dropped records count only when no other remains, so that a hidden
// restroom keeps its position. Inserting in geohash order puts the rows of one
// cell on adjacent pages.
const REFRESH_RESTROOMS_SQL = `
  INSERT INTO restrooms (id, ${listColumns()})
  SELECT requested.id, ${Object.values(EXPRESSION_BY_COLUMN).join(', ')}
  FROM (SELECT DISTINCT unnest($1::uuid[]) AS id) AS requested
  CROSS JOIN LATERAL (
    SELECT
      (array_agg(status ORDER BY tier DESC, status) FILTER (WHERE tier <> 'moderator'))[1] = 'active'
        AS has_active_source,
      jsonb_merge_agg(fields ORDER BY tier, source_id, external_id) AS fields,
      jsonb_merge_agg(fields->'listedAttributes' ORDER BY tier, source_id, external_id) AS listed_attributes,
      string_agg(name, ', ' ORDER BY tier DESC, source_id) FILTER (WHERE is_public) AS source_name,
      array_agg(fields->>'roomType') FILTER (WHERE is_public) AS public_room_types,
      bool_or(tier = 'community') AS has_community_source
    FROM (
      SELECT
        source_records.*, tier, name,
        tier < 'community' AS is_public,
        bool_and(status = 'dropped' OR tier = 'moderator') OVER () AS are_all_dropped
      FROM source_records
      JOIN sources ON sources.id = source_id
      WHERE restroom_id = requested.id
    ) AS records
    WHERE status <> 'dropped' OR are_all_dropped
    HAVING count(*) > 0
  ) AS resolved
  ORDER BY fields->>'geohash' COLLATE "C"
  ON CONFLICT (id) DO UPDATE SET (${listColumns()}) = (${listColumns('excluded.')})
  WHERE (${listColumns('restrooms.')}) IS DISTINCT FROM (${listColumns('excluded.')})`;

/**
 * Creates or updates each restroom from its source records, taking every field
 * from the highest tier that states it. Contributions are left untouched.
 * Call it in the transaction that wrote the records.
 */
export async function refreshRestrooms(
  client: Queryable,
  restroomIds: readonly string[],
): Promise<void> {
  await client.query(REFRESH_RESTROOMS_SQL, [restroomIds]);
}
