import type {Response} from 'express';

import type {ContributionResult} from './applyContribution.js';

export function sendContributionResult(
  response: Response,
  {restroom, isNew}: ContributionResult,
): void {
  response.status(isNew ? 201 : 200).json({restroom});
}
