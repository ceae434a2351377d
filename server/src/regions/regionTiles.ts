import ngeohash from 'ngeohash';
import type {Pool} from 'pg';

import type {TileCoordinate} from '../apiTypes.js';
import {mercator} from '../tiles/tileGrid.js';
import {queryBasemap} from '../tiles/tileQueries.js';

/** At this zoom the largest region, 64 cells, is smaller than one tile. */
const MIN_REGION_ZOOM = 9;
const MAX_REGION_ZOOM = 16;
const MAX_REGION_TILES = 2500;

function findTilesWithData(
  pool: Pool,
  geohashes: string[],
  zoom: number,
): Promise<TileCoordinate[]> {
  const tileRanges = geohashes.map(geohash => {
    const [south, west, north, east] = ngeohash.decode_bbox(geohash);
    return mercator.xyz([west, south, east, north], zoom);
  });
  return queryBasemap<TileCoordinate>(
    pool,
    `SELECT $1::int AS z, x, y FROM (
       SELECT DISTINCT x, y
       FROM json_to_recordset($2) AS ranges ("minX" int, "maxX" int, "minY" int, "maxY" int),
         generate_series("minX", least("maxX", $3)) x, generate_series("minY", least("maxY", $3)) y
     ) tiles, LATERAL (
       SELECT FROM basemap_features
       WHERE min_zoom <= $1 AND ST_Intersects(geometry, ST_TileEnvelope($1, x, y)) LIMIT 1
     ) feature
     ORDER BY x, y`,
    [zoom, JSON.stringify(tileRanges), 2 ** zoom - 1],
  );
}

/** Lists the tiles with data under the cells, in whole zoom levels, as deep as MAX_REGION_TILES allows. */
export async function listRegionTiles(
  pool: Pool,
  geohashes: string[],
): Promise<TileCoordinate[]> {
  const tiles: TileCoordinate[] = [];
  for (let zoom = MIN_REGION_ZOOM; zoom <= MAX_REGION_ZOOM; zoom++) {
    const zoomTiles = await findTilesWithData(pool, geohashes, zoom);
    if (tiles.length + zoomTiles.length > MAX_REGION_TILES) {
      break;
    }
    tiles.push(...zoomTiles);
  }
  return tiles;
}
