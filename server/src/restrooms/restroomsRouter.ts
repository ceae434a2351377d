import {type Request, Router} from 'express';
import type {Pool} from 'pg';

import {getRestroomsJson} from './restroomQueries.js';

type GetRestroomsRequest = Request<object, string, never, {geohash: string[]}>;

export function createRestroomsRouter(pool: Pool): Router {
  return Router().get(
    '/restrooms',
    async (request: GetRestroomsRequest, response) => {
      const restroomsJson = await getRestroomsJson(pool, request.query.geohash);
      response
        .type('json')
        .set('Cache-Control', 'no-cache')
        .send(`{"restrooms":${restroomsJson}}`);
    },
  );
}
