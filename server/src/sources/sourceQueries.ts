import type {DataSource} from '../apiTypes.js';
import type {Queryable} from '../database/pool.js';

export type ImportSource = {
  id: string;
  tier: 'openStreetMap' | 'government';
  name: string;
  attribution: string;
  disclaimer?: string;
  url?: string;
};

/** Creates the source or updates its credits. */
export async function saveSource(
  client: Queryable,
  source: ImportSource,
): Promise<void> {
  const {id, tier, name, attribution, disclaimer, url} = source;
  await client.query(
    `INSERT INTO sources (id, tier, name, attribution, disclaimer, url, imported_at)
     VALUES ($1, $2, $3, $4, $5, $6, now())
     ON CONFLICT (id) DO UPDATE SET (name, attribution, disclaimer, url) = ($3, $4, $5, $6)`,
    [id, tier, name, attribution, disclaimer, url],
  );
}

/** Records that an import changed the source's data. */
export async function markSourceImported(
  client: Queryable,
  sourceId: string,
): Promise<void> {
  await client.query('UPDATE sources SET imported_at = now() WHERE id = $1', [
    sourceId,
  ]);
}

export async function listImportedSources(
  client: Queryable,
): Promise<DataSource[]> {
  const {rows} = await client.query<DataSource>(
    `SELECT name, attribution, disclaimer, url, format_timestamp(imported_at) AS "importedAt"
     FROM sources
     WHERE imported_at IS NOT NULL
     ORDER BY name`,
  );
  return rows;
}
