import type {Pool, PoolClient} from 'pg';

import type {Settings} from '../../settings.js';
import {loadBasemap} from '../basemap/loadBasemap.js';
import type {ImportCounts} from '../importCounts.js';
import {loadOsmPlaces} from '../places/osmPlaces.js';
import {reportStep} from '../progress.js';
import {loadOsmRestrooms} from '../restrooms/osmRestrooms.js';
import {buildGraph} from './buildGraph.js';
import {getGraphPath} from './datasetPaths.js';
import {type PendingVersion, withNewDataVersion} from './dataVersion.js';
import type {OsmRegion} from './osmFeature.js';
import {listRegions, upsertRegion} from './osmRegions.js';
import {readFeatures, readPreparedRegion} from './preparedRegion.js';
import {
  linkUnchangedRoadExtracts,
  mergeRoadExtracts,
  storeRoadExtract,
} from './roadExtracts.js';

export type OsmImportOptions = {
  pool: Pool;
  settings: Pick<Settings, 'dataDirectory' | 'supportedCountries'>;
  allowRemovals?: boolean;
};

export type RegionImportResult = {
  regionName: string;
  restroomCounts: ImportCounts;
  basemapFeatureCount: number;
  placeCount: number;
};

type RegionFeatures = {region: OsmRegion; featuresPath: string};

async function buildGraphOfAllRegions({
  client,
  activeDirectory,
  versionDirectory,
  workDirectory,
}: PendingVersion): Promise<void> {
  reportStep('Building the routing graph');
  const regions = await listRegions(client);
  if (activeDirectory) {
    await linkUnchangedRoadExtracts(regions, activeDirectory, versionDirectory);
  }
  const roadsPath = await mergeRoadExtracts(
    regions,
    versionDirectory,
    workDirectory,
  );
  await buildGraph(roadsPath, getGraphPath(versionDirectory), workDirectory);
}

async function loadFeatures(
  client: PoolClient,
  addedRegions: RegionFeatures[],
  {settings, allowRemovals}: OsmImportOptions,
): Promise<RegionImportResult[]> {
  const createLoaderInput = (
    {region, featuresPath}: RegionFeatures,
    label: string,
  ) => ({
    client,
    region,
    supportedCountries: settings.supportedCountries,
    allowRemovals,
    features: readFeatures(featuresPath, `${region.name}: ${label}`),
  });

  const mapResults = [];
  for (const addedRegion of addedRegions) {
    mapResults.push({
      addedRegion,
      basemapFeatureCount: await loadBasemap(
        createLoaderInput(addedRegion, 'basemap'),
      ),
      placeCount: await loadOsmPlaces(createLoaderInput(addedRegion, 'places')),
    });
  }

  // After every region's map, because contributions wait for the restroom rows that this locks.
  const results: RegionImportResult[] = [];
  for (const {addedRegion, ...mapCounts} of mapResults) {
    results.push({
      regionName: addedRegion.region.name,
      restroomCounts: await loadOsmRestrooms(
        createLoaderInput(addedRegion, 'restrooms'),
      ),
      ...mapCounts,
    });
  }
  return results;
}

export async function addPreparedRegions(
  pendingVersion: PendingVersion,
  directories: string[],
  options: OsmImportOptions,
): Promise<RegionImportResult[]> {
  const {client, versionDirectory} = pendingVersion;
  const addedRegions: RegionFeatures[] = [];
  for (const directory of directories) {
    const {name, bounds, featuresPath, roadsPath} =
      await readPreparedRegion(directory);
    const region = await upsertRegion(client, {name, bounds});
    await storeRoadExtract(versionDirectory, region.id, roadsPath);
    addedRegions.push({region, featuresPath});
  }

  await buildGraphOfAllRegions(pendingVersion);
  return loadFeatures(client, addedRegions, options);
}

/** Imports prepared regions as one new data version. A database with one region needs no osmium. */
export function importPreparedRegions({
  directories,
  ...options
}: OsmImportOptions & {directories: string[]}): Promise<RegionImportResult[]> {
  return withNewDataVersion(
    options.pool,
    options.settings.dataDirectory,
    pendingVersion => addPreparedRegions(pendingVersion, directories, options),
  );
}
