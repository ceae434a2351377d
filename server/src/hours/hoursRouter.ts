import {Router} from 'express';
import type {Pool} from 'pg';

import type {HoursRequest} from '../apiTypes.js';
import type {JsonRequest} from '../http/JsonRequest.js';
import {editHours} from './editHours.js';

export function createHoursRouter(pool: Pool): Router {
  return Router().put(
    '/restrooms/:id/hours',
    async (
      {params, body}: JsonRequest<HoursRequest, {id: string}>,
      response,
    ) => {
      const {restroom} = await editHours(pool, params.id, body, new Date());
      response.json({restroom});
    },
  );
}
