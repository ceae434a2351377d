import ngeohash from 'ngeohash';
import {expect, it} from 'vitest';

import type {Region} from '../../src/apiTypes.js';
import {
  createArea,
  createLine,
  importBasemap,
  ORIGIN_TILE,
  toPosition,
} from '../basemap/basemapFixtures.js';
import {insertRestroom} from '../support/restroomFixtures.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {getTileUrl, startTileApp} from '../tiles/tileFixtures.js';

const {pool} = setUpTestDatabase();
const [lng, lat] = toPosition([128, 128]);
const CELL = ngeohash.encode(lat, lng, 5);
// Tiles are drawn at low priority, so a busy machine slows a whole download far more than other tests.
const DOWNLOAD_TIMEOUT_MS = 300_000;

async function getRegion(geohashes: string[]) {
  const {api} = startTileApp(pool);
  const response = await api
    .get('/regions')
    .query({geohash: geohashes})
    .expect(200);
  const region: Region = response.body;
  return {api, region};
}

it('lists only the tiles with data, down to zoom 16', async () => {
  await importBasemap(pool, [
    createArea({building: 'yes'}, [100, 100, 150, 150]),
  ]);

  const {region} = await getRegion([CELL, CELL]);

  expect(region.tiles).toEqual([
    {z: 15, x: ORIGIN_TILE.x / 2, y: ORIGIN_TILE.y / 2},
    ORIGIN_TILE,
  ]);
});

it('stops at the deepest zoom that fits 2,500 tiles', async () => {
  await importBasemap(pool, [
    createArea({natural: 'wood'}, [-30_000, -30_000, 30_000, 30_000]),
  ]);
  const cells = Array.from({length: 64}, (_, index) =>
    ngeohash.neighbor(CELL, [index % 8, Math.floor(index / 8)]),
  );

  const {region} = await getRegion(cells);

  expect([...new Set(region.tiles.map(tile => tile.z))]).toEqual([
    9, 10, 11, 12, 13, 14, 15,
  ]);
});

it('includes only the restrooms in its cells', async () => {
  const restroom = await insertRestroom(pool, {lat, lng});
  await insertRestroom(pool, {lat: lat + 1, lng});

  const {region} = await getRegion([CELL]);

  expect(region.restrooms).toEqual([restroom]);
});

it(
  'estimates the size of the download within 15%',
  {timeout: DOWNLOAD_TIMEOUT_MS},
  async () => {
    const streets = Array.from({length: 20}, (_, index) =>
      createLine(
        {highway: 'primary'},
        [0, index * 100 - 1000],
        [1500, index * 70 - 500],
      ),
    );
    await importBasemap(pool, streets);

    const {api, region} = await getRegion([CELL]);

    let downloadedBytes = JSON.stringify(region.restrooms).length;
    for (const tile of region.tiles) {
      downloadedBytes += (await api.get(getTileUrl(tile))).body.length;
    }
    // With the tiles cached, the sample size does not depend on drawing speed.
    const {body} = await api.get('/regions').query({geohash: CELL});
    expect(Math.abs(body.estimatedBytes / downloadedBytes - 1)).toBeLessThan(
      0.15,
    );
  },
);

it.each(['00000', 'zzzzz'])(
  'returns an empty region for the polar cell %s',
  async geohash => {
    const {region} = await getRegion([geohash]);

    expect(region).toMatchObject({name: null, restrooms: [], tiles: []});
  },
);
