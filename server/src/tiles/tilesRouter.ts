import {type Request, Router} from 'express';

import type {TileStyle} from '../apiTypes.js';
import {ApiError} from '../http/ApiError.js';
import type {TileService} from './tileService.js';

/** A tile's address does not change with an import, so clients revalidate soon. */
const MAX_AGE_SECONDS = 300;

type GetTileRequest = Request<{
  style: TileStyle;
  z: string;
  x: string;
  y: string;
}>;

export function createTilesRouter(tileService: TileService): Router {
  return Router().get(
    '/tiles/:style/:z/:x/:y.png',
    async ({params}: GetTileRequest, response) => {
      const tile = {
        z: Number(params.z),
        x: Number(params.x),
        y: Number(params.y),
      };
      const tilesPerSide = 2 ** tile.z;
      if (tile.x >= tilesPerSide || tile.y >= tilesPerSide) {
        throw new ApiError(
          'invalid_request',
          `x and y must be less than ${tilesPerSide} at z ${tile.z}, received ${tile.x} and ${tile.y}`,
        );
      }
      const png = await tileService.getTile(params.style, tile);
      response
        .type('png')
        .set('Cache-Control', `public, max-age=${MAX_AGE_SECONDS}`)
        .set('Cross-Origin-Resource-Policy', 'cross-origin')
        .send(png);
    },
  );
}
