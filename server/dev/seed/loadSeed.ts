import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import type {Pool} from 'pg';

import {withTransaction} from '../../src/database/pool.js';
import {getDatasetDirectory} from '../../src/imports/osm/datasetPaths.js';
import {importPreparedRegions} from '../../src/imports/osm/importPreparedRegions.js';
import {getOsmDataset} from '../../src/imports/osm/osmDataset.js';
import {
  loadSeedRestrooms,
  SEED_COUNTRIES,
  SEED_SOURCE,
} from './loadSeedRestrooms.js';
import {loadSeedTowns} from './seedTowns.js';
import {writeSeedRegion} from './writeSeedRegion.js';

async function hasRealData(pool: Pool): Promise<boolean> {
  const {rows} = await pool.query(
    `SELECT WHERE NOT EXISTS (SELECT FROM sources WHERE id = $1)
       AND (EXISTS (SELECT FROM sources WHERE imported_at IS NOT NULL) OR EXISTS (SELECT FROM restrooms))`,
    [SEED_SOURCE.id],
  );
  return rows.length > 0;
}

async function hasRoutingGraph(
  pool: Pool,
  dataDirectory: string,
): Promise<boolean> {
  const {id, activeVersion} = await getOsmDataset(pool);
  return (
    activeVersion !== null &&
    existsSync(join(getDatasetDirectory(dataDirectory, id), activeVersion))
  );
}

async function loadSeedCity(pool: Pool, dataDirectory: string): Promise<void> {
  const regionDirectory = await mkdtemp(join(tmpdir(), 'alcove-seed-'));
  try {
    await writeSeedRegion(pool, regionDirectory);
    await importPreparedRegions({
      pool,
      settings: {dataDirectory, supportedCountries: SEED_COUNTRIES},
      directories: [regionDirectory],
    });
  } finally {
    await rm(regionDirectory, {recursive: true});
  }
}

/**
 * Loads the seed into a database without imports or restrooms. Every step is idempotent and the routing graph comes
 * last, so the next call completes an interrupted load and refills an emptied `dataDirectory`.
 */
export async function loadSeedIfNeeded(
  pool: Pool,
  dataDirectory: string,
): Promise<void> {
  if (
    (await hasRealData(pool)) ||
    (await hasRoutingGraph(pool, dataDirectory))
  ) {
    return;
  }
  await loadSeedRestrooms(pool);
  await withTransaction(pool, loadSeedTowns);
  await loadSeedCity(pool, dataDirectory);
}
