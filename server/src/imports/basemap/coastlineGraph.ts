import type {PoolClient} from 'pg';

/** A coastline that ends further than this from where it could continue was not cut by the frame. */
export const MAX_CONNECTOR_METERS = 3000;

/**
 * Creates three temporary tables whose lines divide a region into faces that are each all land or all sea:
 * `sea_frame` (its bounds), `sea_coastlines` (those of every region) and `sea_connectors` (from each open
 * end to the nearest open end of the opposite direction, or to the frame's edge if that is nearer).
 */
export async function createCoastlineGraph(
  client: PoolClient,
  regionId: number,
): Promise<void> {
  await client.query(
    `CREATE TEMPORARY TABLE sea_frame AS
     SELECT ST_Transform(ST_Intersection(bounds, ST_MakeEnvelope(-180, -85, 180, 85, 4326)), 3857) AS geometry
     FROM osm_regions WHERE id = $1`,
    [regionId],
  );
  await client.query(`
    -- Overlapping regions hold copies of a way, possibly cut: the longest copy is used.
    CREATE TEMPORARY TABLE sea_coastlines AS
    SELECT (ST_Dump(geometry)).geom AS geometry FROM (
      SELECT DISTINCT ON (osm_id) ST_Collect(feature.geometry) AS geometry
      FROM basemap_features feature
      WHERE region_id = ANY (ARRAY(SELECT id FROM osm_regions)) AND layer = 'coastline'
      GROUP BY osm_id, region_id
      ORDER BY osm_id, sum(ST_Length(feature.geometry)) DESC, region_id
    ) ways
    WHERE geometry && (SELECT geometry FROM sea_frame);

    CREATE TEMPORARY TABLE sea_connectors AS
    WITH open_ends AS MATERIALIZED (
      SELECT point, sum(direction) AS direction
      FROM sea_coastlines,
        LATERAL (VALUES (ST_StartPoint(geometry), 1), (ST_EndPoint(geometry), -1)) ends (point, direction)
      WHERE ST_Intersects(point, (SELECT geometry FROM sea_frame))
      GROUP BY point HAVING count(*) = 1
    )
    SELECT ST_ShortestLine(open_end.point, nearest.geometry) AS geometry
    FROM open_ends open_end, LATERAL (
      SELECT geometry FROM (
        SELECT point AS geometry FROM open_ends WHERE direction <> open_end.direction
        -- One meter past the edge, so that rounding cannot leave the connector short of it.
        UNION ALL SELECT ST_Boundary(ST_Expand(geometry, 1)) FROM sea_frame
      ) targets
      ORDER BY ST_Distance(geometry, open_end.point) LIMIT 1
    ) nearest;
  `);
}

export async function hasLongConnector(client: PoolClient): Promise<boolean> {
  const {rows} = await client.query(
    'SELECT FROM sea_connectors WHERE ST_Length(geometry) > $1 LIMIT 1',
    [MAX_CONNECTOR_METERS],
  );
  return rows.length > 0;
}
