import {type Request, Router} from 'express';
import type {Pool} from 'pg';

import {sendCompressedJson} from '../http/sendCompressedJson.js';
import {searchPlaces} from './searchPlaces.js';

type SearchRequest = Request<
  object,
  Buffer,
  never,
  {q: string; geohash?: string}
>;

export function createSearchRouter(pool: Pool): Router {
  return Router().get('/search', async (request: SearchRequest, response) => {
    const {q, geohash} = request.query;
    const places = await searchPlaces(pool, q, geohash);
    await sendCompressedJson(response, JSON.stringify({places}));
  });
}
