import {screen} from '@testing-library/react-native';

import type {Profile} from '@/atoms/profile';

import {createTally} from '../../../test/builders';
import {openMap, pressAndWait, setUpFakeTimers} from '../../../test/fakeTimers';
import {ARCADE, createRestroomAt, MARKET} from '../../../test/gridPositions';
import {reportFix} from '../../../test/guidance';

setUpFakeTimers();

/** Each profile below ranks these differently. */
const RESTROOMS = [
  createRestroomAt('Postal Hall basement', 80, 40, {
    listedAttributes: {wheelchair: false},
  }),
  createRestroomAt('Wool Exchange foyer', 120, 40, {
    keyScheme: 'MLAK',
    keyScope: 'accessibleRoom',
  }),
  createRestroomAt('Paperbark Café', 160, 40, {
    tallies: [createTally('powerChair', 0, 2)],
  }),
  ARCADE,
  MARKET,
];

async function recordRequests(profile: Partial<Profile>) {
  const services = await openMap({restrooms: RESTROOMS, profile});
  services.apiClient.getRouteDelaySeconds = ({lat}, variant) =>
    variant === 'stepFree' && lat === RESTROOMS[0]?.lat ? 100 : 0;
  await pressAndWait('Emergency');
  await pressAndWait('Next nearest');
  await pressAndWait(/^Avoid steps/, 'switch');
  await reportFix(services, 0, -150);
  await reportFix(services, 0, -155);
  await pressAndWait('Drive', 'radio');
  screen.unmount();
  return services.apiClient.network.requests;
}

it.each<Partial<Profile>>([
  {needs: ['wheelchair']},
  {needs: ['wheelchair', 'shower'], keyScheme: 'MLAK'},
  {needs: ['powerChair']},
  {needs: ['flatThreshold']},
])('sends the same requests for %j as for an empty profile', async profile => {
  const expectedRequests = await recordRequests({});

  expect(await recordRequests(profile)).toEqual(expectedRequests);
});
