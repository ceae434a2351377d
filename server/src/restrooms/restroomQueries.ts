import type {Restroom} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';
import {ApiError} from '../http/ApiError.js';

/** The visible restrooms under the geohash prefixes, as the text of a JSON array in a stable order. */
export async function getRestroomsJson(
  database: Queryable,
  geohashes: readonly string[],
): Promise<string> {
  const {rows} = await database.query<{items: string | null}>({
    name: 'get-restrooms-json',
    // '~' sorts after every geohash character.
    text: `
      SELECT string_agg(response_json, ',') AS items
      FROM unnest($1::text[]) AS prefix
      CROSS JOIN LATERAL (
        SELECT response_json FROM restroom_responses
        WHERE is_visible AND geohash >= prefix AND geohash < prefix || '~'
        ORDER BY geohash, id
      ) AS cell`,
    values: [getDisjointPrefixes(geohashes)],
  });
  return `[${rows[0]?.items ?? ''}]`;
}

/** Returns hidden restrooms too. */
export async function getRestroom(
  database: Queryable,
  restroomId: string,
): Promise<Restroom> {
  const {rows} = await database.query<{restroom: Restroom}>({
    name: 'get-restroom',
    text: 'SELECT response_json::json AS restroom FROM restroom_responses WHERE id = $1',
    values: [restroomId],
  });
  if (!rows[0]) {
    throw new ApiError('not_found', `restroom ${restroomId} does not exist`);
  }
  return rows[0].restroom;
}

function getDisjointPrefixes(geohashes: readonly string[]): string[] {
  const prefixes = [...new Set(geohashes)].sort();
  return prefixes.filter(
    prefix =>
      !prefixes.some(other => other !== prefix && prefix.startsWith(other)),
  );
}
