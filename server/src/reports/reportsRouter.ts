import {Router} from 'express';
import type {Pool} from 'pg';

import type {ClosedReportRequest} from '../apiTypes.js';
import {sendContributionResult} from '../contributions/sendContributionResult.js';
import type {JsonRequest} from '../http/JsonRequest.js';
import {addClosedReport} from './addClosedReport.js';

export function createReportsRouter(pool: Pool): Router {
  return Router().post(
    '/restrooms/:id/closed-reports',
    async (
      {params, body}: JsonRequest<ClosedReportRequest, {id: string}>,
      response,
    ) => {
      const result = await addClosedReport(pool, params.id, body, new Date());
      sendContributionResult(response, result);
    },
  );
}
