import ngeohash from 'ngeohash';

import type {Place} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import type {Interpretation} from './parseQuery.js';

const MAX_RESULT_COUNT = 20;
/** Leaves room for a place that matches through several terms. */
const MAX_RANKED_TERM_COUNT = 40;
const MAX_DISTANT_TERM_COUNT = 100;
const WHOLE_NAME_BONUS = 1.5;
const PENALTY_PER_TENFOLD_DISTANCE = 1.5;
/** About 5 km, the size of the geohash cell that the client sends. */
const NEAR_DISTANCE_DEGREES = 0.045;
/** The lengths of `place_terms.cell`, apart from the empty cell of large cities. */
const CELL_LENGTHS = [3, 4];

const MATCHING_TERMS_SQL = `
  SELECT place_id, term, weight, lat, lng
  FROM place_terms
  WHERE term BETWEEN "minTerm" AND "maxTerm"
    AND ("qualifierPatterns" = '{}'
      OR (SELECT qualifiers || ' ' FROM places WHERE id = place_id) LIKE ALL ("qualifierPatterns"))`;

// The candidates are every large or near match, and the first matches in term order, which begins with whole names.
// Their number therefore depends on the density around the map, and not on the size of the table.
const FIND_PLACES_SQL = `
  WITH ranked AS (
    SELECT place_id,
      weight - penalty
      + CASE WHEN term IN ("minTerm", "minTerm" || ' ') THEN ${WHOLE_NAME_BONUS}::float ELSE 0 END
      - ${PENALTY_PER_TENFOLD_DISTANCE} * coalesce(log(
        1 + (point(lng * cosd($4), lat) <-> point($3 * cosd($4), $4)) / ${NEAR_DISTANCE_DEGREES}
      ), 0) AS score
    FROM json_to_recordset($1)
      AS interpretation ("minTerm" text, "maxTerm" text, "qualifierPatterns" text[], penalty float)
    CROSS JOIN LATERAL (
      (${MATCHING_TERMS_SQL} ORDER BY term, weight DESC LIMIT ${MAX_DISTANT_TERM_COUNT})
      UNION ALL
      SELECT near.* FROM unnest($2::text[]) AS near_cell, LATERAL (${MATCHING_TERMS_SQL} AND cell = near_cell OFFSET 0) near
    ) candidate
    ORDER BY score DESC, term, place_id
    LIMIT ${MAX_RANKED_TERM_COUNT}
  ), results AS (
    SELECT DISTINCT ON (name COLLATE "C", description COLLATE "C", country_code)
      id, name, place_type, description, country_code, location, score
    FROM ranked JOIN places ON id = place_id
    ORDER BY name COLLATE "C", description COLLATE "C", country_code, score DESC
  )
  SELECT id::text, name, place_type AS "placeType", description, country_code AS "countryCode",
    ST_Y(location) AS lat, ST_X(location) AS lng
  FROM results
  ORDER BY score DESC, name, description
  LIMIT ${MAX_RESULT_COUNT}`;

function getNearCells(geohash: string): string[] {
  return CELL_LENGTHS.map(length => geohash.slice(0, length)).flatMap(cell => [
    cell,
    ...ngeohash.neighbors(cell),
  ]);
}

/** Returns the best matches of any of `interpretations`. Large places and places near `geohash` come first. */
export async function findPlaces(
  database: Queryable,
  interpretations: Interpretation[],
  geohash?: string,
): Promise<Place[]> {
  if (interpretations.length === 0) {
    return [];
  }
  const center = geohash ? ngeohash.decode(geohash) : undefined;
  const cells = ['', ...(geohash ? getNearCells(geohash) : [])];
  const {rows} = await database.query<Place>({
    name: 'find-places',
    text: FIND_PLACES_SQL,
    values: [
      JSON.stringify(interpretations),
      cells,
      center?.longitude,
      center?.latitude,
    ],
  });
  return rows;
}
