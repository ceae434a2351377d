import {withNewDataVersion} from './dataVersion.js';
import {
  addPreparedRegions,
  type OsmImportOptions,
  type RegionImportResult,
} from './importPreparedRegions.js';
import {prepareRegion} from './prepareRegion.js';

/** Imports all extracts as one new data version, or changes nothing. */
export function importOsmExtracts({
  filePaths,
  ...options
}: OsmImportOptions & {filePaths: string[]}): Promise<RegionImportResult[]> {
  return withNewDataVersion(
    options.pool,
    options.settings.dataDirectory,
    async pendingVersion => {
      const directories: string[] = [];
      for (const filePath of filePaths) {
        directories.push(
          await prepareRegion(filePath, pendingVersion.workDirectory),
        );
      }
      return addPreparedRegions(pendingVersion, directories, options);
    },
  );
}
