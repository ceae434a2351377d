import polyline from '@mapbox/polyline';

import {getGridPosition, type GridPoint} from '../../../test/gridPositions';
import type {Maneuver} from '../apiTypes';
import {createRoutePath, type RoutePath} from './routePath';
import {
  findNextStep,
  getRemainingMeters,
  getRemainingSeconds,
  getRouteProgress,
  isOffRoute,
  type RouteProgress,
} from './routeProgress';

/** A path of 100 s with one maneuver at each of `points`. */
function createPath(
  points: GridPoint[],
  maneuvers: Maneuver[],
  destination: GridPoint,
): RoutePath {
  const coordinates = points.map(point => getGridPosition(...point));
  return createRoutePath(
    {
      variant: 'fastest',
      destinationIndex: 0,
      destinationDurationsSeconds: [100],
      distanceMeters: 0,
      durationSeconds: 100,
      polyline: polyline.encode(
        coordinates.map(({lat, lng}) => [lat, lng]),
        6,
      ),
      steps: maneuvers.map((maneuver, polylineIndex) => ({
        maneuver,
        polylineIndex,
        instruction: maneuver,
        distanceMeters: 0,
      })),
    },
    getGridPosition(0, 0),
    getGridPosition(...destination),
  );
}

function replayTrace(path: RoutePath, ...trace: GridPoint[]): RouteProgress {
  return trace.reduce(
    (progress, point) =>
      getRouteProgress(path, getGridPosition(...point), progress),
    getRouteProgress(path, getGridPosition(0, 0), null),
  );
}

const CORNER_POINTS: GridPoint[] = [
  [0, 0],
  [300, 0],
  [300, 100],
];
const CORNER_MANEUVERS: Maneuver[] = ['depart', 'right', 'arrive'];
const CORNER_PATH = createPath(CORNER_POINTS, CORNER_MANEUVERS, [300, 100]);

it('measures the remaining distance along the route', () => {
  expect(getRemainingMeters(replayTrace(CORNER_PATH, [100, 10]))).toBeCloseTo(
    300,
    0,
  );
});

it('scales the duration to the remaining distance', () => {
  expect(getRemainingSeconds(replayTrace(CORNER_PATH, [100, 0]))).toBeCloseTo(
    75,
    0,
  );
});

it.each([
  [49, false],
  [51, true],
])(
  'reports a deviation of %d m as off route: %s',
  (eastMeters, expectedResult) => {
    expect(isOffRoute(replayTrace(CORNER_PATH, [100, eastMeters]))).toBe(
      expectedResult,
    );
  },
);

it('does not bring back a turn when a noisy fix falls just before it', () => {
  expect(
    findNextStep(replayTrace(CORNER_PATH, [300, 8], [292, 0]))?.maneuver,
  ).toBe('arrive');
});

it('brings back a turn when the user walks back past it', () => {
  expect(
    findNextStep(replayTrace(CORNER_PATH, [300, 8], [260, 0]))?.maneuver,
  ).toBe('right');
});

it('stays on the outward side of a road that the route returns along', () => {
  const path = createPath(
    [
      [0, 0],
      [300, 0],
      [300, 15],
      [0, 15],
    ],
    ['depart', 'uTurn', 'right', 'arrive'],
    [0, 15],
  );
  expect(replayTrace(path, [50, 12]).traveledMeters).toBeCloseTo(50, 0);
});

it('keeps the user on route between the end of the mapped way and the destination', () => {
  const progress = replayTrace(
    createPath(CORNER_POINTS, CORNER_MANEUVERS, [300, 250]),
    [300, 200],
  );
  expect(isOffRoute(progress)).toBe(false);
  expect(findNextStep(progress)).toBeUndefined();
});

it('accepts a route of zero length', () => {
  expect(
    getRemainingMeters(
      replayTrace(
        createPath(
          [
            [0, 0],
            [0, 0],
          ],
          ['depart', 'arrive'],
          [0, 0],
        ),
        [5, 5],
      ),
    ),
  ).toBeCloseTo(0, 0);
});
