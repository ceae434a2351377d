import type {TileCoordinate} from '../apiTypes.js';
import {readBatches} from '../imports/batches.js';
import type {TileService} from '../tiles/tileService.js';

const MAX_SAMPLE_SIZE = 34;
const SAMPLE_BATCH_SIZE = 6;
/** A busy server answers from a smaller sample, well within the app's request timeout. */
const SAMPLING_TIMEOUT_MS = 3000;
/** The fractional parts of its multiples cover 0 to 1 evenly, however few are taken. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function sampleTiles(tiles: TileCoordinate[]): TileCoordinate[] {
  const indexes = Array.from({length: MAX_SAMPLE_SIZE}, (_, sampleIndex) =>
    Math.floor((((sampleIndex + 1) * GOLDEN_RATIO) % 1) * tiles.length),
  );
  return [...new Set(indexes)].flatMap(index => tiles[index] ?? []);
}

/** Extrapolates from a drawn sample, which stays cached for the download. */
export async function estimateTileBytes(
  tileService: Pick<TileService, 'getTile'>,
  tiles: TileCoordinate[],
): Promise<number> {
  if (tiles.length === 0) {
    return 0;
  }
  const deadline = performance.now() + SAMPLING_TIMEOUT_MS;
  const pngs: Buffer[] = [];
  for await (const batch of readBatches(
    sampleTiles(tiles),
    SAMPLE_BATCH_SIZE,
  )) {
    pngs.push(
      ...(await Promise.all(
        batch.map(tile => tileService.getTile('light', tile)),
      )),
    );
    if (performance.now() > deadline) {
      break;
    }
  }
  const sampleBytes = pngs.reduce((total, png) => total + png.length, 0);
  return Math.round((sampleBytes * tiles.length) / pngs.length);
}
