import type {Queryable} from '../../database/pool.js';

/** `activeVersion` is a UUID that changes with every OSM import, or null before the first. */
export type OsmDataset = {id: string; activeVersion: string | null};

export async function getOsmDataset(database: Queryable): Promise<OsmDataset> {
  const {rows} = await database.query<OsmDataset>(
    'SELECT id, active_version AS "activeVersion" FROM osm_dataset',
  );
  const [dataset] = rows;
  if (!dataset) {
    throw new Error('osm_dataset must have 1 row, found 0');
  }
  return dataset;
}
