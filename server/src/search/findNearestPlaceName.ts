import type {Pool} from 'pg';

import type {Coordinates} from '../apiTypes.js';

/** About 100 km. */
const MAX_DISTANCE_DEGREES = 1;

/** Returns the name of the city, town or suburb nearest to `point`, or null when none is near. */
export async function findNearestPlaceName(
  pool: Pool,
  point: Coordinates,
): Promise<string | null> {
  const {rows} = await pool.query<{name: string}>(
    `SELECT name FROM places
     WHERE is_area_name AND ST_DWithin(location, ST_Point($1, $2, 4326), $3)
     ORDER BY location <-> ST_Point($1, $2, 4326)
     LIMIT 1`,
    [point.lng, point.lat, MAX_DISTANCE_DEGREES],
  );
  return rows[0]?.name ?? null;
}
