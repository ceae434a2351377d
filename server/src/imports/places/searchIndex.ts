import type {PoolClient} from 'pg';

import {ABBREVIATIONS} from '../../search/normalizeText.js';
import {reportStep} from '../progress.js';
import {createLocalities} from './localities.js';

/** About 300 m. */
const SAME_FEATURE_DEGREES = 0.003;
const MAX_CITY_DISTANCE_DEGREES = 0.3;
const MAX_LOCALITY_DISTANCE_DEGREES = 1;
/** A record changes no search result farther away than this. */
const INFLUENCE_DEGREES = 1.5;

/** Below a residential street, since a locality known only from a postal file may be a mail centre. */
const POSTAL_LOCALITY_IMPORTANCE = 1.7;
const INNER_WORD_PENALTY = 2;
const ALTERNATIVE_NAME_PENALTY = 1.5;
const MIN_WORLDWIDE_IMPORTANCE = 4.7;
const MIN_REGIONAL_IMPORTANCE = 3.3;

// "city" qualifies a city, so that "Quebec City" finds Québec.
const INSERT_LOCALITIES_SQL = `
  INSERT INTO new_places
  SELECT id, name, search_names, place_type, country_code,
    CASE WHEN is_area_name THEN importance ELSE ${POSTAL_LOCALITY_IMPORTANCE} END, location, description,
    concat_ws(' ', '', state_qualifiers, array_to_string(postal_codes, ' '), CASE place_type WHEN 'city' THEN 'city' END, ''),
    is_area_name
  FROM localities`;

// A code that several localities share is described by the largest. The negated id keeps the code apart from the
// locality that the same record gives.
const INSERT_POSTAL_CODES_SQL = `
  INSERT INTO new_places
  SELECT DISTINCT ON (record.postal_code, record.country_code)
    -record.id, record.postal_code, ARRAY[lower(replace(record.postal_code, '-', ' '))], 'postalCode',
    record.country_code, record.importance, record.location, concat_ws(', ', record.name, states.name),
    concat_ws(' ', '', record.search_names[1], states.qualifiers, ''), false
  FROM nearby_records record
  LEFT JOIN states USING (country_code, state_code)
  LEFT JOIN (SELECT search_names[1] AS search_name, unnest(postal_codes) AS postal_code, importance FROM localities) locality
    ON locality.search_name = record.search_names[1] AND locality.postal_code = record.postal_code
  WHERE record.postal_code IS NOT NULL
  ORDER BY record.postal_code, record.country_code, locality.importance DESC NULLS LAST, record.source_id`;

// Overlapping regions repeat a feature, and OpenStreetMap often has both a node and an area for one. Its locality
// is the suburb that contains it, or else the nearest. The cities around it are qualifiers too, so that
// "Smith Street Melbourne" finds a street in a suburb.
const INSERT_FEATURES_SQL = `
  WITH clustered AS (
    SELECT *,
      ST_ClusterDBSCAN(extent, ${SAME_FEATURE_DEGREES}, 1) OVER (PARTITION BY search_names[1], place_type) AS cluster_id
    FROM nearby_records
    WHERE place_type IN ('street', 'station', 'park', 'landmark')
  ), features AS (
    SELECT DISTINCT ON (search_names[1], place_type, cluster_id) *
    FROM clustered
    ORDER BY search_names[1], place_type, cluster_id, importance DESC, source_id
  )
  INSERT INTO new_places
  SELECT feature.id, feature.name, feature.search_names, feature.place_type, feature.country_code, feature.importance,
    feature.location, concat_ws(', ', locality.name, locality.state_name),
    concat_ws(' ', '', locality.search_names[1], locality.state_qualifiers, (
      SELECT string_agg(array_to_string(city.search_names, ' '), ' ' ORDER BY city.search_names)
      FROM localities city
      WHERE city.place_type = 'city' AND city.location && ST_Expand(feature.location, ${MAX_CITY_DISTANCE_DEGREES})
    ), ''), false
  FROM features feature
  LEFT JOIN LATERAL (
    (SELECT * FROM localities WHERE ST_Contains(outline, feature.location) ORDER BY ST_Area(outline))
    UNION ALL
    (SELECT * FROM localities
     WHERE is_area_name AND country_code = feature.country_code
       AND location && ST_Expand(feature.location, ${MAX_LOCALITY_DISTANCE_DEGREES})
     ORDER BY location <-> feature.location
     LIMIT 1)
    LIMIT 1
  ) locality ON true`;

