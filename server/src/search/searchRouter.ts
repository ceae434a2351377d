import {type Request, Router} from 'express';
import type {Pool} from 'pg';

import type {Place} from '../apiTypes.js';
import {searchPlaces} from './searchPlaces.js';

type SearchRequest = Request<
  object,
  {places: Place[]},
  never,
  {q: string; geohash?: string}
>;

export function createSearchRouter(pool: Pool): Router {
  return Router().get('/search', async (request: SearchRequest, response) => {
    const {q, geohash} = request.query;
    response.json({places: await searchPlaces(pool, q, geohash)});
  });
}
