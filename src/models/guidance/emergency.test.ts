import {
  createHoursRange,
  createRestroom,
  createTally,
  createWeeklyHours,
  offsetPosition,
  USER_POSITION,
} from '../../../test/builders';
import type {Attribute, KeyScheme, Restroom} from '../apiTypes';
import {isChairExcluded, selectEmergencyCandidates} from './emergency';

/** Monday at 10 pm in Melbourne. */
const NOW_MS = Date.parse('2026-06-01T22:00:00+10:00');
const OFFICE_HOURS = createWeeklyHours([createHoursRange(1, '09:00', '17:00')]);
const REPORTED_CLOSED = {reportedClosedUntil: '2026-06-20T00:00:00Z'};

describe('selectEmergencyCandidates', () => {
  const fartherRestroom = createRestroom(offsetPosition(900));
  const selectCandidates = (
    restrooms: Restroom[],
    userKey: KeyScheme = 'none',
  ) =>
    selectEmergencyCandidates(restrooms, USER_POSITION, {
      userKey,
      nowMs: NOW_MS,
    });

  it.each<[string, Partial<Restroom>, KeyScheme]>([
    ['locked when the user has no key', {keyScheme: 'MLAK'}, 'none'],
    ['locked to another key', {keyScheme: 'MLAK'}, 'RADAR'],
    ['reported closed', REPORTED_CLOSED, 'none'],
    ['closed by its hours', {hours: OFFICE_HOURS}, 'none'],
    [
      'closed by its hours although the user has its key',
      {hours: OFFICE_HOURS, keyScheme: 'MLAK'},
      'MLAK',
    ],
    [
      'open after hours to another key',
      {hours: OFFICE_HOURS, afterHoursKeyScheme: 'MLAK'},
      'RADAR',
    ],
  ])('omits a restroom that is %s', (_description, overrides, userKey) => {
    expect(
      selectCandidates([createRestroom(overrides), fartherRestroom], userKey),
    ).toEqual([fartherRestroom]);
  });

  it.each<[string, Partial<Restroom>, KeyScheme]>([
    ['the user’s key', {keyScheme: 'MLAK'}, 'MLAK'],
    [
      'a key for the accessible room only',
      {keyScheme: 'MLAK', keyScope: 'accessibleRoom'},
      'none',
    ],
    [
      'the user’s key after hours',
      {hours: OFFICE_HOURS, afterHoursKeyScheme: 'MLAK'},
      'MLAK',
    ],
    ['unknown hours', {hours: null}, 'none'],
    [
      'an expired closed report',
      {reportedClosedUntil: '2026-05-01T00:00:00Z'},
      'none',
    ],
  ])('keeps a restroom with %s', (_description, overrides, userKey) => {
    const restroom = createRestroom(overrides);
    expect(selectCandidates([fartherRestroom, restroom], userKey)).toEqual([
      restroom,
      fartherRestroom,
    ]);
  });

  it('returns closed restrooms when only locked ones remain', () => {
    const closedRestroom = createRestroom(REPORTED_CLOSED);
    expect(
      selectCandidates([createRestroom({keyScheme: 'MLAK'}), closedRestroom]),
    ).toEqual([closedRestroom]);
  });

  it('returns the 20 nearest, nearest first', () => {
    const restrooms = Array.from({length: 25}, (_, index) =>
      createRestroom(offsetPosition(100 + index)),
    );
    expect(selectCandidates([...restrooms].reverse())).toEqual(
      restrooms.slice(0, 20),
    );
  });

  it('omits restrooms beyond 50 km', () => {
    const restroomInRange = createRestroom(offsetPosition(49_900));
    expect(
      selectCandidates([
        createRestroom(offsetPosition(50_100)),
        restroomInRange,
      ]),
    ).toEqual([restroomInRange]);
  });
});

describe('isChairExcluded', () => {
  const LISTED_MISSING = {listedAttributes: {wheelchair: false}};

  it.each<[boolean, Attribute, string, Partial<Restroom>]>([
    [false, 'wheelchair', 'access is unknown', {}],
    [
      true,
      'wheelchair',
      'access is absent',
      {tallies: [createTally('wheelchair', 0, 2)]},
    ],
    [true, 'wheelchair', 'access is listed as missing', LISTED_MISSING],
    [
      false,
      'wheelchair',
      'visitors contradict the listing',
      {...LISTED_MISSING, tallies: [createTally('wheelchair', 2)]},
    ],
    [
      true,
      'wheelchair',
      'the accessible room needs another key',
      {keyScheme: 'MLAK', keyScope: 'accessibleRoom'},
    ],
    [
      false,
      'wheelchair',
      'the user’s key opens the accessible room',
      {keyScheme: 'RADAR', keyScope: 'accessibleRoom'},
    ],
    [
      false,
      'wheelchair',
      'only power-chair access is absent',
      {tallies: [createTally('powerChair', 0, 2)]},
    ],
    [
      true,
      'powerChair',
      'access is absent',
      {tallies: [createTally('powerChair', 0, 2)]},
    ],
    [
      true,
      'powerChair',
      'wheelchair access is listed as missing',
      LISTED_MISSING,
    ],
    [
      false,
      'powerChair',
      'access is confirmed',
      {...LISTED_MISSING, tallies: [createTally('powerChair', 2)]},
    ],
    [
      false,
      'flatThreshold',
      'wheelchair access is listed as missing',
      LISTED_MISSING,
    ],
  ])(
    'returns %s for the need %s when %s',
    (expectedResult, need, _description, overrides) => {
      expect(
        isChairExcluded(createRestroom(overrides), [need], {
          userKey: 'RADAR',
          nowMs: NOW_MS,
        }),
      ).toBe(expectedResult);
    },
  );
});
