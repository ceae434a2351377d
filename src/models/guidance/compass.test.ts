import {offsetPosition, USER_POSITION} from '../../../test/builders';
import {
  getBearingDegrees,
  getCompassPoint,
  getRelativeDirection,
  getTrueHeading,
  unwrapAngle,
} from './compass';

it('measures a westward bearing as a positive angle', () => {
  expect(
    getBearingDegrees(USER_POSITION, offsetPosition(100, 270)),
  ).toBeCloseTo(270);
});

describe('getTrueHeading', () => {
  beforeEach(() => jest.useFakeTimers({now: Date.UTC(2025, 0)}));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['Melbourne', {lat: -37.82, lng: 144.97}, 12],
    ['Vancouver', {lat: 49.28, lng: -123.12}, 15.5],
    ['New York', {lat: 40.71, lng: -74.01}, 347.5],
  ])('corrects magnetic north in %s', (_city, position, expectedDegrees) => {
    expect(getTrueHeading(0, position)).toBeCloseTo(expectedDegrees, 0);
  });
});

it.each([
  [22, 'north'],
  [23, 'northEast'],
  [180, 'south'],
  [337, 'northWest'],
  [338, 'north'],
])('names a bearing of %d degrees %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint);
});

it.each([
  [5, 355, 'ahead'],
  [0, 90, 'left'],
  [0, 270, 'right'],
  [90, 270, 'behind'],
])(
  'describes bearing %d at heading %d as %s',
  (bearing, heading, expectedDirection) => {
    expect(getRelativeDirection(bearing, heading)).toBe(expectedDirection);
  },
);

it.each([
  [350, 10, 370],
  [10, 350, -10],
  [725, 0, 720],
])(
  'turns from %d to %d degrees the short way',
  (fromDegrees, toDegrees, expectedDegrees) => {
    expect(unwrapAngle(fromDegrees, toDegrees)).toBe(expectedDegrees);
  },
);
