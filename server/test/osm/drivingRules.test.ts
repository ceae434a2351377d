import {expect, it} from 'vitest';

import type {TravelMode} from '../../src/apiTypes.js';
import {
  createStreet,
  type OsmFixture,
  parsePoints,
} from '../routing/osmFixtures.js';
import {startRoutingTestServer} from '../routing/routingTestServer.js';

//        B
//        +----+
// Short  |    |  Detour
//   A----+----+
const START_STREET = createStreet(1, 'Start Street', parsePoints('0,0 100,0'));
const SHORT_STREET = createStreet(
  2,
  'Short Street',
  parsePoints('100,0 100,100'),
);
const DETOUR_STREET = createStreet(
  3,
  'Detour Street',
  parsePoints('100,0 400,0 400,100 100,100'),
);
const END_STREET = createStreet(
  4,
  'End Street',
  parsePoints('100,100 100,200'),
);
const OPEN_WAYS = [START_STREET, SHORT_STREET, DETOUR_STREET, END_STREET];
const ONE_WAY_STREET = createStreet(
  2,
  'Short Street',
  parsePoints('100,100 100,0'),
  {oneway: 'yes'},
);
const ONE_WAY_CITY = {
  ways: [START_STREET, ONE_WAY_STREET, DETOUR_STREET, END_STREET],
};

const SHORT_ROUTE_METERS = 280;
const DETOUR_METERS = 880;

async function getRouteMeters(fixture: OsmFixture, mode: TravelMode) {
  const server = await startRoutingTestServer();
  await server.importExtract(fixture);
  const {fastest} = await server.getRoutes([10, 0], [[100, 190]], {mode});
  return fastest?.distanceMeters;
}

it('drives the short street when nothing forbids it', async () => {
  expect(await getRouteMeters({ways: OPEN_WAYS}, 'driving')).toBeCloseTo(
    SHORT_ROUTE_METERS,
    -1,
  );
});

it('does not drive against a one-way street', async () => {
  expect(await getRouteMeters(ONE_WAY_CITY, 'driving')).toBeCloseTo(
    DETOUR_METERS,
    -1,
  );
});

it('walks against a one-way street', async () => {
  expect(await getRouteMeters(ONE_WAY_CITY, 'walking')).toBeCloseTo(
    SHORT_ROUTE_METERS,
    -1,
  );
});

it('obeys a turn restriction', async () => {
  const city: OsmFixture = {
    ways: OPEN_WAYS,
    turnRestriction: {
      from: START_STREET,
      via: [100, 0],
      to: SHORT_STREET,
      restriction: 'no_left_turn',
    },
  };

  expect(await getRouteMeters(city, 'driving')).toBeCloseTo(DETOUR_METERS, -1);
});
