import type {PoolClient} from 'pg';

import type {OsmRegion} from './osmFeature.js';

/** Intersection over union of the bounds of two extracts of the same region. */
const MIN_SAME_REGION_OVERLAP = 0.95;

/** A region is identified by its bounds, since file names change between downloads and repeat between areas. */
export async function upsertRegion(
  client: PoolClient,
  {name, bounds}: Omit<OsmRegion, 'id'>,
): Promise<OsmRegion> {
  const {rows} = await client.query<{id: number}>(
    `WITH extract AS (SELECT ST_MakeEnvelope($2, $3, $4, $5, 4326) AS bounds),
     same_region AS (
       SELECT region.id
       FROM osm_regions region, extract
       WHERE region.bounds && extract.bounds
         AND ST_Area(ST_Intersection(region.bounds, extract.bounds))
           >= $6 * ST_Area(ST_Union(region.bounds, extract.bounds))
       ORDER BY ST_HausdorffDistance(region.bounds, extract.bounds)
       LIMIT 1
     )
     INSERT INTO osm_regions (id, name, bounds)
     SELECT COALESCE((SELECT id FROM same_region), nextval('osm_regions_id_seq')), $1, bounds
     FROM extract
     ON CONFLICT (id) DO UPDATE
       SET name = excluded.name, bounds = excluded.bounds, imported_at = excluded.imported_at
     RETURNING id`,
    [name, ...bounds, MIN_SAME_REGION_OVERLAP],
  );
  const [region] = rows;
  if (!region) {
    throw new Error(`Upsert of region ${name} returned no row`);
  }
  return {id: region.id, name, bounds};
}

export type StoredRegion = {
  id: number;
  name: string;
  newerOverlappingIds: number[];
};

export async function listRegions(client: PoolClient): Promise<StoredRegion[]> {
  const {rows} = await client.query<StoredRegion>(
    `SELECT id, name, ARRAY(
       SELECT newer.id FROM osm_regions newer
       WHERE newer.imported_at > region.imported_at AND newer.bounds && region.bounds
     ) AS "newerOverlappingIds"
     FROM osm_regions region
     ORDER BY id`,
  );
  return rows;
}
