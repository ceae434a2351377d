import type {Geometry} from 'geojson';
import type {PoolClient} from 'pg';

import type {PlaceType} from '../../apiTypes.js';
import {normalizeText} from '../../search/normalizeText.js';
import {readBatches} from '../batches.js';
import type {OutcomeCount} from '../importCounts.js';
import type {AreaComparison} from '../truncation.js';

export const MAX_PLACE_NAME_LENGTH = 200;

/** The fields are described on the `place_records` table. */
export type PlaceRecord = {
  source: 'geonamesCity' | 'geonamesPostal' | 'osm';
  areaKey: string;
  sourceId: string;
  name: string;
  alternativeNames: string[];
  placeType: PlaceType;
  countryCode: string;
  stateCode?: string;
  postalCode?: string;
  importance: number;
  geometry: Geometry;
};

const STAGED_COLUMNS = `
  source text, area_key text, source_id text COLLATE "C", name text, search_names text[] COLLATE "C",
  place_type text, country_code text, state_code text, postal_code text, importance real, shape geometry`;

const SAVE_STAGED_PLACES_SQL = `
  WITH incoming AS (
    SELECT DISTINCT ON (source, area_key, source_id)
      source, area_key, source_id, name, search_names, place_type, country_code, state_code, postal_code, importance,
      ST_ClosestPoint(shape, ST_Centroid(shape)) AS location,
      CASE WHEN place_type = 'suburb' THEN shape ELSE ST_Envelope(shape) END AS extent
    FROM staged_places
    ORDER BY source, area_key, source_id, ST_Dimension(shape) DESC, shape
  ), saved AS (
    INSERT INTO place_records AS record (
      source, area_key, source_id, name, search_names, place_type, country_code, state_code, postal_code, importance,
      location, extent
    )
    SELECT * FROM incoming
    ON CONFLICT (source, area_key, source_id) DO UPDATE SET
      name = excluded.name, search_names = excluded.search_names, place_type = excluded.place_type,
      country_code = excluded.country_code, state_code = excluded.state_code, importance = excluded.importance,
      location = excluded.location, extent = excluded.extent, is_hidden = false
    WHERE to_jsonb(record) - 'id' <> to_jsonb(excluded) - 'id'
    RETURNING xmax = 0 AS is_added
  )
  SELECT outcome, row_count::integer AS "rowCount" FROM (VALUES
    ('added', (SELECT count(*) FROM saved WHERE is_added)),
    ('updated', (SELECT count(*) FROM saved WHERE NOT is_added)),
    ('unchanged', (SELECT count(*) FROM incoming) - (SELECT count(*) FROM saved)),
    ('merged', (SELECT count(*) FROM staged_places) - (SELECT count(*) FROM incoming))
  ) AS counts (outcome, row_count)`;

const HIDE_DROPPED_PLACES_SQL = `
  UPDATE place_records record SET is_hidden = true
  WHERE NOT is_hidden
    AND (area_key = $1 OR (source, area_key) IN (SELECT DISTINCT source, area_key FROM staged_places))
    AND NOT EXISTS (
      SELECT FROM staged_places staged
      WHERE (staged.source, staged.area_key, staged.source_id) = (record.source, record.area_key, record.source_id)
    )`;

const COMPARE_STAGED_PLACES_SQL = `
  SELECT format('%s (%s)', area_key, source) AS "areaName",
    count(*)::integer AS "previousCount",
    count(*) FILTER (WHERE staged.source_id IS NULL)::integer AS "droppedCount"
  FROM place_records
  LEFT JOIN (SELECT DISTINCT source, area_key, source_id FROM staged_places) staged USING (source, area_key, source_id)
  WHERE NOT is_hidden AND (source, area_key) IN (SELECT DISTINCT source, area_key FROM staged_places)
  GROUP BY area_key, source
  ORDER BY area_key, source`;

function toStagedRow(record: PlaceRecord) {
  const searchNames = [
    record.name,
    record.name.replace(/^The /, ''),
    ...record.alternativeNames,
  ].map(normalizeText);
  return {
    source: record.source,
    area_key: record.areaKey,
    source_id: record.sourceId,
    name: record.name,
    search_names: [...new Set(searchNames)],
    place_type: record.placeType,
    country_code: record.countryCode,
    state_code: record.stateCode,
    postal_code: record.postalCode,
    importance: record.importance,
    shape: record.geometry,
  };
}

/** Copies `records` into the temporary table `staged_places`, which `saveStagedPlaces` consumes. */
export async function stagePlaces(
  client: PoolClient,
  records: AsyncIterable<PlaceRecord> | Iterable<PlaceRecord>,
): Promise<void> {
  await client.query(`SET LOCAL work_mem = '64MB'`);
  await client.query(
    `CREATE TEMPORARY TABLE staged_places (${STAGED_COLUMNS})`,
  );
  for await (const batch of readBatches(records)) {
    await client.query(
      `INSERT INTO staged_places SELECT * FROM json_to_recordset($1) AS staged (${STAGED_COLUMNS})`,
      [JSON.stringify(batch.map(toStagedRow))],
    );
  }
  await client.query(
    'ANALYZE staged_places (source, area_key, source_id, place_type)',
  );
}

/** Compares the staged records with the stored ones of each source and area that they cover. */
export async function compareStagedPlaces(
  client: PoolClient,
): Promise<AreaComparison[]> {
  const {rows} = await client.query<AreaComparison>(COMPARE_STAGED_PLACES_SQL);
  return rows;
}

/**
 * Upserts the staged records, and hides the other records of their sources and areas.
 * The area `areaKey` is replaced even if no record is staged for it.
 */
export async function saveStagedPlaces(
  client: PoolClient,
  areaKey?: string,
): Promise<OutcomeCount[]> {
  // Each import rebuilds the index from every record, so it must wait for a concurrent import to commit.
  await client.query('LOCK TABLE place_records IN EXCLUSIVE MODE');
  const hidden = await client.query(HIDE_DROPPED_PLACES_SQL, [areaKey]);
  const saved = await client.query<OutcomeCount>(SAVE_STAGED_PLACES_SQL);
  await client.query('DROP TABLE staged_places');
  return [...saved.rows, {outcome: 'hidden', rowCount: hidden.rowCount ?? 0}];
}
