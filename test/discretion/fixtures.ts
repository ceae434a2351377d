import dayjs from 'dayjs';

import type {Restroom} from '@/models/apiTypes';

import {
  createHoursRange,
  createOfflineRegion,
  createPlace,
  createTally,
  createWeeklyHours,
} from '../builders';
import {
  createAddition,
  createClosedReport,
  createConfirmation,
} from '../contributionBuilders';
import type {TestOptions} from '../createTestServices';
import {createRestroomAt} from '../gridPositions';

/** Every field that a source or a visitor can write holds restroom words. */
export function createRevealingRestroom(
  northMeters: number,
  eastMeters: number,
  overrides: Partial<Restroom> = {},
): Restroom {
  return createRestroomAt(
    'Station Toilets and Washroom',
    northMeters,
    eastMeters,
    {
      entranceInstructions: 'The loo is past the urinals',
      hoursNote: 'Restroom stalls close at dusk',
      sourceName: 'National Public Toilet Map',
      // Open at every minute, so that no test depends on the clock, but editable day by day.
      hours: createWeeklyHours(
        [0, 1, 2, 3, 4, 5, 6].map(day =>
          createHoursRange(day, '06:00', '06:00', true),
        ),
      ),
      roomType: 'accessible',
      keyScheme: 'MLAK',
      keyScope: 'accessibleRoom',
      accessType: 'customersOnly',
      hasFee: true,
      listedAttributes: {wheelchair: true, shower: true},
      singleOccConfirmed: true,
      tallies: [
        createTally('singleOccupancy', 2),
        createTally('enclosedSink', 2),
      ],
      ...overrides,
    },
  );
}

/** Within the radius for confirming details. Its neutral name is "Place A01". */
export const RESTROOM = createRevealingRestroom(100, 60, {
  id: '00000000-0000-4000-8000-000000000a01',
});

export const SOCIAL_DISCRETION_OPTIONS = {
  subscription: 'active',
  profile: {
    socialDiscretion: true,
    keyScheme: 'MLAK',
    needs: ['wheelchair', 'enclosedSink', 'shower'],
  },
  restrooms: [RESTROOM],
  places: [createPlace()],
  storedValues: {
    isSpeechEnabled: true,
    offlineRegions: [createOfflineRegion()],
  },
} satisfies TestOptions;

export const FIRST_RUN: TestOptions = {
  storedValues: {hasCompletedFirstRun: false},
};

export const CLOSED_AND_INACCESSIBLE: TestOptions = {
  restrooms: [
    {
      ...RESTROOM,
      closedReports: 3,
      reportedClosedUntil: dayjs().add(20, 'day').toISOString(),
      tallies: [createTally('wheelchair', 0, 2)],
    },
  ],
};

const duplicateAddition = createAddition(RESTROOM);

/** The server refuses each item, and each is named "Depot Loo". */
export const REFUSED_CONTRIBUTIONS: TestOptions = {
  storedValues: {
    contributionQueue: [
      duplicateAddition,
      createConfirmation(duplicateAddition.id),
      createClosedReport('unknown-restroom'),
    ],
  },
};
