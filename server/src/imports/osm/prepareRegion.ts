import {appendFile, mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {basename, join, resolve} from 'node:path';
import {Readable} from 'node:stream';

import {BASEMAP_FILTERS} from '../basemap/classifyFeature.js';
import {readIncompleteCoastlines} from '../basemap/incompleteCoastlines.js';
import {readBatches} from '../batches.js';
import {OSM_PLACE_FILTERS} from '../places/osmPlaces.js';
import {reportStep} from '../progress.js';
import {readLines} from '../readLines.js';
import {OSM_RESTROOM_FILTERS} from '../restrooms/osmRestrooms.js';
import {readExtractBounds} from './extractBounds.js';
import {runOsmium} from './osmium.js';
import {
  FEATURES_FILE_NAME,
  REGION_FILE_NAME,
  ROADS_FILE_NAME,
} from './preparedRegion.js';
import {createRoadRetagger} from './retagRoads.js';

const ROAD_FILTERS = ['w/highway', 'w/route=ferry', 'r/type=restriction'];
const FEATURE_FILTERS = [
  ...OSM_RESTROOM_FILTERS,
  ...BASEMAP_FILTERS,
  ...OSM_PLACE_FILTERS,
];
const EXTRACT_SUFFIX = /(\.(osm|pbf|bz2|gz))+$/;

async function* readRetaggedRoads(oplPath: string): AsyncGenerator<string> {
  const retagLine = createRoadRetagger();
  for await (const lines of readBatches(
    readLines(oplPath, 'marking barriers'),
  )) {
    yield `${lines.map(retagLine).join('\n')}\n`;
  }
}

async function writeRoads(
  extractPath: string,
  roadsPath: string,
  temporaryDirectory: string,
): Promise<void> {
  const task = `extract the roads of ${extractPath}`;
  const oplPath = join(temporaryDirectory, 'roads.opl');
  await runOsmium(task, [
    'tags-filter',
    extractPath,
    ...ROAD_FILTERS,
    '--output-format=opl,add_metadata=false',
    `--output=${oplPath}`,
  ]);
  await runOsmium(
    task,
    ['cat', '--input-format=opl', `--output=${roadsPath}`],
    Readable.from(readRetaggedRoads(oplPath)),
  );
}

async function writeFeatures(
  extractPath: string,
  featuresPath: string,
  temporaryDirectory: string,
): Promise<void> {
  const task = `extract the features of ${extractPath}`;
  const filteredPath = join(temporaryDirectory, 'features.osm.pbf');
  await runOsmium(task, [
    'tags-filter',
    extractPath,
    ...FEATURE_FILTERS,
    '--output-format=pbf,add_metadata=false,pbf_compression=none',
    `--output=${filteredPath}`,
  ]);
  await runOsmium(task, [
    'export',
    filteredPath,
    '--attributes=type,id',
    '--format-option=print_record_separator=false',
    `--output=${featuresPath}`,
  ]);
  for await (const coastline of readIncompleteCoastlines(
    filteredPath,
    temporaryDirectory,
  )) {
    await appendFile(featuresPath, `${JSON.stringify(coastline)}\n`);
  }
}

/** Turns an extract into a prepared region under `workDirectory`, and returns its directory. */
export async function prepareRegion(
  filePath: string,
  workDirectory: string,
): Promise<string> {
  // osmium would read a relative path as an option or a URL if it looked like one.
  const extractPath = resolve(filePath);
  const name = basename(filePath).replace(EXTRACT_SUFFIX, '');
  const directory = await mkdtemp(join(workDirectory, 'region-'));
  const temporaryDirectory = join(directory, 'temporary');
  await mkdir(temporaryDirectory);

  reportStep(`Checking ${basename(filePath)}`);
  const bounds = await readExtractBounds(extractPath, temporaryDirectory);
  await writeFile(
    join(directory, REGION_FILE_NAME),
    JSON.stringify({name, bounds}),
  );
  reportStep(`Extracting the roads of ${name}`);
  await writeRoads(
    extractPath,
    join(directory, ROADS_FILE_NAME),
    temporaryDirectory,
  );
  reportStep(`Extracting the features of ${name}`);
  await writeFeatures(
    extractPath,
    join(directory, FEATURES_FILE_NAME),
    temporaryDirectory,
  );

  await rm(temporaryDirectory, {recursive: true});
  return directory;
}
