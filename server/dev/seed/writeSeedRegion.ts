import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Geometry} from 'geojson';
import type {Pool} from 'pg';

import type {Bounds, OsmTags} from '../../src/imports/osm/osmFeature.js';
import {
  FEATURES_FILE_NAME,
  REGION_FILE_NAME,
  XML_ROADS_FILE_NAME,
} from '../../src/imports/osm/preparedRegion.js';
import {createBuildings} from './buildings.js';
import {AREAS} from './city/areas.js';
import {FOOTWAYS} from './city/footways.js';
import type {Shape} from './city/frames.js';
import {LANES} from './city/lanes.js';
import {PLACE_NODES} from './city/placeNodes.js';
import {RAILWAYS} from './city/railways.js';
import {RIVER_PATH} from './city/river.js';
import {STREETS} from './city/streets.js';
import {type Point, toCoordinates} from './geometry.js';
import {connectRoads} from './junctions.js';

const SEED_REGION_NAME = 'seed-melbourne';
const SEED_BOUNDS: Bounds = [144.935, -37.848, 145.007, -37.794];

function toPosition(point: Point): number[] {
  const {lat, lng} = toCoordinates(point);
  return [lng, lat];
}

function formatFeatures(lines: Shape[], areas: Shape[]): string {
  const features = [
    ...PLACE_NODES.map(({tags, point}): [OsmTags, Geometry] => [
      tags,
      {type: 'Point', coordinates: toPosition(point)},
    ]),
    ...lines.map(({tags, points}): [OsmTags, Geometry] => [
      tags,
      {type: 'LineString', coordinates: points.map(toPosition)},
    ]),
    ...areas.map(({tags, points}): [OsmTags, Geometry] => [
      tags,
      {
        type: 'MultiPolygon',
        coordinates: [[[...points, ...points.slice(0, 1)].map(toPosition)]],
      },
    ]),
  ];
  return features
    .map(([tags, geometry], index) => {
      const osmType = geometry.type === 'Point' ? 'node' : 'way';
      const properties = {'@type': osmType, '@id': index + 1, ...tags};
      return `${JSON.stringify({type: 'Feature', geometry, properties})}\n`;
    })
    .join('');
}

/** The seed's tags contain no character that XML would need escaped. */
function formatOsmXml(roads: Shape[]): string {
  const nodes = [...new Set(roads.flatMap(({points}) => points))];
  const nodeElements = nodes.map((node, index) => {
    const {lat, lng} = toCoordinates(node);
    return `<node id="${index + 1}" version="1" lat="${lat}" lon="${lng}"/>`;
  });
  const wayElements = roads.flatMap(({tags, points}, index) => [
    `<way id="${index + 1}" version="1">`,
    ...points.map(point => `<nd ref="${nodes.indexOf(point) + 1}"/>`),
    ...Object.entries({...tags, driving_side: 'left'}).map(
      ([key, value]) => `<tag k="${key}" v="${value}"/>`,
    ),
    '</way>',
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodeElements,
    ...wayElements,
    '</osm>',
  ].join('\n');
}

/** Writes the seed city as a prepared region, the form that the OSM importer's osmium stage produces. */
export async function writeSeedRegion(
  pool: Pool,
  outputDirectory: string,
): Promise<void> {
  const roads = connectRoads([...STREETS, ...LANES, ...FOOTWAYS]);
  const river = {
    tags: {waterway: 'river', name: 'Yarra River'},
    points: RIVER_PATH,
  };
  const lines = [...roads, ...RAILWAYS, river];
  const buildings = await createBuildings(pool, lines, AREAS);
  const contentsByFileName = {
    [REGION_FILE_NAME]: JSON.stringify({
      name: SEED_REGION_NAME,
      bounds: SEED_BOUNDS,
    }),
    [FEATURES_FILE_NAME]: formatFeatures(lines, [...AREAS, ...buildings]),
    [XML_ROADS_FILE_NAME]: formatOsmXml(roads),
  };
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    await writeFile(join(outputDirectory, fileName), contents);
  }
}
