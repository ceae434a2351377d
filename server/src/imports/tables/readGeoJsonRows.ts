import {Readable} from 'node:stream';

import {JSONParser} from '@streamparser/json-node';
import {z} from 'zod';

import {getInteriorPoint} from '../getInteriorPoint.js';
import {ImportError} from '../ImportError.js';
import {readFileWithProgress} from '../progress.js';
import {decodeUtf8} from './decodeUtf8.js';
import {normalizeColumnName, type TableRow} from './tableRow.js';

const positionSchema = z.array(z.number()).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z
    .discriminatedUnion('type', [
      z.object({type: z.literal('Point'), coordinates: positionSchema}),
      z.object({
        type: z.literal('MultiPoint'),
        coordinates: z.array(positionSchema),
      }),
      z.object({type: z.literal('Polygon'), coordinates: polygonSchema}),
      z.object({
        type: z.literal('MultiPolygon'),
        coordinates: z.array(polygonSchema),
      }),
    ])
    .optional()
    .catch(undefined),
});

async function* readFeatures(filePath: string): AsyncGenerator<unknown> {
  const elements: AsyncIterable<{value: unknown}> = Readable.from(
    decodeUtf8(readFileWithProgress(filePath), filePath),
  ).compose(new JSONParser({paths: ['$.features.*'], keepStack: false}));
  try {
    for await (const {value} of elements) {
      yield value;
    }
  } catch (error) {
    if (error instanceof ImportError || !(error instanceof Error)) {
      throw error;
    }
    throw new ImportError(
      `${filePath} is truncated or is not valid JSON: ${error.message}`,
    );
  }
}

function convertFeature(value: unknown, location: string): TableRow {
  const {data: feature} = featureSchema.safeParse(value);
  if (feature === undefined) {
    return {location, cells: new Map(), parseError: 'not a GeoJSON feature'};
  }
  const cells = new Map(
    Object.entries(feature.properties ?? {}).map(([name, property]) => [
      normalizeColumnName(name),
      String(property ?? ''),
    ]),
  );
  const point = feature.geometry && getInteriorPoint(feature.geometry);
  return {location, cells, point};
}

/** Publishers omit empty properties, so a column is missing only when no feature has it. */
export async function* readGeoJsonRows(
  filePath: string,
  requiredColumns: string[],
): AsyncGenerator<TableRow> {
  let missingColumns = requiredColumns;
  let featureCount = 0;
  for await (const value of readFeatures(filePath)) {
    featureCount += 1;
    const row = convertFeature(value, `feature ${featureCount}`);
    missingColumns = missingColumns.filter(
      column => !row.cells.has(normalizeColumnName(column)),
    );
    yield row;
  }
  if (featureCount === 0) {
    throw new ImportError(
      `${filePath} has no features; expected a GeoJSON FeatureCollection`,
    );
  }
  if (missingColumns.length > 0) {
    throw new ImportError(
      `${filePath} has no feature with the required properties; missing: ${missingColumns.join(', ')}`,
    );
  }
}
