import {v4 as createUuid} from 'uuid';

import type {Coordinates} from '@/models/apiTypes';
import type {
  AttributeAnswers,
  Contribution,
  ContributionContent,
} from '@/models/contributions';
import type {NewRestroom} from '@/models/newRestroom';

export function createNewRestroom(
  {lat, lng}: Coordinates,
  overrides: Partial<NewRestroom> = {},
): NewRestroom {
  return {
    lat,
    lng,
    name: 'Depot Loo',
    roomType: 'unknown',
    keyScheme: 'none',
    listedAttributes: {},
    ...overrides,
  };
}

function createContribution(
  restroomId: string,
  content: ContributionContent,
  id = createUuid(),
): Contribution {
  return {
    ...content,
    id,
    restroom: {id: restroomId, name: 'Depot Loo'},
    createdAtMs: Date.now(),
  };
}

export function createAddition(position: Coordinates): Contribution {
  const id = createUuid();
  return createContribution(
    id,
    {kind: 'newRestroom', fields: createNewRestroom(position)},
    id,
  );
}

export function createConfirmation(
  restroomId: string,
  answers: AttributeAnswers = {wheelchair: 'yes'},
): Contribution {
  return createContribution(restroomId, {kind: 'confirmation', answers});
}

export function createClosedReport(restroomId: string): Contribution {
  return createContribution(restroomId, {
    kind: 'closedReport',
    reason: 'closed',
  });
}

export function createHoursEdit(
  restroomId: string,
  close = '17:00',
): Contribution {
  return createContribution(restroomId, {
    kind: 'hours',
    days: [{day: 1, open: '09:00', close, overnight: false}],
  });
}
