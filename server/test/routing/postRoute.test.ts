import polylineCodec from '@googlemaps/polyline-codec';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {WALKING_SPEED_KMH} from '../../src/routing/costings.js';
import {getDistanceMeters} from '../../src/routing/distance.js';
import {
  createFootway,
  createStreet,
  type GridPoint,
  parsePoints,
  toCoordinates,
} from './osmFixtures.js';
import {
  createRouteRequest,
  createRoutingTestServer,
  getInstructions,
  type RoutingTestServer,
} from './routingTestServer.js';

// A 12 by 12 street grid from 1000,1000 to 2100,2100, large enough not to count as an island.
const GRID_LINES = Array.from({length: 12}, (_, index) => 1000 + index * 100);
const STEPS = {highway: 'steps', wheelchair: 'no'};
const WAYS = [
  ...GRID_LINES.map((north, index) =>
    createStreet(
      1 + index,
      `Row ${index} Street`,
      GRID_LINES.map(east => [east, north]),
    ),
  ),
  ...GRID_LINES.map((east, index) =>
    createStreet(
      21 + index,
      `Column ${index} Street`,
      GRID_LINES.map(north => [east, north]),
    ),
  ),
  createFootway(41, parsePoints('1500,1500 1600,1600'), STEPS),
  createFootway(42, parsePoints('1000,1100 992,1100'), STEPS),
  createFootway(43, parsePoints('992,1100 988,1100')),
  createFootway(44, parsePoints('1240,1030 1260,1030')),
  createFootway(45, parsePoints('4000,1000 4100,1000')),
  createFootway(46, parsePoints('1000,2000 950,2000 900,2000')),
  createFootway(47, parsePoints('950,2000 950,1950'), {footway: 'crossing'}),
  createStreet(48, 'Long Road', parsePoints('2100,2100 2100,9000')),
  createStreet(49, 'Long Road', parsePoints('2100,9000 2100,30000 2100,60000')),
];
const ORIGIN: GridPoint = [1020, 1000];
const ABOVE_STEPS: GridPoint = [988, 1100];
const ON_ISLAND_IN_BLOCK: GridPoint = [1250, 1030];
const ON_DISTANT_ISLAND: GridPoint = [4050, 1000];
const OUTSIDE_DATA: GridPoint = [9000, 1000];
const BEYOND_50_KM: GridPoint = [2100, 59_000];

let server: RoutingTestServer;

beforeAll(async () => {
  server = await createRoutingTestServer();
  await server.importPreparedRoads({ways: WAYS});
});
afterAll(() => server.close());

describe('a route', () => {
  it('lists each turn with the distance to the next', async () => {
    const {fastest} = await server.getRoutes(ORIGIN, [[1100, 1050]]);

    expect(fastest?.steps).toMatchObject([
      {
        maneuver: 'depart',
        instruction: 'Walk east on Row 0 Street.',
        distanceMeters: expect.closeTo(80, -1),
      },
      {
        maneuver: 'left',
        instruction: 'Turn left onto Column 1 Street.',
        distanceMeters: expect.closeTo(50, -1),
      },
      {maneuver: 'arrive', distanceMeters: 0},
    ]);
  });

  it('locates a turn on its precision 6 polyline', async () => {
    const {fastest} = await server.getRoutes(ORIGIN, [[1100, 1050]]);

    const points = polylineCodec.decode(fastest?.polyline ?? '', 6);
    const [lat = 0, lng = 0] =
      points[fastest?.steps[1]?.polylineIndex ?? 0] ?? [];
    expect(
      getDistanceMeters({lat, lng}, toCoordinates([1100, 1000])),
    ).toBeLessThan(1);
  });

  it('has no length when the origin is the destination', async () => {
    const {stepFree} = await server.getRoutes(ORIGIN, [[1100, 1050], ORIGIN]);

    expect(stepFree).toMatchObject({destinationIndex: 1, distanceMeters: 0});
  });

  it.each([
    ['fr', '1100,1050', 'Tournez à gauche dans Column 1 Street.'],
    ['es', '1100,1050', 'Gire a la izquierda hacia Column 1 Street.'],
    ['es', '960,2000', 'la vía peatonal'],
    ['es', '950,1960', 'el cruce peatonal'],
  ] as const)(
    'is translated to %s on the way to %s',
    async (language, destination, expectedText) => {
      const {fastest} = await server.getRoutes(
        ORIGIN,
        parsePoints(destination),
        {language},
      );

      expect(getInstructions(fastest)).toContain(expectedText);
    },
  );
});

