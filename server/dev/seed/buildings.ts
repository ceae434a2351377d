import type {Pool} from 'pg';

import type {Shape} from './city/frames.js';
import {
  getDistance,
  interpolatePoint,
  type Point,
  type Quadrilateral,
} from './geometry.js';

const SETBACK_METERS_BY_HIGHWAY: Record<string, number> = {
  primary: 16,
  secondary: 15,
  tertiary: 12,
  residential: 7,
  service: 3,
};
const DEFAULT_SETBACK_METERS = 7;
const CENTRAL_LOT_SIDE_METERS = 38;
const LOT_GROWTH_PER_METER_FROM_CENTER = 0.015;
const MIN_BUILDING_AREA_SQUARE_METERS = 140;
const VACANT_LOT_SHARE = 0.07;

// The blocks are what remains between the obstacles, without the largest part, which surrounds the city.
const SELECT_BLOCKS_SQL = `
  WITH obstacles AS (
    SELECT ST_Union(ST_Buffer(ST_SetSRID(shape, 0), setback, 'quad_segs=2')) AS geom
    FROM json_to_recordset($1) AS obstacle (shape geometry, setback float)
  )
  SELECT block.geom::text AS outline,
    ST_AsGeoJSON(ST_RemovePoint(ST_ExteriorRing(ST_OrientedEnvelope(block.geom)), 4))::json -> 'coordinates' AS envelope
  FROM obstacles, ST_Dump(ST_Difference(ST_Expand(obstacles.geom, 1), obstacles.geom)) AS block
  WHERE ST_Area(block.geom) > $2
  ORDER BY ST_Area(block.geom) DESC
  OFFSET 1`;

const SELECT_BUILDINGS_SQL = `
  SELECT ST_AsGeoJSON(ST_RemovePoint(ST_ExteriorRing(building.geom), 0))::json -> 'coordinates' AS points
  FROM json_to_recordset($1) AS block (outline geometry, lots json),
    json_to_recordset(block.lots) AS lot (shape geometry, inset float),
    ST_Dump(ST_Buffer(ST_Intersection(block.outline, ST_SetSRID(lot.shape, 0)), -lot.inset, 'join=mitre')) AS building
  WHERE ST_Area(building.geom) > $2`;

/** Returns a repeatable pseudo-random number in [0, 1) for a lot. */
function hashLot([[x1, y1], , [x2, y2]]: Quadrilateral): number {
  return Math.abs(Math.sin(x1 + 3 * y1 + 5 * x2 + 7 * y2) * 10_000) % 1;
}

function splitIntoLots(lot: Quadrilateral): Quadrilateral[] {
  const [a, b, c, d] = lot;
  if (getDistance(b, c) > getDistance(a, b) + 1) {
    return splitIntoLots([b, c, d, a]);
  }
  const maxSideMeters =
    CENTRAL_LOT_SIDE_METERS +
    LOT_GROWTH_PER_METER_FROM_CENTER * Math.hypot(...a);
  if (getDistance(a, b) <= maxSideMeters) {
    return [lot];
  }
  const fraction = (1 + hashLot(lot)) / 3;
  const front = interpolatePoint(a, b, fraction);
  const back = interpolatePoint(d, c, fraction);
  return [
    ...splitIntoLots([a, front, back, d]),
    ...splitIntoLots([front, b, c, back]),
  ];
}

function toPolygon(points: Point[]) {
  return {type: 'Polygon', coordinates: [[...points, points[0]]]};
}

/** Fills each block that `lines` and `areas` enclose with buildings. PostGIS does the clipping. */
export async function createBuildings(
  pool: Pool,
  lines: Shape[],
  areas: Shape[],
): Promise<Shape[]> {
  const obstacles = [
    ...lines.map(({tags, points}) => ({
      shape: {type: 'LineString', coordinates: points},
      setback:
        SETBACK_METERS_BY_HIGHWAY[tags.highway ?? ''] ?? DEFAULT_SETBACK_METERS,
    })),
    ...areas.map(({points}) => ({
      shape: toPolygon(points),
      setback: DEFAULT_SETBACK_METERS,
    })),
  ];
  const blocks = await pool.query<{outline: string; envelope: Quadrilateral}>(
    SELECT_BLOCKS_SQL,
    [JSON.stringify(obstacles), MIN_BUILDING_AREA_SQUARE_METERS],
  );
  const subdividedBlocks = blocks.rows.map(({outline, envelope}) => ({
    outline,
    lots: splitIntoLots(envelope)
      .filter(lot => hashLot(lot) >= VACANT_LOT_SHARE)
      .map(lot => ({shape: toPolygon(lot), inset: 0.5 + 2 * hashLot(lot)})),
  }));
  const buildings = await pool.query<{points: Point[]}>(SELECT_BUILDINGS_SQL, [
    JSON.stringify(subdividedBlocks),
    MIN_BUILDING_AREA_SQUARE_METERS,
  ]);
  return buildings.rows.map(({points}) => ({tags: {building: 'yes'}, points}));
}
