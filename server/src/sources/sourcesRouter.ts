import {Router} from 'express';

import type {Queryable} from '../database/pool.js';
import {listImportedSources} from './sourceQueries.js';

export function createSourcesRouter(pool: Queryable): Router {
  return Router().get('/sources', async (_request, response) => {
    response.json({sources: await listImportedSources(pool)});
  });
}
