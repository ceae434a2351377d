import {Readable} from 'node:stream';

import type {Geometry, Position} from 'geojson';
import type {Pool} from 'pg';

import {withTransaction} from '../../src/database/pool.js';
import {loadBasemap} from '../../src/imports/basemap/loadBasemap.js';
import type {
  Bounds,
  OsmFeature,
  OsmTags,
} from '../../src/imports/osm/osmFeature.js';
import {upsertRegion} from '../../src/imports/osm/osmRegions.js';
import {mercator, TILE_SIZE_POINTS} from '../../src/tiles/tileGrid.js';

/** Fixtures are laid out in points from this tile's top left corner: x to the east, y to the south. */
export const ORIGIN_TILE = {z: 16, x: 59156, y: 40212};

export type Point = [x: number, y: number];
type Rectangle = [left: number, top: number, right: number, bottom: number];

let featureCount = 0;

export function toPosition([x, y]: Point): [lng: number, lat: number] {
  return mercator.ll(
    [
      ORIGIN_TILE.x * TILE_SIZE_POINTS + x,
      ORIGIN_TILE.y * TILE_SIZE_POINTS + y,
    ],
    ORIGIN_TILE.z,
  );
}

/** Counterclockwise, as an island's coastline runs. */
export function createRing([left, top, right, bottom]: Rectangle): Point[] {
  return [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

function createFeature(properties: OsmTags, geometry: Geometry): OsmFeature {
  return {type: 'Feature', id: `w${++featureCount}`, properties, geometry};
}

export function createNode(tags: OsmTags, point: Point): OsmFeature {
  return createFeature(tags, {type: 'Point', coordinates: toPosition(point)});
}

export function createLine(tags: OsmTags, ...points: Point[]): OsmFeature {
  return createFeature(tags, {
    type: 'LineString',
    coordinates: points.map(toPosition),
  });
}

export function createArea(tags: OsmTags, ...rings: Rectangle[]): OsmFeature {
  const polygon: Position[][] = rings.map(ring =>
    createRing(ring).map(toPosition),
  );
  return createFeature(tags, {type: 'MultiPolygon', coordinates: [polygon]});
}

/** Imports a region as a new data version. The same `extent` replaces the same region. */
export function importBasemap(
  pool: Pool,
  features: OsmFeature[],
  extent: Rectangle = [0, 0, 1000, 1000],
): Promise<number> {
  const [left, top, right, bottom] = extent;
  const bounds: Bounds = [
    ...toPosition([left, bottom]),
    ...toPosition([right, top]),
  ];
  return withTransaction(pool, async client => {
    const region = await upsertRegion(client, {name: 'test', bounds});
    await client.query(
      'UPDATE osm_dataset SET active_version = gen_random_uuid()',
    );
    return loadBasemap({
      client,
      region,
      features: Readable.from(features),
      supportedCountries: [],
    });
  });
}
