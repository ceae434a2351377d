import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {expect, it} from 'vitest';

import {MAP_COLORS} from '../../src/tiles/rendering/mapColors.js';
import {openTileCache} from '../../src/tiles/tileCache.js';
import {
  createArea,
  importBasemap,
  ORIGIN_TILE,
} from '../basemap/basemapFixtures.js';
import {createTemporaryDirectory} from '../support/temporaryFiles.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {getPixelColor, listPngFiles, startTileApp} from './tileFixtures.js';

const {pool} = setUpTestDatabase();
const PNG = Buffer.alloc(100_000);
const TWO_FILE_LIMIT_BYTES = 2.5 * PNG.length;
const POLL_OPTIONS = {timeout: 20_000};

async function startAppWithPark() {
  await importBasemap(pool, [createArea({leisure: 'park'}, [0, 0, 99, 99])]);
  const {tileService, dataDirectory} = startTileApp(pool);
  const getColor = async () =>
    getPixelColor(await tileService.getTile('light', ORIGIN_TILE), [50, 50]);
  return {getColor, dataDirectory};
}

it('serves a drawn tile again without reading its features', async () => {
  const {getColor} = await startAppWithPark();
  await getColor();

  await pool.query('DELETE FROM basemap_features');

  expect(await getColor()).toBe(MAP_COLORS.light.park);
});

it('serves a new import without a restart', async () => {
  const {getColor} = await startAppWithPark();
  await getColor();

  await importBasemap(pool, [createArea({natural: 'water'}, [0, 0, 99, 99])]);

  await expect.poll(getColor, POLL_OPTIONS).toBe(MAP_COLORS.light.water);
});

it('serves tiles when the cache cannot be written', async () => {
  const {getColor, dataDirectory} = await startAppWithPark();

  await writeFile(join(dataDirectory, 'tiles'), 'not a directory');

  expect(await getColor()).toBe(MAP_COLORS.light.park);
});

it('deletes the files of other versions', async () => {
  const directory = createTemporaryDirectory();
  const previousCache = await openTileCache(directory, 'v1');
  await previousCache.write('a.png', PNG);

  await openTileCache(directory, 'v2');

  expect(await listPngFiles(directory)).toEqual([]);
});

it('caches again after its directory is deleted', async () => {
  const directory = createTemporaryDirectory();
  const cache = await openTileCache(directory, 'v1');
  await rm(directory, {recursive: true});

  await cache.write('a.png', PNG);

  expect(await listPngFiles(directory)).toEqual(['v1/a.png']);
});

it('deletes the least recently used file past the size limit', async () => {
  const directory = createTemporaryDirectory();
  const cache = await openTileCache(directory, 'v1', TWO_FILE_LIMIT_BYTES);
  await cache.write('a.png', PNG);
  await cache.write('b.png', PNG);
  await cache.read('a.png');

  await cache.write('c.png', PNG);

  await expect
    .poll(() => listPngFiles(directory), POLL_OPTIONS)
    .toEqual(['v1/a.png', 'v1/c.png']);
});

it('counts the files of an earlier run towards the size limit', async () => {
  const directory = createTemporaryDirectory();
  const previousCache = await openTileCache(directory, 'v1');
  await previousCache.write('a.png', PNG);
  const cache = await openTileCache(directory, 'v1', TWO_FILE_LIMIT_BYTES);

  await cache.write('b.png', PNG);
  await cache.write('c.png', PNG);

  await expect
    .poll(() => listPngFiles(directory), POLL_OPTIONS)
    .toEqual(['v1/b.png', 'v1/c.png']);
});
