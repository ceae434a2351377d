import {beforeEach, expect, it} from 'vitest';

import {setUpTestDatabase} from '../support/testDatabase.js';
import {
  createLine,
  createRing,
  importBasemap,
  type Point,
  toPosition,
} from './basemapFixtures.js';

const {pool} = setUpTestDatabase();
const NORTH: Point = [500, 100];
const SOUTH: Point = [500, 900];

beforeEach(() => pool.query('DELETE FROM osm_regions'));

function createCoastline(...points: Point[]) {
  return createLine({natural: 'coastline'}, ...points);
}

function getSurfaces(...points: Point[]): Promise<string[]> {
  return Promise.all(
    points.map(async point => {
      const {rows} = await pool.query(
        `SELECT FROM basemap_features
         WHERE layer = 'sea' AND ST_Intersects(geometry, ST_Transform(ST_Point($1, $2, 4326), 3857))`,
        toPosition(point),
      );
      return rows.length > 0 ? 'sea' : 'land';
    }),
  );
}

it.each([
  ['crosses the region', [createCoastline([-50, 500], [1050, 500])]],
  ['stops short of the bounds', [createCoastline([50, 500], [950, 500])]],
  [
    'is split into ways',
    [
      createCoastline([400, 450], [1050, 500]),
      createCoastline([-50, 500], [400, 450]),
    ],
  ],
  [
    'lacks a way',
    [
      createCoastline([-50, 500], [400, 450]),
      createCoastline([550, 520], [1050, 500]),
    ],
  ],
])(
  'puts the sea on the right of a coastline that %s',
  async (_, coastlines) => {
    await importBasemap(pool, coastlines);

    expect(await getSurfaces(NORTH, SOUTH)).toEqual(['land', 'sea']);
  },
);

it('draws no sea without a coastline', async () => {
  await importBasemap(pool, []);

  expect(await getSurfaces(NORTH, SOUTH)).toEqual(['land', 'land']);
});

it('fills only the channel between two banks', async () => {
  await importBasemap(pool, [
    createCoastline([-50, 400], [1050, 400]),
    createCoastline([1050, 600], [-50, 600]),
  ]);

  expect(await getSurfaces(NORTH, [500, 500], SOUTH)).toEqual([
    'land',
    'sea',
    'land',
  ]);
});

it('keeps an offshore island as land', async () => {
  await importBasemap(pool, [
    createCoastline([-50, 500], [1050, 500]),
    createCoastline(...createRing([450, 850, 550, 950])),
  ]);

  expect(await getSurfaces(SOUTH, [300, 900])).toEqual(['land', 'sea']);
});

it('surrounds a region that is only an island with sea', async () => {
  await importBasemap(pool, [
    createCoastline(...createRing([300, 300, 700, 700])),
  ]);

  expect(await getSurfaces([500, 500], NORTH)).toEqual(['land', 'sea']);
});

it('keeps streets on land when the coastline is reversed', async () => {
  await importBasemap(pool, [
    createCoastline([1050, 500], [-50, 500]),
    createLine({highway: 'residential'}, NORTH, [600, 100]),
  ]);

  expect(await getSurfaces(NORTH)).toEqual(['land']);
});

it('draws no sea far past the end of the known coast', async () => {
  await importBasemap(
    pool,
    [createCoastline([-50, 5000], [6000, 5000])],
    [0, 0, 10_000, 10_000],
  );

  expect(await getSurfaces([3000, 5050], [9000, 5500])).toEqual([
    'sea',
    'land',
  ]);
});

it('removes the sea from land that a later region adds', async () => {
  await importBasemap(pool, [createCoastline([-50, 400], [1050, 400])]);

  await importBasemap(
    pool,
    [createCoastline([1050, 600], [-50, 600])],
    [0, 500, 1000, 1500],
  );

  expect(await getSurfaces([500, 450], SOUTH)).toEqual(['sea', 'land']);
});

it('uses the complete copy of a way that another region cuts', async () => {
  const completeWay = createCoastline([-50, 500], [300, 500], [1050, 500]);
  const cutWay = {
    ...createCoastline([-50, 500], [300, 500]),
    id: completeWay.id,
  };
  await importBasemap(pool, [completeWay]);

  await importBasemap(pool, [cutWay], [0, 0, 320, 1000]);

  expect(await getSurfaces(NORTH, SOUTH)).toEqual(['land', 'sea']);
});
