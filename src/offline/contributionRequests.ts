import {match} from 'ts-pattern';

import type {ApiClient} from '@/api/ApiClient';
import type {Restroom} from '@/models/apiTypes';
import type {Contribution} from '@/models/contributions';

export function sendContributionRequest(
  apiClient: ApiClient,
  contribution: Contribution,
  installId: string,
): Promise<Restroom> {
  const {id} = contribution;
  const restroomId = contribution.restroom.id;
  return match(contribution)
    .with({kind: 'newRestroom'}, ({fields}) =>
      apiClient.addRestroom({id, installId, ...fields}),
    )
    .with(
      {kind: 'confirmation'},
      ({answers: {singleOccupancy = 'unsure', ...answers}}) =>
        apiClient.submitConfirmation({
          id,
          installId,
          restroomId,
          singleOcc: singleOccupancy,
          answers,
        }),
    )
    .with({kind: 'closedReport'}, ({reason}) =>
      apiClient.reportClosed(restroomId, {id, installId, reason}),
    )
    .with({kind: 'hours'}, ({days}) =>
      apiClient.updateHours(restroomId, {id, installId, days}),
    )
    .exhaustive();
}
