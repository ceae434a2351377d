import {type Request, Router} from 'express';
import ngeohash from 'ngeohash';
import type {Pool} from 'pg';

import type {Coordinates} from '../apiTypes.js';
import {createBoundedQueue} from '../boundedQueue.js';
import {sendCompressedJson} from '../http/sendCompressedJson.js';
import {getRestroomJsons} from '../restrooms/restroomQueries.js';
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
  const restroomsJson = `[${(await getRestroomJsons(pool, geohashes)).join()}]`;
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
  const queue = createBoundedQueue({
    name: 'region',
    concurrency: 1,
    maxWaitingCount: MAX_QUEUED_REGIONS,
  });
  return Router().get(
    '/regions',
    async (request: GetRegionRequest, response) => {
      const regionJson = await queue.runTask(() =>
        getRegionJson(pool, tileService, request.query.geohash),
      );
      response.set('Cache-Control', 'no-cache');
      await sendCompressedJson(response, regionJson);
    },
  );
}
