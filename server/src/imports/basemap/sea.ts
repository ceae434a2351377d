import type {PoolClient} from 'pg';

import {LAYER_MIN_ZOOMS} from '../../tiles/layers.js';
import {
  createCoastlineGraph,
  hasLongConnector,
  MAX_CONNECTOR_METERS,
} from './coastlineGraph.js';

/** Larger polygons are subdivided, so that a tile reads only the pieces under it. */
export const MAX_POLYGON_VERTICES = 256;

const SIDE_PROBE_OFFSET_METERS = 0.01;
const STREET_SAMPLE_SIZE = 2000;
/** Streets on piers are the only ones expected in the sea. */
const MAX_STREET_SHARE_IN_SEA = 0.03;
const MIN_COASTAL_BUFFER_METERS = 300;
const MAX_COASTAL_BUFFER_METERS = 15_000;
/** The buffer's width per meter of distance from the point where the known coast ends. */
const COASTAL_BUFFER_SLOPE = 0.25;

/** OpenStreetMap coastlines have land on the left: each way votes for the face on either side with its length. */
async function createSeaFaces(client: PoolClient): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE sea_faces AS
    WITH edges AS (
      SELECT ST_Union(geometry) AS geometry FROM (
        TABLE sea_coastlines UNION ALL TABLE sea_connectors UNION ALL SELECT ST_Boundary(geometry) FROM sea_frame
      ) lines
    )
    SELECT face.path[1] AS id, face.geom AS geometry
    FROM ST_Dump((SELECT ST_Polygonize(geometry) FROM edges)) face
    WHERE ST_Intersects((SELECT geometry FROM sea_frame), ST_PointOnSurface(face.geom));

    CREATE TEMPORARY TABLE sea_probes (geometry geometry, sea_weight float8);
    CREATE INDEX ON sea_probes USING gist (geometry);
  `);
  await client.query(
    `INSERT INTO sea_probes
     SELECT ST_Translate(ST_Centroid(ST_MakeLine(first, second)), side * $1::float8 * cos(azimuth), -side * $1 * sin(azimuth)),
       side * ST_Length(line)
     FROM sea_coastlines,
       LATERAL (SELECT geom AS line FROM ST_Dump(ST_ClipByBox2D(geometry, (SELECT geometry FROM sea_frame)))) clipped,
       ST_PointN(line, 1) first, ST_PointN(line, 2) second, ST_Azimuth(first, second) azimuth,
       unnest(ARRAY[1, -1]) side`,
    [SIDE_PROBE_OFFSET_METERS],
  );
  await client.query(`
    DELETE FROM sea_faces face WHERE 0 >= (
      SELECT coalesce(sum(sea_weight), 0) FROM sea_probes probe WHERE ST_Intersects(face.geometry, probe.geometry)
    )
  `);
}

/** A reversed way or a wrongly bridged gap can make land look like sea; its streets show otherwise. */
async function deleteFacesWithStreets(
  client: PoolClient,
  regionId: number,
): Promise<void> {
  await client.query(
    `WITH streets AS MATERIALIZED (
       SELECT ST_StartPoint(geometry) AS point FROM basemap_features
       WHERE region_id = $1 AND layer = 'street' AND NOT is_bridge
       ORDER BY md5(osm_id) LIMIT $2
     )
     DELETE FROM sea_faces
     WHERE (SELECT avg(ST_Intersects(geometry, point)::int) FROM streets) > $3`,
    [regionId, STREET_SAMPLE_SIZE, MAX_STREET_SHARE_IN_SEA],
  );
}

/** Past the end of the known coast, such as at a state border, a face may hold land that the extract omits. */
async function limitFacesToCoastalBuffer(client: PoolClient): Promise<void> {
  await client.query(
    `WITH coast_ends AS (
       SELECT ST_Collect(ST_StartPoint(geometry)) AS points FROM sea_connectors WHERE ST_Length(geometry) > $1
     ), coastal_buffer AS MATERIALIZED (
       SELECT ST_Union(ST_Buffer(ST_Simplify(piece, width / 10, true), width, 4)) AS geometry
       FROM coast_ends, sea_coastlines, ST_Subdivide(ST_Segmentize(geometry, $2), 32) piece,
         least($3, greatest($2, ST_Distance(piece, points) * $4)) width
     )
     UPDATE sea_faces face
     SET geometry = ST_CollectionExtract(ST_Intersection(face.geometry, coastal_buffer.geometry), 3)
     FROM coastal_buffer`,
    [
      MAX_CONNECTOR_METERS,
      MIN_COASTAL_BUFFER_METERS,
      MAX_COASTAL_BUFFER_METERS,
      COASTAL_BUFFER_SLOPE,
    ],
  );
}

async function buildRegionSea(
  client: PoolClient,
  regionId: number,
): Promise<void> {
  await createCoastlineGraph(client, regionId);
  await createSeaFaces(client);
  if (await hasLongConnector(client)) {
    await limitFacesToCoastalBuffer(client);
  }
  await deleteFacesWithStreets(client, regionId);
  await client.query(
    "DELETE FROM basemap_features WHERE region_id = $1 AND layer = 'sea'",
    [regionId],
  );
  await client.query(
    `INSERT INTO basemap_features (region_id, layer, min_zoom, geometry)
     SELECT $1, 'sea', $2, ST_Subdivide(geometry, $3) FROM sea_faces`,
    [regionId, LAYER_MIN_ZOOMS.sea, MAX_POLYGON_VERTICES],
  );
  await client.query(
    'DROP TABLE sea_frame, sea_coastlines, sea_connectors, sea_faces, sea_probes',
  );
}

/** Derives the sea of a region, and of the regions that overlap it, since its coastline may complete theirs. */
export async function rebuildSea(
  client: PoolClient,
  regionId: number,
): Promise<void> {
  const {rows: regions} = await client.query<{id: number}>(
    'SELECT id FROM osm_regions WHERE bounds && (SELECT bounds FROM osm_regions WHERE id = $1)',
    [regionId],
  );
  for (const region of regions) {
    await buildRegionSea(client, region.id);
  }
}
