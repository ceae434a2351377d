import {statSync} from 'node:fs';

import {Command, Option} from 'commander';
import type {Pool} from 'pg';

import {withPool} from '../database/withPool.js';
import {formatImportCounts} from '../imports/importCounts.js';
import {ImportError} from '../imports/ImportError.js';
import {importOsmExtracts} from '../imports/osm/importOsmExtracts.js';
import type {RegionImportResult} from '../imports/osm/importPreparedRegions.js';
import {importGeonames} from '../imports/places/importGeonames.js';
import {importOpenData} from '../imports/restrooms/openData.js';
import {importToiletMap} from '../imports/restrooms/toiletMap.js';
import {runCommand} from '../runCommand.js';
import {readSettings, type Settings} from '../settings.js';

type ImportInput = {pool: Pool; settings: Settings; filePaths: string[]};
type RemovalOptions = {allowRemovals?: boolean};

function assertFilesExist(filePaths: string[]): void {
  for (const filePath of filePaths) {
    if (!statSync(filePath, {throwIfNoEntry: false})?.isFile()) {
      throw new ImportError(
        `${filePath} does not exist or is not a regular file`,
      );
    }
  }
}

/** Runs an import and prints the report that it returns. */
async function runImport(
  filePaths: string[],
  importFiles: (input: ImportInput) => Promise<string>,
): Promise<void> {
  assertFilesExist(filePaths);
  const settings = readSettings(process.env);
  const report = await withPool(settings.databaseUrl, pool =>
    importFiles({pool, settings, filePaths}),
  );
  console.log(report);
}

function formatRegionResult(result: RegionImportResult): string {
  const {regionName, basemapFeatureCount, placeCount, restroomCounts} = result;
  return [
    `${regionName}: ${basemapFeatureCount} basemap features, ${placeCount} places`,
    `Restrooms: ${formatImportCounts(restroomCounts)}`,
  ].join('\n');
}

const allowRemovalsOption = new Option(
  '--allow-removals',
  'hide the rows that the files no longer have, even if the files look truncated',
);

const program = new Command('npm run import --').description(
  'Loads public data into DATABASE_URL. An import that fails changes nothing.',
);

program
  .command('osm')
  .description(
    'restrooms, routing graph, basemap and places from OpenStreetMap',
  )
  .argument('<files...>', '.osm.pbf or .osm extracts')
  .addOption(allowRemovalsOption)
  .action((filePaths: string[], options: RemovalOptions) =>
    runImport(filePaths, async input => {
      const results = await importOsmExtracts({...input, ...options});
      return results.map(formatRegionResult).join('\n\n');
    }),
  );

program
  .command('toilet-map')
  .description("restrooms from Australia's National Public Toilet Map")
  .argument('<files...>', 'CSV files')
  .addOption(allowRemovalsOption)
  .action((filePaths: string[], options: RemovalOptions) =>
    runImport(filePaths, async input =>
      formatImportCounts(await importToiletMap({...input, ...options})),
    ),
  );

program
  .command('open-data')
  .description("restrooms from a city's open data")
  .argument('<files...>', 'CSV or GeoJSON files')
  .requiredOption('--mapping <file>', 'JSON file that describes the columns')
  .addOption(allowRemovalsOption)
  .action(
    (
      filePaths: string[],
      {mapping, allowRemovals}: RemovalOptions & {mapping: string},
    ) =>
      runImport(filePaths, async input =>
        formatImportCounts(
          await importOpenData({...input, mappingPath: mapping, allowRemovals}),
        ),
      ),
  );

program
  .command('geonames')
  .description('search places from GeoNames')
  .argument(
    '<files...>',
    'postal-code and city files, and admin1CodesASCII.txt',
  )
  .addOption(allowRemovalsOption)
  .action((filePaths: string[], options: RemovalOptions) =>
    runImport(filePaths, async input =>
      formatImportCounts(await importGeonames({...input, ...options})),
    ),
  );

await runCommand(() => program.parseAsync());
