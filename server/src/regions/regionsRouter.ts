import {type Request, Router} from 'express';
import ngeohash from 'ngeohash';
import PQueue from 'p-queue';
import type {Pool} from 'pg';

import type {Coordinates} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import {getRestroomsJson} from '../restrooms/restroomQueries.js';
import {findNearestPlaceName} from '../search/findNearestPlaceName.js';
import type {TileService} from '../tiles/tileService.js';
import {estimateTileBytes} from './regionSize.js';
import {listRegionTiles} from './regionTiles.js';

const MAX_QUEUED_REGIONS = 4;

type GetRegionRequest = Request<object, string, never, {geohash: string[]}>;

function getCenter(geohashes: string[]): Coordinates {
  const centers = geohashes.map(geohash => ngeohash.decode(geohash));
  return {
    lat:
      centers.reduce((total, center) => total + center.latitude, 0) /
      centers.length,
    lng:
      centers.reduce((total, center) => total + center.longitude, 0) /
      centers.length,
  };
}

async function getRegionJson(
  pool: Pool,
  tileService: TileService,
  geohashes: string[],
): Promise<string> {
  const name = await findNearestPlaceName(pool, getCenter(geohashes));
  const restroomsJson = await getRestroomsJson(pool, geohashes);
  const tiles = await listRegionTiles(pool, geohashes);
  const estimatedBytes =
    Buffer.byteLength(restroomsJson) +
    (await estimateTileBytes(tileService, tiles));
  return `{"name":${JSON.stringify(name)},"estimatedBytes":${estimatedBytes},"tiles":${JSON.stringify(tiles)},"restrooms":${restroomsJson}}`;
}

export function createRegionsRouter(
  pool: Pool,
  tileService: TileService,
): Router {
  // One region at a time, so that these long requests hold one database connection.
  const queue = new PQueue({concurrency: 1});
  return Router().get(
    '/regions',
    async (request: GetRegionRequest, response) => {
      if (queue.size >= MAX_QUEUED_REGIONS) {
        throw new ApiError(
          'service_unavailable',
          `region queue is at its limit of ${MAX_QUEUED_REGIONS} requests`,
        );
      }
      const regionJson = await queue.add(
        () => getRegionJson(pool, tileService, request.query.geohash),
        {throwOnTimeout: true},
      );
      response.type('json').set('Cache-Control', 'no-cache').send(regionJson);
    },
  );
}