describe('the choice of destination', () => {
  it('prefers less walking time to a shorter straight line', async () => {
    const {fastest} = await server.getRoutes(
      [1050, 1000],
      parsePoints('1050,1100 1200,1000'),
    );

    expect(fastest?.destinationIndex).toBe(1);
  });

  it('counts the walk from the last way to the destination', async () => {
    const {fastest} = await server.getRoutes(
      ORIGIN,
      parsePoints('1030,800 1150,1000'),
    );

    expect(fastest?.destinationIndex).toBe(1);
  });

  it('lists the durations of 20 destinations in request order', async () => {
    const destinations = Array.from({length: 20}, (_, index): GridPoint => [
      2050 - index * 50,
      1000,
    ]).with(14, OUTSIDE_DATA);
    const walkingMetersPerSecond = WALKING_SPEED_KMH / 3.6;

    const {fastest} = await server.getRoutes(ORIGIN, destinations);

    expect(fastest?.destinationDurationsSeconds).toEqual(
      destinations.map(point =>
        point === OUTSIDE_DATA
          ? null
          : expect.closeTo((point[0] - ORIGIN[0]) / walkingMetersPerSecond, -1),
      ),
    );
  });

  it('reaches a destination on a disconnected path from the nearest street', async () => {
    const {fastest} = await server.getRoutes(ORIGIN, [ON_ISLAND_IN_BLOCK]);

    expect(fastest?.distanceMeters).toBeCloseTo(230, -1);
  });

  it.each([
    ['outside the data', OUTSIDE_DATA],
    ['on a distant island', ON_DISTANT_ISLAND],
    ['beyond the distance limit', BEYOND_50_KM],
  ])('skips a destination %s', async (_, unreachablePoint) => {
    const {fastest} = await server.getRoutes(ORIGIN, [
      unreachablePoint,
      [1300, 1000],
      [1200, 1000],
    ]);

    expect(fastest).toMatchObject({
      destinationIndex: 2,
      destinationDurationsSeconds: [
        null,
        expect.any(Number),
        fastest?.durationSeconds,
      ],
    });
  });

  it.each([
    ['the origin is outside the data', OUTSIDE_DATA, ORIGIN],
    ['the only destination is outside the data', ORIGIN, OUTSIDE_DATA],
    ['the only destination is disconnected', ORIGIN, ON_DISTANT_ISLAND],
    ['a walk exceeds 50 km', ORIGIN, BEYOND_50_KM],
  ])('answers no_route when %s', async (_, origin, destination) => {
    const response = await server.postRoute(origin, [destination]);

    expect(response.body).toMatchObject({status: 422, code: 'no_route'});
  });
});

describe('the step-free variant', () => {
  it('leads to its own fastest destination', async () => {
    const {fastest, stepFree} = await server.getRoutes(
      [1490, 1500],
      parsePoints('1610,1600 1310,1500'),
    );

    expect([fastest?.destinationIndex, stepFree?.destinationIndex]).toEqual([
      0, 1,
    ]);
  });

  it('is omitted when only steps lead to the destination', async () => {
    const {stepFree} = await server.getRoutes(ORIGIN, [ABOVE_STEPS]);

    expect(stepFree).toBeUndefined();
  });

  it('starts beside the steps when the origin is on them', async () => {
    const {stepFree} = await server.getRoutes([1505, 1505], [[1300, 1500]]);

    expect(stepFree?.distanceMeters).toBeCloseTo(205, -1);
  });
});

describe('driving', () => {
  it('has no step-free variant', async () => {
    const {stepFree} = await server.getRoutes(ORIGIN, [[1300, 1000]], {
      mode: 'driving',
    });

    expect(stepFree).toBeUndefined();
  });

  it('ranks destinations beyond the walking limit', async () => {
    const {fastest} = await server.getRoutes(
      ORIGIN,
      [BEYOND_50_KM, [1300, 1000]],
      {mode: 'driving'},
    );

    expect(fastest).toMatchObject({
      destinationIndex: 1,
      destinationDurationsSeconds: [expect.any(Number), expect.any(Number)],
    });
  });

  it('is refused beyond 500 km', async () => {
    const response = await server.postRoute(ORIGIN, [[1020, 502_000]], {
      mode: 'driving',
    });

    expect(response.body).toMatchObject({
      code: 'no_route',
      detail: expect.stringContaining('500000 m'),
    });
  });
});

describe('a burst of long routes', () => {
  function startBurst() {
    const request = createRouteRequest(ORIGIN, [[2100, 40_000]]);
    return Promise.allSettled(
      Array.from({length: 20}, () => server.engine.findRoutes(request)),
    );
  }

  it('is refused beyond the queue limit', async () => {
    const results = await startBurst();

    expect(results.at(-1)).toMatchObject({
      reason: {code: 'service_unavailable'},
    });
  });

  it('does not displace a short route', async () => {
    const [, routes] = await Promise.all([
      startBurst(),
      server.engine.findRoutes(createRouteRequest(ORIGIN, [[1300, 1000]])),
    ]);

    expect(routes).toHaveLength(2);
  });
});
