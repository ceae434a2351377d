import {act, screen} from '@testing-library/react-native';

import type {Profile} from '@/atoms/profile';
import {ATTRIBUTES} from '@/models/attributes';

import {
  createConfirmedRestroom,
  createRestroom,
  offsetPosition,
} from '../builders';
import type {TestServices} from '../createTestServices';
import {
  advanceTime,
  openMap,
  pressAndWait,
  setUpFakeTimers,
} from '../fakeTimers';
import {openDetail} from '../renderApp';

const PROFILE_PATTERN = new RegExp(
  [
    ...ATTRIBUTES,
    'needs',
    'keyScheme',
    'MLAK',
    'discreet',
    'socialDiscretion',
  ].join('|'),
  'i',
);

const restrooms = [
  createConfirmedRestroom(['wheelchair']),
  createRestroom({name: 'Market Lane', ...offsetPosition(300, 120)}),
];

setUpFakeTimers();

async function browseAndNavigate({map}: TestServices): Promise<void> {
  await pressAndWait(/^(Emergency|Nearest)$/);
  await pressAndWait('End');
  await openDetail();
  await pressAndWait(/^Navigate/);
  await pressAndWait('End');
  await pressAndWait('Back');
  act(() => map.panTo(offsetPosition(20_000, 90)));
  await advanceTime();
}

async function recordRequests(profile: Partial<Profile>) {
  const services = await openMap({restrooms, profile});
  await browseAndNavigate(services);
  screen.unmount();
  return services.apiClient.network.requests;
}

it('check 11: sends no profile field while the user edits the profile and browses', async () => {
  const services = await openMap({restrooms, profile: {keyScheme: 'MLAK'}});

  await pressAndWait('Settings');
  await pressAndWait(/^My needs/);
  await pressAndWait('Wheelchair access', 'switch');
  await pressAndWait('Done');
  await pressAndWait('Discreet mode', 'switch');
  await pressAndWait('Back');
  await browseAndNavigate(services);

  const {requests} = services.apiClient.network;
  expect(new Set(requests.map(({method}) => method))).toEqual(
    new Set(['getRestrooms', 'getRoutes']),
  );
  expect(requests.map(({payload}) => payload).join()).not.toMatch(
    PROFILE_PATTERN,
  );
});

it('sends byte-identical requests for two different profiles', async () => {
  const requestsWithoutNeeds = await recordRequests({});
  const requestsWithNeeds = await recordRequests({
    needs: [...ATTRIBUTES],
    keyScheme: 'RADAR',
    discreet: true,
  });

  expect(
    requestsWithoutNeeds.filter(({method}) => method === 'getRoutes'),
  ).toHaveLength(2);
  expect(requestsWithNeeds).toEqual(requestsWithoutNeeds);
});
