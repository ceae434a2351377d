import {expect, it} from 'vitest';

import type {OsmFeature} from '../../src/imports/osm/osmFeature.js';
import {TILE_SIZE_PIXELS, TILE_SIZE_POINTS} from '../../src/tiles/tileGrid.js';
import {
  createArea,
  createLine,
  createNode,
  importBasemap,
  ORIGIN_TILE,
} from '../basemap/basemapFixtures.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {decodeRgb, startTileApp} from './tileFixtures.js';

const {pool} = setUpTestDatabase();
const ROW_BYTES = TILE_SIZE_PIXELS * 3;
const REFERENCE_COLUMN = 9;

/** Builds features centred on `x`. */
type SceneBuilder = (x: number) => OsmFeature[];

const createShapes: SceneBuilder = x => [
  createArea({natural: 'water'}, [x - 90, 20, x + 70, 90]),
  createArea({building: 'yes'}, [x - 15, 200, x + 25, 230]),
  createLine({highway: 'primary'}, [x - 100, 60], [x + 100, 170]),
  // Entirely in the right tile, but wide enough to paint into the left one.
  createLine({highway: 'trunk', bridge: 'yes'}, [x + 3, 10], [x + 3, 190]),
];

const createNamedStreet: SceneBuilder = x => [
  createLine(
    {highway: 'primary', name: 'Elm Street'},
    [x - 100, 90],
    [x + 100, 160],
  ),
];

const createStation: SceneBuilder = x => [
  createNode({railway: 'station', name: 'Elm Park'}, [x - 10, 128]),
];

const createCollidingStations: SceneBuilder = x => [
  createNode({railway: 'station', name: 'Elm Park'}, [x - 70, 128]),
  createNode({railway: 'station', name: 'Oak Park'}, [x + 5, 128]),
];

/** The right half of `leftRgb` beside the left half of `rightRgb`. */
function joinHalves(leftRgb: Buffer, rightRgb: Buffer): Buffer {
  const rows = Array.from({length: TILE_SIZE_PIXELS}, (_, row) => [
    leftRgb.subarray((row + 0.5) * ROW_BYTES, (row + 1) * ROW_BYTES),
    rightRgb.subarray(row * ROW_BYTES, (row + 0.5) * ROW_BYTES),
  ]);
  return Buffer.concat(rows.flat());
}

// Column 4 starts a new label block.
it.each<[string, number, SceneBuilder]>([
  ['roads and areas', 1, createShapes],
  ['a street name', 1, createNamedStreet],
  ['a place name', 4, createStation],
  ['colliding place names', 4, createCollidingStations],
])(
  'draws %s across the edge of column %i as in the middle of one tile',
  async (_, column, createScene) => {
    await importBasemap(pool, [
      ...createScene(column * TILE_SIZE_POINTS),
      ...createScene((REFERENCE_COLUMN + 0.5) * TILE_SIZE_POINTS),
    ]);
    const {tileService} = startTileApp(pool);
    const getRgb = async (tileColumn: number) =>
      decodeRgb(
        await tileService.getTile('light', {
          ...ORIGIN_TILE,
          x: ORIGIN_TILE.x + tileColumn,
        }),
      );
    const expectedRgb = await getRgb(REFERENCE_COLUMN);

    const joinedRgb = joinHalves(
      await getRgb(column - 1),
      await getRgb(column),
    );

    const differingBytes = joinedRgb.filter(
      (value, index) => value !== expectedRgb[index],
    );
    expect(new Set(expectedRgb).size).toBeGreaterThan(3);
    expect(differingBytes.length).toBe(0);
  },
);
