-- Up Migration

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- One row per imported row or feature. The materialized views below derive the search index from this table
-- and from state_records alone, so the index does not depend on the order of imports.
CREATE TABLE place_records (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  source text NOT NULL CHECK (source IN ('geonamesCity', 'osm', 'geonamesPostal')),
  -- The area that one import replaces: a country code for GeoNames, an osm_regions id for OpenStreetMap.
  area_key text NOT NULL,
  source_id text NOT NULL,
  name text NOT NULL,
  -- The normalized name, followed by normalized alternative names.
  search_names text[] NOT NULL,
  place_type text NOT NULL,
  country_code text NOT NULL,
  state_code text,
  postal_code text,
  -- log10 of the population, or a value on the same scale for a place without one.
  importance real NOT NULL,
  location geometry(Point, 4326) NOT NULL,
  extent geometry(Geometry, 4326) NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  UNIQUE (source, area_key, source_id)
);

-- A state has up to two codes: its admin1 code (07) and its postal abbreviation (VIC).
CREATE TABLE state_records (
  source text NOT NULL CHECK (source IN ('geonamesAdmin1', 'geonamesPostal')),
  country_code text NOT NULL,
  state_code text NOT NULL,
  name text NOT NULL,
  -- The normalized names of the state and its country.
  qualifiers text NOT NULL,
  PRIMARY KEY (source, country_code, state_code)
);

-- Trigram similarity joins spellings of one state, such as "Nunavut" and "Nunavut Territory".
CREATE MATERIALIZED VIEW states AS
SELECT DISTINCT ON (country_code, state_code)
  country_code, state_code, name, concat_ws(' ', qualifiers, lower(abbreviation)) AS qualifiers
FROM state_records state
LEFT JOIN LATERAL (
  SELECT postal.state_code AS abbreviation
  FROM state_records postal
  WHERE postal.source = 'geonamesPostal' AND postal.country_code = state.country_code AND postal.name % state.name
  ORDER BY postal.name <-> state.name
  LIMIT 1
) postal_state ON true
ORDER BY country_code, state_code, source = 'geonamesPostal' DESC;

-- Cities, towns and suburbs. Records of one name and state within 0.3 degrees (about 30 km) are one locality.
-- "City" is ignored at the end of a name because the sources disagree on it ("New York", "New York City").
CREATE MATERIALIZED VIEW localities AS
WITH records AS (
  SELECT record.*, states.name AS state_name, states.qualifiers AS state_qualifiers
  FROM place_records record
  LEFT JOIN LATERAL (
    SELECT neighbor.state_code, neighbor.location
    FROM place_records neighbor
    WHERE record.state_code IS NULL
      AND neighbor.state_code IS NOT NULL AND NOT neighbor.is_hidden
      AND neighbor.country_code = record.country_code
      AND neighbor.location && ST_Expand(record.location, 2)
    ORDER BY neighbor.location <-> record.location
    LIMIT 1
  ) nearest ON true
  LEFT JOIN states
    ON states.country_code = record.country_code
    AND states.state_code = coalesce(record.state_code, nearest.state_code)
  WHERE NOT record.is_hidden AND record.place_type IN ('city', 'town', 'suburb')
), clustered AS (
  SELECT *, ST_ClusterDBSCAN(location, 0.3, 1) OVER (PARTITION BY country_code, state_name, match_name) AS cluster_id
  FROM records, regexp_replace(search_names[1], ' city$', '') AS match_name
), ranked AS (
  SELECT *,
    row_number() OVER (
      locality ORDER BY array_position('{geonamesCity,osm,geonamesPostal}', source), importance DESC, source_id
    ) AS source_rank,
    min(postal_code) OVER locality AS first_postal_code,
    count(postal_code) OVER locality AS postal_code_count,
    string_agg(postal_code, ' ') OVER locality AS postal_codes
  FROM clustered
  WINDOW locality AS (PARTITION BY country_code, state_name, match_name, cluster_id)
)
SELECT id, source, name, search_names, place_type, country_code, importance, location, state_name, state_qualifiers,
  postal_codes, CASE WHEN place_type <> 'city' AND postal_code_count <= 2 THEN first_postal_code END AS postal_code
FROM ranked
WHERE source_rank = 1;

-- Serves the state of an OpenStreetMap locality in `localities`.
CREATE INDEX place_records_with_state_location ON place_records USING gist (location) WHERE state_code IS NOT NULL;
-- Serves the locality of a street in `places`. Postal localities include mail centres, which describe no area.
CREATE INDEX localities_location ON localities USING gist (location) WHERE source <> 'geonamesPostal';

-- One row per search result. `qualifiers` holds the words that may follow the name in a query, each after a space.
CREATE MATERIALIZED VIEW places AS
WITH postal_codes AS (
  -- A code that several localities share is described by the largest.
  SELECT DISTINCT ON (record.country_code, record.postal_code)
    record.*, states.name AS state_name, states.qualifiers AS state_qualifiers
  FROM place_records record
  LEFT JOIN states USING (country_code, state_code)
  LEFT JOIN localities
    ON localities.search_names[1] = record.search_names[1] AND localities.state_name = states.name
    AND strpos(localities.postal_codes, record.postal_code) > 0
  WHERE NOT record.is_hidden AND record.postal_code IS NOT NULL
  ORDER BY record.country_code, record.postal_code, localities.importance DESC NULLS LAST, record.source_id
), features AS (
  -- Overlapping regions repeat a feature, and OpenStreetMap often has both a node and an area for one.
  SELECT DISTINCT ON (place_type, search_names[1], cluster_id) *
  FROM (
    SELECT *, ST_ClusterDBSCAN(extent, 0.003, 1) OVER (PARTITION BY place_type, search_names[1]) AS cluster_id
    FROM place_records
    WHERE NOT is_hidden AND place_type IN ('street', 'station', 'park', 'landmark')
  ) clustered
  ORDER BY place_type, search_names[1], cluster_id, importance DESC, source_id
)
SELECT id, name, search_names, place_type, country_code, importance, location,
  concat_ws(' ', state_name, postal_code) AS description,
  concat_ws(' ', '', state_qualifiers, postal_codes) AS qualifiers,
  source <> 'geonamesPostal' AS is_area_name
