import {Readable} from 'node:stream';

import type {PoolClient} from 'pg';

import {getMetersPerPoint} from '../../tiles/tileGrid.js';
import {readBatches} from '../batches.js';
import type {OsmFeature, OsmLoaderInput} from '../osm/osmFeature.js';
import {getBasemapRows} from './basemapRows.js';
import {MAX_POLYGON_VERTICES, rebuildSea} from './sea.js';

/** An area, and then its label, appear at the zoom where a square of equal area has this side. */
const MIN_AREA_SIDE_POINTS = 3;
const MIN_LABELLED_AREA_SIDE_POINTS = 56;

async function insertFeatures(
  client: PoolClient,
  regionId: number,
  features: OsmFeature[],
): Promise<number> {
  const rowsByFeature = features
    .map(getBasemapRows)
    .filter(rows => rows.length > 0);
  const rows = rowsByFeature.flat();
  await client.query(
    `WITH projected AS MATERIALIZED (
       SELECT osm_id, layer, min_zoom, is_bridge, name,
         ST_Transform(ST_GeomFromGeoJSON(geojson), 3857) AS geometry
       FROM unnest($2::text[], $3::text[], $4::int[], $5::boolean[], $6::text[], $7::text[])
         AS input (osm_id, layer, min_zoom, is_bridge, name, geojson)
     ), areas AS (
       SELECT *, sqrt(ST_Area(geometry)) / $8 AS side_at_zoom_0
       FROM projected WHERE ST_Area(geometry) > 0
     )
     INSERT INTO basemap_features (region_id, osm_id, layer, is_bridge, name, min_zoom, geometry)
     SELECT $1::int, osm_id, layer, is_bridge, name, min_zoom, geometry
     FROM projected WHERE ST_Dimension(geometry) < 2
     UNION ALL
     SELECT $1, osm_id, layer, false, name,
       greatest(min_zoom, ceil(ln($9 / side_at_zoom_0) / ln(2))),
       ST_Subdivide(CASE WHEN ST_NPoints(geometry) > $11 THEN ST_MakeValid(geometry) ELSE geometry END, $11)
     FROM areas WHERE name IS NULL
     UNION ALL
     SELECT $1, osm_id, layer, false, name,
       greatest(min_zoom, ceil(ln($10 / side_at_zoom_0) / ln(2))),
       ST_PointOnSurface(geometry)
     FROM areas WHERE name IS NOT NULL`,
    [
      regionId,
      rows.map(row => row.osmId),
      rows.map(row => row.layer),
      rows.map(row => row.minZoom),
      rows.map(row => row.isBridge),
      rows.map(row => row.name),
      rows.map(row => JSON.stringify(row.geometry)),
      getMetersPerPoint(0),
      MIN_AREA_SIDE_POINTS,
      MIN_LABELLED_AREA_SIDE_POINTS,
      MAX_POLYGON_VERTICES,
    ],
  );
  return rowsByFeature.length;
}

/** Replaces a region's basemap inside the caller's transaction, and returns the number of features stored. */
export async function loadBasemap({
  client,
  region,
  features,
}: OsmLoaderInput): Promise<number> {
  await client.query('DELETE FROM basemap_features WHERE region_id = $1', [
    region.id,
  ]);
  let featureCount = 0;
  // The stream reads the next batch while PostgreSQL inserts the current one.
  const batches: AsyncIterable<OsmFeature[]> = Readable.from(
    readBatches(features),
    {highWaterMark: 1},
  );
  for await (const batch of batches) {
    featureCount += await insertFeatures(client, region.id, batch);
  }
  await client.query('ANALYZE basemap_features');
  await rebuildSea(client, region.id);
  return featureCount;
}