// A name is indexed from each of its words onward, apart from short words and the last word of a street, station or
// park ("Street", "Reserve"). Inserting in index order puts the terms of one prefix on adjacent pages.
const INSERT_TERMS_SQL = `
  INSERT INTO place_terms (cell, term, place_id, weight, accepts_qualifiers, lat, lng)
  SELECT
    left(ST_GeoHash(location, 4), CASE
      WHEN importance >= ${MIN_WORLDWIDE_IMPORTANCE} THEN 0 WHEN importance >= ${MIN_REGIONAL_IMPORTANCE} THEN 3 ELSE 4
    END) COLLATE "C" AS cell,
    array_to_string(words[word_index:], ' ') || ' ' AS term,
    id,
    max(importance
      - CASE WHEN word_index > 1 THEN ${INNER_WORD_PENALTY} ELSE 0 END
      - CASE WHEN name_index > 1 THEN ${ALTERNATIVE_NAME_PENALTY} ELSE 0 END),
    bool_or(word_index = 1 OR word_index < cardinality(words)),
    max(ST_Y(location)),
    max(ST_X(location))
  FROM new_places,
    unnest(search_names) WITH ORDINALITY AS names (search_name, name_index),
    string_to_array(search_name, ' ') AS words,
    generate_subscripts(words, 1) AS word_index
  WHERE word_index = 1 OR (
    length(words[word_index]) > 2
    AND (word_index < cardinality(words) OR place_type IN ('city', 'town', 'suburb', 'landmark'))
  )
  GROUP BY cell, term, id
  ORDER BY cell, term, id`;

// $1 holds the long forms of abbreviations, which no normalized name contains.
const UPSERT_WORDS_SQL = `
  INSERT INTO place_words (word, importance)
  SELECT word, max(importance)
  FROM (
    SELECT string_to_table(search_names[1], ' '), importance FROM new_places
    UNION ALL
    SELECT unnest($1::text[]), ${MIN_WORLDWIDE_IMPORTANCE}
  ) AS words (word, importance)
  WHERE word ~ '^[a-z]{3,}$'
  GROUP BY word
  ON CONFLICT (word) DO UPDATE SET importance = excluded.importance WHERE place_words.importance < excluded.importance`;

const REPLACE_PLACES_SQL = `
  DELETE FROM new_places WHERE NOT location && (SELECT bounds FROM rebuilt_area);
  WITH removed AS (DELETE FROM places WHERE location && (SELECT bounds FROM rebuilt_area) RETURNING id)
  DELETE FROM place_terms WHERE place_id IN (SELECT id FROM removed);
  WITH moved AS (DELETE FROM places WHERE id IN (SELECT id FROM new_places) RETURNING id)
  DELETE FROM place_terms WHERE place_id IN (SELECT id FROM moved);
  INSERT INTO places SELECT * FROM new_places`;

/**
 * Rebuilds the search index from the stored records, so that it does not depend on the order of imports.
 * With `areaKey`, it rebuilds only the surroundings of that area's records. Readers are not blocked.
 */
export async function rebuildSearchIndex(
  client: PoolClient,
  areaKey?: string,
): Promise<void> {
  reportStep('Building the search index');
  await client.query(
    `CREATE TEMPORARY TABLE rebuilt_area AS
     SELECT ST_SetSRID(ST_Expand(ST_Extent(location), ${INFLUENCE_DEGREES}), 4326) AS bounds
     FROM place_records WHERE area_key = coalesce($1, area_key)`,
    [areaKey],
  );
  await client.query(`
    CREATE TEMPORARY TABLE new_places (LIKE places);
    CREATE TEMPORARY TABLE nearby_records AS
    SELECT * FROM place_records
    WHERE NOT is_hidden AND location && (SELECT ST_Expand(bounds, ${INFLUENCE_DEGREES}) FROM rebuilt_area);
    ANALYZE nearby_records (place_type, country_code, state_code, postal_code)`);
  await createLocalities(client);
  for (const statement of [
    INSERT_LOCALITIES_SQL,
    INSERT_POSTAL_CODES_SQL,
    INSERT_FEATURES_SQL,
    REPLACE_PLACES_SQL,
    INSERT_TERMS_SQL,
  ]) {
    await client.query(statement);
  }
  await client.query(UPSERT_WORDS_SQL, [[...ABBREVIATIONS.keys()]]);
  await client.query('ANALYZE place_terms (cell, term, place_id), place_words');
  await client.query(
    'DROP TABLE rebuilt_area, nearby_records, states, localities, new_places',
  );
}
