import {Router} from 'express';
import type {Pool} from 'pg';

import {ApiError} from '../http/ApiError.js';

export function createHealthRouter(pool: Pool): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('SELECT').catch(() => {
      throw new ApiError('service_unavailable', 'the database does not answer');
    });
    response.set('Cache-Control', 'no-store').json({status: 'ok'});
  });
}
