import {join} from 'node:path';

import type {Position} from 'geojson';

import type {OsmFeature} from '../osm/osmFeature.js';
import {runOsmium} from '../osm/osmium.js';
import {readLines} from '../readLines.js';

/** In OPL, a way's node is `n<id>x<longitude>y<latitude>`, or `n<id>xy` when the extract lacks it. */
const MISSING_NODE_PATTERN = /n\d+xy/;
const LOCATION_PATTERN = /x([-\d.]+)y([-\d.]+)/g;

function parsePositions(nodeList: string): Position[] {
  return [...nodeList.matchAll(LOCATION_PATTERN)].map(([, lng, lat]) => [
    Number(lng),
    Number(lat),
  ]);
}

/**
 * Yields the located parts of coastline ways that refer to missing nodes. `osmium export` drops such a way
 * entirely, and one way can be kilometers of shore.
 */
export async function* readIncompleteCoastlines(
  extractPath: string,
  workDirectory: string,
): AsyncGenerator<OsmFeature> {
  const coastlinePath = join(workDirectory, 'coastlines.osm.pbf');
  const oplPath = join(workDirectory, 'coastlines.opl');
  const task = `extract the coastlines of ${extractPath}`;
  await runOsmium(task, [
    'tags-filter',
    extractPath,
    'w/natural=coastline',
    `--output=${coastlinePath}`,
  ]);
  await runOsmium(task, [
    'add-locations-to-ways',
    coastlinePath,
    '--ignore-missing-nodes',
    '--output-format=opl,add_metadata=false',
    `--output=${oplPath}`,
  ]);
  for await (const oplLine of readLines(oplPath, 'coastlines')) {
    const [id = '', , nodeList = ''] = oplLine.split(' ');
    if (!MISSING_NODE_PATTERN.test(nodeList)) {
      continue;
    }
    for (const coordinates of nodeList
      .split(MISSING_NODE_PATTERN)
      .map(parsePositions)) {
      if (coordinates.length >= 2) {
        yield {
          type: 'Feature',
          id,
          properties: {natural: 'coastline'},
          geometry: {type: 'LineString', coordinates},
        };
      }
    }
  }
}
