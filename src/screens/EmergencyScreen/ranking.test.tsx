import {screen} from '@testing-library/react-native';

import {toCoordinates} from '@/models/geometry';

import {USER_POSITION} from '../../../test/builders';
import {
  advanceTime,
  openMap,
  pressAndWait,
  setUpFakeTimers,
} from '../../../test/fakeTimers';
import {ARCADE, createRestroomAt, MARKET} from '../../../test/gridPositions';
import {
  getRouteRequests,
  getSlatePin,
  startEmergency,
} from '../../../test/guidance';

setUpFakeTimers();

const RESTROOMS = [MARKET, ARCADE];
const BASEMENT = createRestroomAt('Postal Hall basement', 100, 50, {
  listedAttributes: {wheelchair: false},
});

/** ARCADE stays nearest in a straight line, and MARKET becomes fastest. */
async function openMapWithDetourToArcade(restrooms = RESTROOMS) {
  const services = await openMap({restrooms});
  services.apiClient.getRouteDelaySeconds = ({lat}) =>
    lat === ARCADE.lat ? 600 : 0;
  return services;
}

it('sends one request with every candidate', async () => {
  const services = await startEmergency({restrooms: RESTROOMS});

  expect(getRouteRequests(services)).toEqual([
    {
      origin: USER_POSITION,
      destinations: [ARCADE, MARKET].map(toCoordinates),
      mode: 'walking',
      language: 'en',
    },
  ]);
});

it('switches to the fastest candidate when the answer comes within 3 s', async () => {
  const {apiClient} = await openMapWithDetourToArcade();
  apiClient.network.latencyMs = 2900;

  await pressAndWait('Emergency');
  await advanceTime(2900);

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
});

it('keeps the nearest candidate, and fetches its route, when the answer takes over 3 s', async () => {
  const {apiClient} = await openMapWithDetourToArcade();
  apiClient.network.latencyMs = 3100;

  await pressAndWait('Emergency');
  await advanceTime(2 * 3100);

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Collins Street')).toBeOnTheScreen();
});

it('routes to the next candidate on Next nearest', async () => {
  await startEmergency({restrooms: RESTROOMS});

  await pressAndWait('Next nearest');

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
  expect(screen.getByText('Turn left onto Collins Street')).toBeOnTheScreen();
});

it('orders Next nearest by the times in a late answer', async () => {
  const {apiClient} = await openMapWithDetourToArcade([BASEMENT, ...RESTROOMS]);
  apiClient.network.latencyMs = 3100;
  await pressAndWait('Emergency');
  await advanceTime(3100);

  await pressAndWait('Next nearest');

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
});

it('returns to the first candidate after the last', async () => {
  await startEmergency({restrooms: RESTROOMS});

  await pressAndWait('Next nearest');
  await pressAndWait('Next nearest');

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
});

it('ranks again by driving time on Drive', async () => {
  const {apiClient} = await startEmergency({restrooms: RESTROOMS});
  apiClient.getRouteDelaySeconds = ({lat}, _variant, mode) =>
    mode === 'driving' && lat === ARCADE.lat ? 600 : 0;
  await advanceTime(10_000);

  await pressAndWait('Drive', 'radio');

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
});

it('chooses by step-free time for a profile that needs a flat threshold', async () => {
  const {apiClient} = await openMap({
    restrooms: RESTROOMS,
    profile: {needs: ['flatThreshold']},
  });
  apiClient.getRouteDelaySeconds = ({lat}, variant) =>
    variant === 'stepFree' && lat === ARCADE.lat ? null : 0;

  await pressAndWait('Emergency');

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
});

it('passes over a nearer restroom that a wheelchair cannot enter', async () => {
  await startEmergency({
    restrooms: [BASEMENT, ARCADE],
    profile: {needs: ['wheelchair']},
  });

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
  expect(screen.getByText('No mapped steps')).toBeOnTheScreen();
});

it('offers a restroom that a wheelchair cannot enter last, with a warning', async () => {
  await startEmergency({
    restrooms: [BASEMENT, ARCADE],
    profile: {needs: ['wheelchair']},
  });

  await pressAndWait('Next nearest');

  expect(getSlatePin('Postal Hall basement')).toBeOnTheScreen();
  expect(
    screen.getByText(/Your chair may not be able to get in/),
  ).toBeOnTheScreen();
});

it('ignores the category filter', async () => {
  await startEmergency({
    restrooms: RESTROOMS,
    subscription: 'active',
    storedValues: {
      categoryFilter: {roomTypes: ['family'], isOpenNowOnly: true},
    },
  });

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
});
