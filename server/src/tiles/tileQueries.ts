import type {Pool, QueryResultRow} from 'pg';

import type {TileCoordinate} from '../apiTypes.js';
import {withTransaction} from '../database/pool.js';
import type {Layer} from './layers.js';
import {getMaxLineWidth} from './rendering/lineWidths.js';
import {
  getMetersPerPoint,
  getTileOrigin,
  PATH_OFFSET_POINTS,
  TILE_SIZE_POINTS,
} from './tileGrid.js';

/** How far casings and antialiasing reach outside a line's width. */
const STROKE_OVERFLOW_POINTS = 2;
const SHAPE_TOLERANCE_POINTS = 0.2;
/** How far a street may bend away from the straight label on it. */
const LABEL_TOLERANCE_POINTS = 2.5;

/** `paths` has one SVG path per line, in points from the tile's top left corner plus PATH_OFFSET_POINTS. */
export type TileShapes = {layer: Layer; isBridge: boolean; paths: string};

/** `positions` are in points from the top left corner of the queried area. */
export type NamedFeature = {
  layer: Layer;
  name: string;
  positions: [x: number, y: number][];
};

type QueryArea = {
  origin: TileCoordinate;
  sizePoints: number;
  marginPoints: number;
};

export function queryBasemap<Row extends QueryResultRow>(
  pool: Pool,
  sql: string,
  parameters: unknown[],
): Promise<Row[]> {
  return withTransaction(pool, async client => {
    // PostGIS cost estimates trigger parallel plans, which take cores from other requests.
    await client.query('SET LOCAL max_parallel_workers_per_gather = 0');
    const {rows} = await client.query<Row>(sql, parameters);
    return rows;
  });
}

/** Runs `sql` over `features`, the rows visible in an area. $1 is meters per point; $2, $3 the area's corner. */
function queryFeatures<Row extends QueryResultRow>(
  pool: Pool,
  {origin, sizePoints, marginPoints}: QueryArea,
  sql: string,
  parameters: unknown[],
): Promise<Row[]> {
  const {left, top} = getTileOrigin(origin);
  return queryBasemap<Row>(
    pool,
    `WITH features AS (
         SELECT * FROM basemap_features
         WHERE min_zoom <= $4 AND geometry && ST_Expand(
           ST_MakeEnvelope($2, $3::float8 - $5::float8 * $1::float8, $2 + $5 * $1, $3, 3857), $6 * $1)
       ) ${sql}`,
    [
      getMetersPerPoint(origin.z),
      left,
      top,
      origin.z,
      sizePoints,
      marginPoints,
      ...parameters,
    ],
  );
}

/** Geometry is not clipped, so neighbouring tiles draw identical shapes in identical order. */
export function findTileShapes(
  pool: Pool,
  tile: TileCoordinate,
): Promise<TileShapes[]> {
  return queryFeatures<TileShapes>(
    pool,
    {
      origin: tile,
      sizePoints: TILE_SIZE_POINTS,
      marginPoints: getMaxLineWidth(tile.z) / 2 + STROKE_OVERFLOW_POINTS,
    },
    // DISTINCT drops the copies held by overlapping regions. ST_AsSVG negates y.
    `SELECT layer, is_bridge AS "isBridge", string_agg(DISTINCT path COLLATE "C", E'\\n' ORDER BY path COLLATE "C") AS paths
     FROM features,
       ST_AsSVG(ST_TransScale(ST_Simplify(geometry, $7 * $1), $8 * $1 - $2, -($8 * $1 + $3), 1 / $1, 1 / $1), 0, 1) path
     WHERE ST_Dimension(geometry) > 0 AND path <> ''
     GROUP BY layer, is_bridge`,
    [SHAPE_TOLERANCE_POINTS, PATH_OFFSET_POINTS],
  );
}

/** Returns the points of `layers` by descending priority: the order of `layers`, then larger areas first. */
export function findNamedPoints(
  pool: Pool,
  area: QueryArea,
  layers: Layer[],
): Promise<NamedFeature[]> {
  return queryFeatures<NamedFeature>(
    pool,
    area,
    `SELECT layer, name,
       ST_AsGeoJSON(ST_Multi(ST_TransScale(geometry, -$2, -$3, 1 / $1, -1 / $1)), 0, 0)::json
         -> 'coordinates' AS positions
     FROM features WHERE layer = ANY ($7::text[])
     ORDER BY array_position($7, layer), min_zoom, osm_id, region_id`,
    [layers],
  );
}

/** Joins the ways of each name into simplified lines, by descending priority: the order of `layers`, then length. */
export function findNamedLines(
  pool: Pool,
  area: QueryArea,
  layers: Layer[],
): Promise<NamedFeature[]> {
  return queryFeatures<NamedFeature>(
    pool,
    area,
    `SELECT ($7::text[])[priority] AS layer, name,
       ST_AsGeoJSON(ST_TransScale(ST_Simplify(line.geom, $8 * $1), -$2, -$3, 1 / $1, -1 / $1), 1, 0)::json
         -> 'coordinates' AS positions
     FROM (
       SELECT name, min(array_position($7, layer)) AS priority, ST_LineMerge(ST_Collect(DISTINCT geometry)) AS lines
       FROM features WHERE layer = ANY ($7::text[]) AND name IS NOT NULL GROUP BY name
     ) merged, ST_Dump(ST_ClipByBox2D(lines, ST_MakeEnvelope($2, $3 - $5 * $1, $2 + $5 * $1, $3))) line
     WHERE ST_Length(ST_Simplify(line.geom, $8 * $1)) > 0
     ORDER BY priority, ST_Length(line.geom) DESC, name, line.geom`,
    [layers, LABEL_TOLERANCE_POINTS],
  );
}
