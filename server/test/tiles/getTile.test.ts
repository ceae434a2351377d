import {decode} from 'fast-png';
import {beforeAll, expect, it, onTestFinished} from 'vitest';

import type {TileStyle} from '../../src/apiTypes.js';
import {createPool} from '../../src/database/pool.js';
import {MAX_QUEUED_TILES} from '../../src/tiles/tileRenderer.js';
import {
  createArea,
  createLine,
  importBasemap,
  ORIGIN_TILE,
} from '../basemap/basemapFixtures.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {
  getPixelColor,
  getTileUrl,
  listPngFiles,
  startTileApp,
} from './tileFixtures.js';

const {pool, databaseUrl} = setUpTestDatabase();
const EMPTY_TILE = {z: 19, x: 0, y: 0};

beforeAll(async () => {
  await importBasemap(pool, [
    createArea({building: 'yes'}, [0, 0, 60, 60], [10, 10, 30, 30]),
    createArea({leisure: 'park'}, [70, 0, 90, 60]),
    createArea({natural: 'water'}, [100, 0, 120, 60]),
    createLine({highway: 'primary'}, [140, 0], [140, 60]),
  ]);
});

it.each<[TileStyle, string[]]>([
  ['light', ['#F3F2EE', '#E8E6E0', '#D5EBCB', '#B9DAF2', '#FFFFFF']],
  ['dark', ['#181B21', '#20242C', '#1A2B22', '#12283C', '#343A46']],
  ['neutral', ['#F1F1F2', '#E7E7E9', '#E2E5E1', '#D6DADF', '#FFFFFF']],
])(
  'draws a courtyard, building, park, water and road in the %s colours',
  async (style, expectedColors) => {
    const {api} = startTileApp(pool);

    const {body} = await api.get(getTileUrl(ORIGIN_TILE, style)).expect(200);

    expect(
      [20, 50, 80, 110, 140].map(x => getPixelColor(body, [x, 20])),
    ).toEqual(expectedColors);
  },
);

it('answers with a 512 px PNG where there is no data', async () => {
  const {api} = startTileApp(pool);

  const {body} = await api
    .get(getTileUrl(EMPTY_TILE))
    .expect('Content-Type', 'image/png');

  expect(decode(body)).toMatchObject({width: 512, height: 512});
});

it('stores no file for a tile without data', async () => {
  const {api, dataDirectory} = startTileApp(pool);

  await api.get(getTileUrl(EMPTY_TILE)).expect(200);

  expect(await listPngFiles(dataDirectory)).toEqual([]);
});

it('draws every zoom', async () => {
  const {api} = startTileApp(pool);

  for (let z = 0; z <= 19; z++) {
    const scale = 2 ** (z - ORIGIN_TILE.z);
    const tile = {
      z,
      x: Math.floor(ORIGIN_TILE.x * scale),
      y: Math.floor(ORIGIN_TILE.y * scale),
    };
    await api.get(getTileUrl(tile)).expect(200);
  }
});

it('answers 304 to a current ETag', async () => {
  const {api} = startTileApp(pool);
  const {headers} = await api.get(getTileUrl(EMPTY_TILE));

  await api
    .get(getTileUrl(EMPTY_TILE))
    .set({'If-None-Match': headers.etag})
    .expect(304);
});

it.each([
  'sepia/1/0/0',
  'light/20/0/0',
  'light/2/4/0',
  'light/2/0/4',
  'light/2/-1/0',
  'light/2/0.5/0',
  'light/2/a/0',
])('answers 400 to /tiles/%s.png', async path => {
  const {api} = startTileApp(pool);

  const {body} = await api.get(`/tiles/${path}.png`).expect(400);

  expect(body.code).toBe('invalid_request');
});

function requestTileBurst(tileCount: number, tilePool = pool) {
  const {tileService} = startTileApp(tilePool);
  return Promise.allSettled(
    Array.from({length: tileCount}, (_, x) =>
      tileService.getTile('light', {...EMPTY_TILE, x}),
    ),
  );
}

it('refuses tiles beyond the queue limit as unavailable', async () => {
  const results = await requestTileBurst(2 * MAX_QUEUED_TILES);

  expect(results.find(result => result.status === 'rejected')).toMatchObject({
    reason: {code: 'service_unavailable'},
  });
});

it('opens at most 3 database connections during a burst', async () => {
  const dedicatedPool = createPool(databaseUrl);
  onTestFinished(() => dedicatedPool.end());

  await requestTileBurst(MAX_QUEUED_TILES, dedicatedPool);

  expect(dedicatedPool.totalCount).toBeLessThanOrEqual(3);
});
