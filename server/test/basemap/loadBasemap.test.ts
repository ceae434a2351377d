import {beforeEach, expect, it} from 'vitest';

import type {OsmTags} from '../../src/imports/osm/osmFeature.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {createArea, createLine, importBasemap} from './basemapFixtures.js';

const {pool} = setUpTestDatabase();
const street = createLine({highway: 'residential'}, [0, 0], [100, 0]);
const building = createArea({building: 'yes'}, [0, 0, 20, 20]);

beforeEach(() => pool.query('DELETE FROM osm_regions'));

async function getLayers(): Promise<string[]> {
  const {rows} = await pool.query<{layer: string}>(
    'SELECT layer FROM basemap_features ORDER BY layer',
  );
  return rows.map(row => row.layer);
}

it.each<[OsmTags, string[]]>([
  [{highway: 'trunk'}, ['motorway']],
  [{highway: 'steps'}, ['path']],
  [{highway: 'footway', footway: 'sidewalk'}, ['sidewalk']],
  [{highway: 'service', tunnel: 'building_passage'}, ['service']],
  [{railway: 'rail', service: 'yard'}, ['railSiding']],
  [{railway: 'subway', tunnel: 'yes'}, []],
  [{highway: 'proposed'}, []],
  [{building: 'yes'}, []],
])('stores a line tagged %j as %j', async (tags, expectedLayers) => {
  await importBasemap(pool, [createLine(tags, [0, 0], [100, 0])]);

  expect(await getLayers()).toEqual(expectedLayers);
});

it.each<[OsmTags, string[]]>([
  [{leisure: 'park', name: 'Elm Park'}, ['park', 'parkName']],
  [{natural: 'water', water: 'river', name: 'Elm River'}, ['water']],
  [{railway: 'station', name: 'Elm'}, ['stationName']],
  [{man_made: 'pier'}, ['pierArea']],
  [{highway: 'pedestrian', area: 'yes'}, ['plaza']],
  [{highway: 'pedestrian'}, []],
  [{building: 'no'}, []],
])('stores an area tagged %j as %j', async (tags, expectedLayers) => {
  await importBasemap(pool, [createArea(tags, [0, 0, 100, 100])]);

  expect(await getLayers()).toEqual(expectedLayers);
});

it('counts only the features it stores', async () => {
  const fence = createLine({barrier: 'fence'}, [0, 0], [10, 0]);

  expect(await importBasemap(pool, [street, building, fence])).toBe(2);
});

it('skips an area of zero size', async () => {
  await importBasemap(pool, [createArea({building: 'yes'}, [5, 5, 5, 5])]);

  expect(await getLayers()).toEqual([]);
});

it('replaces the features of a region that is imported again', async () => {
  await importBasemap(pool, [street, building]);

  await importBasemap(pool, [street]);

  expect(await getLayers()).toEqual(['street']);
});

it('keeps the features of an overlapping region', async () => {
  await importBasemap(pool, [building]);

  await importBasemap(pool, [street], [0, 0, 2000, 2000]);

  expect(await getLayers()).toEqual(['building', 'street']);
});
