import PQueue from 'p-queue';

import type {TileCoordinate} from '../apiTypes.js';
import type {TileService} from '../tiles/tileService.js';

const MAX_SAMPLE_SIZE = 32;
const SAMPLE_CONCURRENCY = 4;
/** Multiples of this spread evenly over 0 to 1, so samples cannot line up with a row of tiles. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Takes one tile from each equal stratum of the list, and the same ones on every call. */
function sampleTiles(tiles: TileCoordinate[]): TileCoordinate[] {
  if (tiles.length <= MAX_SAMPLE_SIZE) {
    return tiles;
  }
  const stratumSize = tiles.length / MAX_SAMPLE_SIZE;
  const indexes = Array.from({length: MAX_SAMPLE_SIZE}, (_, stratum) =>
    Math.floor((stratum + (((stratum + 1) * GOLDEN_RATIO) % 1)) * stratumSize),
  );
  return tiles.filter((_, index) => indexes.includes(index));
}

/** Extrapolates from a drawn sample, which stays cached for the download. */
export async function estimateTileBytes(
  tileService: TileService,
  tiles: TileCoordinate[],
): Promise<number> {
  if (tiles.length === 0) {
    return 0;
  }
  const pngs = await new PQueue({concurrency: SAMPLE_CONCURRENCY}).addAll(
    sampleTiles(tiles).map(tile => () => tileService.getTile('light', tile)),
    {throwOnTimeout: true},
  );
  const sampleBytes = pngs.reduce((total, png) => total + png.length, 0);
  return Math.round((sampleBytes * tiles.length) / pngs.length);
}