FROM localities
UNION ALL
-- The negated id keeps a postal code apart from the locality that the same record gives.
SELECT -id, postal_code, ARRAY[lower(replace(postal_code, '-', ' '))], 'postalCode', country_code, importance, location,
  concat_ws(', ', name, state_name),
  concat_ws(' ', '', search_names[1], state_qualifiers),
  false
FROM postal_codes
UNION ALL
SELECT id, name, search_names, place_type, country_code, importance, location,
  concat_ws(', ', locality_name, state_name),
  concat_ws(' ', '', locality_search_name, state_qualifiers, (
    SELECT string_agg(array_to_string(city.search_names, ' '), ' ' ORDER BY city.name)
    FROM localities city
    WHERE city.place_type = 'city' AND city.location && ST_Expand(features.location, 0.3)
  )),
  false
FROM features
LEFT JOIN LATERAL (
  SELECT name AS locality_name, search_names[1] AS locality_search_name, state_name, state_qualifiers
  FROM localities
  WHERE source <> 'geonamesPostal' AND country_code = features.country_code
    AND location && ST_Expand(features.location, 1)
  ORDER BY location <-> features.location
  LIMIT 1
) locality ON true;

-- Serves the cities around a street in `places`, so that "Smith Street Melbourne" finds a street in a suburb.
CREATE INDEX localities_city_location ON localities USING gist (location) WHERE place_type = 'city';
-- Serves the join from place_terms, and REFRESH CONCURRENTLY.
CREATE UNIQUE INDEX places_id ON places (id);
-- Serves findNearestPlaceName.
CREATE INDEX places_area_name_location ON places USING gist (location) WHERE is_area_name;

-- Each name from each of its words onward, with a trailing space that marks the word boundary. The last word of a
-- street, station or park ("Street", "Reserve") and short inner words are too common to be searched alone.
-- `cell` is a geohash whose size grows with importance, so that a short prefix reads only places that can rank.
CREATE MATERIALIZED VIEW place_terms AS
SELECT DISTINCT ON (id, term)
  id AS place_id,
  (array_to_string(words[word_index:], ' ') || ' ') COLLATE "C" AS term,
  left(ST_GeoHash(location, 4), CASE WHEN importance >= 4.7 THEN 0 WHEN importance >= 3.3 THEN 3 ELSE 4 END)
    COLLATE "C" AS cell,
  (importance - CASE WHEN word_index > 1 THEN 2 ELSE 0 END)::real AS weight,
  ST_Y(location)::real AS lat,
  ST_X(location)::real AS lng
FROM places,
  unnest(search_names) AS search_name,
  string_to_array(search_name, ' ') AS words,
  generate_subscripts(words, 1) AS word_index
WHERE word_index = 1
  OR (length(words[word_index]) > 2 AND (word_index < cardinality(words) OR place_type IN ('city', 'town', 'suburb', 'landmark')))
ORDER BY id, term, word_index;

-- Serves the prefix scan of searchPlaces over all places, and REFRESH CONCURRENTLY.
CREATE UNIQUE INDEX place_terms_term ON place_terms (term, weight DESC, place_id) INCLUDE (lat, lng);
-- Serves the prefix scan of searchPlaces over large and near places.
CREATE INDEX place_terms_cell_term ON place_terms (cell, term) INCLUDE (weight, place_id, lat, lng);

-- The dictionary for spelling correction. It has no word with a digit, so no postal code is ever a suggestion.
CREATE MATERIALIZED VIEW place_words AS
SELECT word COLLATE "C" AS word, max(importance) AS importance
FROM places, string_to_table(search_names[1], ' ') AS word
WHERE length(word) >= 3 AND word !~ '[0-9]'
GROUP BY 1;

-- Serves REFRESH CONCURRENTLY.
CREATE UNIQUE INDEX place_words_word ON place_words (word);
-- Serves suggest_place_words.
CREATE INDEX place_words_trigrams ON place_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

-- The default threshold of 0.3 misses transposed letters in short words ("sydeny" has 0.27).
CREATE FUNCTION suggest_place_words(typed_word text, max_count integer) RETURNS text[]
LANGUAGE sql STABLE SET pg_trgm.similarity_threshold = 0.25
RETURN ARRAY(
  SELECT word
  FROM place_words
  WHERE word % typed_word AND word <> typed_word AND levenshtein_less_equal(word, typed_word, 2) <= 2
  ORDER BY importance - 2 * levenshtein(word, typed_word) DESC, word
  LIMIT max_count
);

-- Down Migration

DROP FUNCTION suggest_place_words;
DROP MATERIALIZED VIEW place_words, place_terms, places, localities, states;
DROP TABLE state_records, place_records;
