import type {Place} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import {correctSpelling} from './correctSpelling.js';
import {splitWords} from './normalizeText.js';
import {getAddressParts, getInterpretations} from './parseQuery.js';
import {findPlaces} from './placeQueries.js';

/** Tries the text as typed, then as an address, then with corrected spelling, and stops at the first match. */
export async function searchPlaces(
  database: Queryable,
  text: string,
  geohash?: string,
): Promise<Place[]> {
  const words = splitWords(text);
  const findMatches = (queries: string[][]) =>
    findPlaces(database, queries.flatMap(getInterpretations), geohash);

  const literalMatches = await findMatches([words]);
  if (literalMatches.length > 0) {
    return literalMatches;
  }
  const addressMatches = await findMatches(getAddressParts(words));
  if (addressMatches.length > 0) {
    return addressMatches;
  }
  return findMatches(await correctSpelling(database, words));
}
