import type {Place, Region, Restroom, TileCoordinate} from '@/models/apiTypes';
import {getCellCenter} from '@/models/cells';
import {sortByDistance} from '@/models/sorting';

const TILE_ZOOMS = [12, 13, 14, 15, 16];
const TILE_SIZE_BYTES = 30_000;

/** The tiles are distinct, one for each cell and zoom, but do not lie under the cells. */
export function createFakeRegion(
  geohashes: readonly string[],
  restrooms: Restroom[],
  places: readonly Place[],
): Region {
  const tiles = TILE_ZOOMS.flatMap(z =>
    geohashes.map((_, x): TileCoordinate => ({z, x, y: 0})),
  );
  const [nearestPlace] = geohashes.flatMap(geohash =>
    sortByDistance(places, getCellCenter(geohash)),
  );
  return {
    name: nearestPlace?.name ?? null,
    estimatedBytes:
      tiles.length * TILE_SIZE_BYTES + JSON.stringify(restrooms).length,
    restrooms,
    tiles,
  };
}
