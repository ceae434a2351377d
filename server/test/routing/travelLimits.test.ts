import {expect, it} from 'vitest';

import {createTrip, isLongTrip} from '../../src/routing/travelLimits.js';

const KM_PER_DEGREE = 111.2;

it.each([
  {distancesKm: [4], isLong: false},
  {distancesKm: [6], isLong: true},
  {distancesKm: [1, 9], isLong: false},
  {distancesKm: [1, 11], isLong: true},
])(
  'isLongTrip is $isLong for destinations $distancesKm km away',
  ({distancesKm, isLong}) => {
    const trip = createTrip({
      origin: {lat: 0, lng: 0},
      destinations: distancesKm.map(km => ({lat: km / KM_PER_DEGREE, lng: 0})),
      mode: 'walking',
    });

    expect(isLongTrip(trip)).toBe(isLong);
  },
);
