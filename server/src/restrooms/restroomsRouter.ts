import {type Request, Router} from 'express';
import type {Pool} from 'pg';

import type {AddRestroomRequest} from '../apiTypes.js';
import {sendContributionResult} from '../contributions/sendContributionResult.js';
import type {JsonRequest} from '../http/JsonRequest.js';
import {sendCompressedJson} from '../http/sendCompressedJson.js';
import {addRestroom} from './addRestroom.js';
import {encodeRestroomList} from './encodeRestroomList.js';
import {getRestroomJsons} from './restroomQueries.js';

type GetRestroomsRequest = Request<object, Buffer, never, {geohash: string[]}>;

export function createRestroomsRouter(
  pool: Pool,
  supportedCountries: readonly string[],
): Router {
  const router = Router();

  router.get('/restrooms', async (request: GetRestroomsRequest, response) => {
    const restroomJsons = await getRestroomJsons(pool, request.query.geohash);
    response.set('Cache-Control', 'no-cache');
    await sendCompressedJson(response, encodeRestroomList(restroomJsons));
  });

  router.post(
    '/restrooms',
    async (request: JsonRequest<AddRestroomRequest>, response) => {
      const result = await addRestroom(pool, request.body, supportedCountries);
      sendContributionResult(response, result);
    },
  );

  return router;
}
