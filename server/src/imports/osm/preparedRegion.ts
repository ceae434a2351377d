import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Feature, Geometry} from 'geojson';
import {z} from 'zod';

import {ImportError} from '../ImportError.js';
import {readLines} from '../readLines.js';
import type {Bounds, OsmFeature, OsmTags} from './osmFeature.js';

export const REGION_FILE_NAME = 'region.json';
export const FEATURES_FILE_NAME = 'features.geojsonseq';
export const ROADS_FILE_NAME = 'roads.osm.pbf';
export const XML_ROADS_FILE_NAME = 'roads.osm';

const regionSchema = z.object({
  name: z.string(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});

type PreparedRegion = {
  name: string;
  bounds: Bounds;
  featuresPath: string;
  roadsPath: string;
};

export async function readPreparedRegion(
  directory: string,
): Promise<PreparedRegion> {
  const regionJson = await readFile(join(directory, REGION_FILE_NAME), 'utf8');
  const fileNames = await readdir(directory);
  const roadsFileName = [ROADS_FILE_NAME, XML_ROADS_FILE_NAME].find(fileName =>
    fileNames.includes(fileName),
  );
  if (!roadsFileName) {
    throw new ImportError(
      `${directory} has neither ${ROADS_FILE_NAME} nor ${XML_ROADS_FILE_NAME}`,
    );
  }
  return {
    ...regionSchema.parse(JSON.parse(regionJson)),
    featuresPath: join(directory, FEATURES_FILE_NAME),
    roadsPath: join(directory, roadsFileName),
  };
}

/** A feature has either its own `id` or the `@type` and `@id` properties that osmium writes. */
function parseFeature(line: string): OsmFeature {
  const {id, geometry, properties}: Feature<Geometry, OsmTags> =
    JSON.parse(line);
  const {'@type': osmType = '', '@id': osmId, ...tags} = properties;
  return {
    type: 'Feature',
    id: String(id ?? `${osmType.charAt(0)}${osmId}`),
    geometry,
    properties: tags,
  };
}

export async function* readFeatures(
  featuresPath: string,
  progressLabel: string,
): AsyncGenerator<OsmFeature> {
  for await (const line of readLines(featuresPath, progressLabel)) {
    yield parseFeature(line);
  }
}
