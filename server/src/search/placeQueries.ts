import ngeohash from 'ngeohash';

import type {Place} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import type {Interpretation} from './parseQuery.js';

const MAX_RESULT_COUNT = 20;
/** The lengths of `place_terms.cell`, apart from the empty cell of large cities. */
const CELL_LENGTHS = [3, 4];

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
    text: `
      SELECT id::text, name, place_type AS "placeType", description, country_code AS "countryCode",
        ST_Y(location) AS lat, ST_X(location) AS lng
      FROM find_places($1, $2, $3, $4, $5)`,
    values: [
      JSON.stringify(interpretations),
      cells,
      center?.latitude,
      center?.longitude,
      MAX_RESULT_COUNT,
    ],
  });
  return rows;
}
