import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';

import type {Pool, PoolClient} from 'pg';

import {withTransaction} from '../../database/pool.js';
import {getDatasetDirectory} from './datasetPaths.js';
import {getOsmDataset} from './osmDataset.js';

export type PendingVersion = {
  client: PoolClient;
  versionDirectory: string;
  /** The directory of the version being served, or null before the first import. */
  activeDirectory: string | null;
  /** Deleted before the version becomes active. */
  workDirectory: string;
};

async function removeDirectory(directory: string): Promise<void> {
  await rm(directory, {recursive: true, force: true, maxRetries: 3});
}

async function removeInactiveVersions(
  datasetDirectory: string,
  activeVersion: string | null,
): Promise<void> {
  for (const version of await readdir(datasetDirectory)) {
    if (version !== activeVersion) {
      await removeDirectory(join(datasetDirectory, version));
    }
  }
}

/**
 * Runs `buildVersion` in a transaction whose commit activates a new data version. The replaced
 * version stays on disk until the next import, because running servers may still be reading it.
 */
export function withNewDataVersion<Result>(
  pool: Pool,
  dataDirectory: string,
  buildVersion: (pendingVersion: PendingVersion) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async client => {
    // Serializes imports without blocking readers.
    await client.query('LOCK TABLE osm_dataset IN EXCLUSIVE MODE');
    const {id, activeVersion} = await getOsmDataset(client);
    const datasetDirectory = getDatasetDirectory(dataDirectory, id);
    await mkdir(datasetDirectory, {recursive: true});
    await removeInactiveVersions(datasetDirectory, activeVersion);

    const version = randomUUID();
    const versionDirectory = join(datasetDirectory, version);
    const activeDirectory =
      activeVersion && join(datasetDirectory, activeVersion);
    const workDirectory = join(versionDirectory, 'work');
    await mkdir(workDirectory, {recursive: true});
    try {
      const result = await buildVersion({
        client,
        versionDirectory,
        activeDirectory,
        workDirectory,
      });
      await removeDirectory(workDirectory);
      await client.query('UPDATE osm_dataset SET active_version = $1', [
        version,
      ]);
      return result;
    } catch (error) {
      await removeDirectory(versionDirectory);
      throw error;
    }
  });
}
