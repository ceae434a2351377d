import {Router} from 'express';

import type {Queryable} from '../database/pool.js';
import {sendCompressedJson} from '../http/sendCompressedJson.js';
import {listImportedSources} from './sourceQueries.js';

export function createSourcesRouter(pool: Queryable): Router {
  return Router().get('/sources', async (_request, response) => {
    const sources = await listImportedSources(pool);
    await sendCompressedJson(response, JSON.stringify({sources}));
  });
}
