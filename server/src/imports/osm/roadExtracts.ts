import {existsSync} from 'node:fs';
import {copyFile, link} from 'node:fs/promises';
import {basename, extname, join} from 'node:path';

import {ImportError} from '../ImportError.js';
import {runOsmium} from './osmium.js';
import type {StoredRegion} from './osmRegions.js';

const ROAD_EXTRACT_EXTENSIONS = ['.pbf', '.osm'];

function getRoadExtractPath(
  versionDirectory: string,
  regionId: number,
  extension: string,
): string {
  return join(versionDirectory, `region-${regionId}${extension}`);
}

function findRoadExtracts(
  versionDirectory: string,
  regionIds: number[],
): string[] {
  return regionIds
    .flatMap(regionId =>
      ROAD_EXTRACT_EXTENSIONS.map(extension =>
        getRoadExtractPath(versionDirectory, regionId, extension),
      ),
    )
    .filter(existsSync);
}

export async function storeRoadExtract(
  versionDirectory: string,
  regionId: number,
  roadsPath: string,
): Promise<void> {
  await copyFile(
    roadsPath,
    getRoadExtractPath(versionDirectory, regionId, extname(roadsPath)),
  );
}

/** Hard-links the road extracts of the regions that this import does not replace. */
export async function linkUnchangedRoadExtracts(
  regions: StoredRegion[],
  activeDirectory: string,
  versionDirectory: string,
): Promise<void> {
  for (const {id, name} of regions) {
    if (findRoadExtracts(versionDirectory, [id]).length > 0) {
      continue;
    }
    const [activePath] = findRoadExtracts(activeDirectory, [id]);
    if (!activePath) {
      throw new ImportError(
        `The roads of region ${name} are missing from ${activeDirectory}. Set DATA_DIRECTORY to the directory of the earlier imports, or add that region's extract to this import.`,
      );
    }
    await link(activePath, join(versionDirectory, basename(activePath)));
  }
}

/** Returns one file with the roads of all regions. An object in several comes from the latest import. */
export async function mergeRoadExtracts(
  regions: StoredRegion[],
  versionDirectory: string,
  workDirectory: string,
): Promise<string> {
  const task = 'merge the roads of all regions';
  const inputPaths: string[] = [];
  for (const {id, newerOverlappingIds} of regions) {
    const regionPaths = findRoadExtracts(versionDirectory, [id]);
    if (newerOverlappingIds.length === 0) {
      inputPaths.push(...regionPaths);
      continue;
    }
    const remainderPath = getRoadExtractPath(workDirectory, id, '.pbf');
    const newerPaths = findRoadExtracts(versionDirectory, newerOverlappingIds);
    await runOsmium(task, [
      'removeid',
      ...regionPaths,
      ...newerPaths.map(newerPath => `--id-osm-file=${newerPath}`),
      `--output=${remainderPath}`,
    ]);
    inputPaths.push(remainderPath);
  }

  const [firstPath] = inputPaths;
  if (firstPath && inputPaths.length === 1) {
    return firstPath;
  }
  const mergedPath = join(workDirectory, 'merged.osm.pbf');
  await runOsmium(task, ['merge', ...inputPaths, `--output=${mergedPath}`]);
  return mergedPath;
}
