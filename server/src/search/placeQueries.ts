import ngeohash from 'ngeohash';

import type {Place} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import type {Interpretation} from './parseQuery.js';

const MAX_RESULT_COUNT = 20;
/** The lengths of `place_terms.cell`. Large cities are in the empty cell. */
const TOWN_CELL_LENGTH = 3;
const STREET_CELL_LENGTH = 4;
/** A shorter prefix matches a thousand of a city's streets, and its suburbs outrank them all. */
const MIN_STREET_PREFIX_LENGTH = 3;

function getNearCells(
  geohash: string,
  interpretations: Interpretation[],
): string[] {
  const includesStreets = interpretations.every(
    ({minTerm}) =>
      minTerm.length >= MIN_STREET_PREFIX_LENGTH || minTerm.endsWith(' '),
  );
  const cellLengths = includesStreets
    ? [TOWN_CELL_LENGTH, STREET_CELL_LENGTH]
    : [TOWN_CELL_LENGTH];
  return cellLengths
    .map(length => geohash.slice(0, length))
    .flatMap(cell => [cell, ...ngeohash.neighbors(cell)]);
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
  const cells = [
    '',
    ...(geohash ? getNearCells(geohash, interpretations) : []),
  ];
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
