import {
  ARCADE,
  createRestroomAt,
  getGridPosition,
  MARKET,
} from '../../../test/gridPositions';
import type {Restroom} from '../apiTypes';
import {MS_PER_MINUTE} from '../localTime';
import {
  ALL_PROFILE_PREFERENCES,
  createRoutePreferences,
} from './destinationRanking';
import {createTrip} from './trip';
import {
  hasResumedElsewhere,
  mergeCandidates,
  shouldReplaceCandidates,
} from './tripRestart';

const ORIGIN = {...getGridPosition(0, 0), accuracyMeters: 10, timestampMs: 0};
const BASEMENT = createRestroomAt('Postal Hall basement', 100, 0, {
  listedAttributes: {wheelchair: false},
});

function createWalkingTrip(candidates: Restroom[]) {
  return createTrip(
    {
      mode: 'walking',
      preferences: createRoutePreferences([], 'none'),
      allProfilePreferences: ALL_PROFILE_PREFERENCES,
    },
    candidates,
    ORIGIN,
    0,
  );
}

describe('hasResumedElsewhere', () => {
  it.each([
    {gapMinutes: 10, distanceMeters: 500, expected: true},
    {gapMinutes: 9, distanceMeters: 500, expected: false},
    {gapMinutes: 60, distanceMeters: 55, expected: false},
  ])(
    'returns $expected for a fix $distanceMeters m away after $gapMinutes min',
    ({gapMinutes, distanceMeters, expected}) => {
      const fix = {
        ...ORIGIN,
        ...getGridPosition(distanceMeters, 0),
        timestampMs: gapMinutes * MS_PER_MINUTE,
      };

      expect(hasResumedElsewhere(createWalkingTrip([ARCADE]), fix)).toBe(
        expected,
      );
    },
  );
});

describe('shouldReplaceCandidates after the destination is fixed', () => {
  it.each<[boolean, string, Restroom[], Restroom[]]>([
    [true, 'the destination', [ARCADE, MARKET], [MARKET]],
    [
      true,
      'only a wheelchair profile’s destination',
      [BASEMENT, ARCADE, MARKET],
      [BASEMENT, MARKET],
    ],
    [false, 'nothing', [ARCADE, MARKET], [ARCADE, MARKET]],
    [false, 'a destination beyond the farthest of them', [MARKET], [ARCADE]],
  ])(
    'returns %s when the candidates omit %s',
    (expected, _description, tripCandidates, candidates) => {
      expect(
        shouldReplaceCandidates(
          createWalkingTrip(tripCandidates),
          candidates,
          MS_PER_MINUTE,
        ),
      ).toBe(expected);
    },
  );
});

describe('mergeCandidates', () => {
  it('takes the newer data of a candidate', () => {
    const updatedArcade = {...ARCADE, listedAttributes: {wheelchair: false}};

    const trip = mergeCandidates(createWalkingTrip([ARCADE]), [updatedArcade]);

    expect(trip.candidates).toEqual([updatedArcade]);
  });

  it('drops a withdrawn candidate', () => {
    const trip = mergeCandidates(
      createWalkingTrip([BASEMENT, ARCADE, MARKET]),
      [BASEMENT, MARKET],
    );

    expect(trip.candidates).toEqual([BASEMENT, MARKET]);
  });
});
