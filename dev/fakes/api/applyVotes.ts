import type {
  AttributeTally,
  ConfirmationRequest,
  Restroom,
} from '@/models/apiTypes';
import {ATTRIBUTES, findTally, isConfirmed} from '@/models/attributes';

export interface StoredConfirmation extends ConfirmationRequest {
  weight: number;
  createdAtMs: number;
}

export function getUtcDayStart(timeMs: number): string {
  return new Date(new Date(timeMs).setUTCHours(0, 0, 0, 0)).toISOString();
}

/** Adds a confirmation's votes to the tallies, or subtracts them when `sign` is -1. */
export function applyVotes(
  restroom: Restroom,
  {singleOcc, answers, weight, createdAtMs}: StoredConfirmation,
  sign: 1 | -1,
): Restroom {
  const votes = {...answers, singleOccupancy: singleOcc};
  const tallies = [...ATTRIBUTES]
    .sort()
    .flatMap((attribute): AttributeTally[] => {
      const tally = findTally(restroom, attribute);
      const yesChange = votes[attribute] === 'yes' ? sign : 0;
      const noChange = votes[attribute] === 'no' ? sign : 0;
      if (yesChange === 0 && noChange === 0) {
        return tally ? [tally] : [];
      }
      return [
        {
          attribute,
          yesWeight: (tally?.yesWeight ?? 0) + yesChange * weight,
          noWeight: (tally?.noWeight ?? 0) + noChange * weight,
          yesCount: (tally?.yesCount ?? 0) + yesChange,
          noCount: (tally?.noCount ?? 0) + noChange,
          lastConfirmedAt: getUtcDayStart(createdAtMs),
        },
      ];
    });
  const updated = {
    ...restroom,
    tallies: tallies.filter(({yesCount, noCount}) => yesCount + noCount > 0),
  };
  return {
    ...updated,
    singleOccConfirmed: isConfirmed(updated, 'singleOccupancy'),
  };
}
