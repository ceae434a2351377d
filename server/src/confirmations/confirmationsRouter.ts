import {Router} from 'express';
import type {Pool} from 'pg';

import type {ConfirmationRequest} from '../apiTypes.js';
import {sendContributionResult} from '../contributions/sendContributionResult.js';
import type {JsonRequest} from '../http/JsonRequest.js';
import {addConfirmation} from './addConfirmation.js';

export function createConfirmationsRouter(pool: Pool): Router {
  return Router().post(
    '/confirmations',
    async ({body}: JsonRequest<ConfirmationRequest>, response) => {
      const result = await addConfirmation(pool, body, new Date());
      sendContributionResult(response, result);
    },
  );
}
