import type {PoolClient} from 'pg';

/** About 30 km: the postal codes of a large city lie this far from its centre. */
const SAME_LOCALITY_DEGREES = 0.3;
const MAX_STATE_DISTANCE_DEGREES = 2;
const MAX_DESCRIBED_POSTAL_CODE_COUNT = 2;

// Trigram similarity joins spellings of one state, such as "Nunavut" and "Nunavut Territory".
const CREATE_STATES_SQL = `
  CREATE TEMPORARY TABLE states AS
  SELECT DISTINCT ON (country_code, state_code)
    country_code, state_code, name,
    concat_ws(' ', qualifiers, lower(coalesce(abbreviation, substring(state_code FROM '^[A-Z]+$')))) AS qualifiers
  FROM state_records state
  LEFT JOIN LATERAL (
    SELECT postal.state_code AS abbreviation
    FROM state_records postal
    WHERE postal.source = 'geonamesPostal' AND postal.country_code = state.country_code AND postal.name % state.name
    ORDER BY postal.name <-> state.name
    LIMIT 1
  ) postal_state ON true
  ORDER BY country_code, state_code, source = 'geonamesPostal' DESC;
  ANALYZE states`;

// A record without a named state, such as any from OpenStreetMap, takes that of the nearest record with one.
// match_name omits what the sources disagree on: "The Bronx", "New York City", "Mc Lean".
const CREATE_LOCALITIES_SQL = `
  CREATE TEMPORARY TABLE localities AS
  WITH records AS (
    SELECT record.*, states.name COLLATE "C" AS state_name, states.qualifiers AS state_qualifiers,
      regexp_replace(search_names[1], '^the | city$| ', '', 'g') AS match_name
    FROM nearby_records record
    LEFT JOIN states own_state USING (country_code, state_code)
    LEFT JOIN LATERAL (
      SELECT neighbor.state_code
      FROM place_records neighbor
      WHERE own_state.name IS NULL AND record.country_code IN (SELECT country_code FROM states)
        AND neighbor.state_code IS NOT NULL AND NOT neighbor.is_hidden
        AND neighbor.state_code = ANY (ARRAY(SELECT state_code FROM states WHERE country_code = record.country_code))
        AND neighbor.country_code = record.country_code
        AND neighbor.location && ST_Expand(record.location, ${MAX_STATE_DISTANCE_DEGREES})
      ORDER BY neighbor.location <-> record.location
      LIMIT 1
    ) nearest ON true
    LEFT JOIN states
      ON states.country_code = record.country_code
      AND states.state_code = coalesce(own_state.state_code, nearest.state_code)
    WHERE record.place_type IN ('city', 'town', 'suburb')
  ), clustered AS (
    SELECT *,
      ST_ClusterDBSCAN(location, ${SAME_LOCALITY_DEGREES}, 1)
        OVER (PARTITION BY match_name, country_code, state_name) AS cluster_id
    FROM records
  ), ranked AS (
    SELECT *,
      row_number() OVER locality AS source_rank,
      array_agg(postal_code) FILTER (WHERE postal_code IS NOT NULL) OVER locality AS postal_codes,
      array_agg(extent) FILTER (WHERE place_type = 'suburb' AND ST_Dimension(extent) = 2) OVER locality AS outlines
    FROM clustered
    WINDOW locality AS (
      PARTITION BY match_name, country_code, state_name, cluster_id
      ORDER BY array_position('{geonamesCity,osm,geonamesPostal}', source), importance DESC, source_id
      ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
    )
  )
  SELECT id, name, search_names, place_type, country_code, importance, location, state_name, state_qualifiers,
    postal_codes, outlines[1] AS outline, source <> 'geonamesPostal' AS is_area_name,
    concat_ws(' ', state_name, CASE
      WHEN place_type <> 'city' AND cardinality(postal_codes) <= ${MAX_DESCRIBED_POSTAL_CODE_COUNT} THEN postal_codes[1]
    END) AS description
  FROM ranked
  WHERE source_rank = 1;
  CREATE INDEX ON localities USING gist (location) WHERE is_area_name;
  CREATE INDEX ON localities USING gist (location) WHERE place_type = 'city';
  CREATE INDEX ON localities USING gist (outline) WHERE outline IS NOT NULL;
  ANALYZE localities (state_name, country_code, place_type, is_area_name)`;

/**
 * Merges the city, town and suburb records of `nearby_records` into the temporary table `localities`, one row per
 * real place. It also creates the temporary table `states`.
 */
export async function createLocalities(client: PoolClient): Promise<void> {
  await client.query(CREATE_STATES_SQL);
  await client.query(CREATE_LOCALITIES_SQL);
}
