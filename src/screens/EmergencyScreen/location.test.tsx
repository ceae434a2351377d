import {act, screen} from '@testing-library/react-native';

import {
  advanceTime,
  openMap,
  pressAndWait,
  setUpFakeTimers,
} from '../../../test/fakeTimers';
import {ARCADE, MARKET} from '../../../test/gridPositions';
import {
  getRouteRequests,
  getSlatePin,
  reportFix,
  startEmergency,
} from '../../../test/guidance';

setUpFakeTimers();

const restrooms = [ARCADE, MARKET];
const HOUR_MS = 3_600_000;

it.each(['notAsked', 'denied'] as const)(
  'prompts once and starts when access is %s',
  async locationAccess => {
    const {location} = await startEmergency({restrooms, locationAccess});

    expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
    expect(location.promptCount).toBe(1);
  },
);

it('prompts again only on request after a refusal', async () => {
  const {location} = await openMap({restrooms, locationAccess: 'notAsked'});
  location.promptAnswer = 'denied';
  await pressAndWait('Emergency');
  location.promptAnswer = 'precise';

  await pressAndWait('Allow location');

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
  expect(location.promptCount).toBe(2);
});

it.each([
  ['blocked', /turned off for Alcove/],
  ['servicesOff', /turned off on this phone/],
] as const)(
  'explains and opens Settings when access is %s',
  async (locationAccess, expectedMessage) => {
    const {location} = await startEmergency({restrooms, locationAccess});

    await pressAndWait('Open Settings');

    expect(
      screen.getByText('Enable location to find nearest'),
    ).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(location.settingsOpenCount).toBe(1);
  },
);

it('starts when location services are switched on outside the app', async () => {
  const {location} = await startEmergency({
    restrooms,
    locationAccess: 'servicesOff',
  });

  location.setAccess('precise');

  expect(
    await screen.findByRole('header', {name: 'Collins Arcade'}),
  ).toBeOnTheScreen();
});

it('stops when location services are switched off on the way', async () => {
  const {location} = await startEmergency({restrooms});

  await act(async () => location.setAccess('servicesOff'));

  expect(screen.getByText('Enable location to find nearest')).toBeOnTheScreen();
});

describe('with approximate access', () => {
  it('guides with a warning', async () => {
    await startEmergency({restrooms, locationAccess: 'approximate'});

    expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
    expect(screen.getByText(/location is approximate/)).toBeOnTheScreen();
  });

  it('removes the warning once precise access is granted', async () => {
    await startEmergency({restrooms, locationAccess: 'approximate'});

    await pressAndWait('Use precise location');

    expect(screen.queryByText(/location is approximate/)).toBeNull();
  });

  it('offers Settings when the prompt changes nothing', async () => {
    const {location} = await startEmergency({
      restrooms,
      locationAccess: 'approximate',
    });
    location.promptAnswer = 'approximate';

    await pressAndWait('Use precise location');
    await pressAndWait('Open Settings');

    expect(location.settingsOpenCount).toBe(1);
  });
});

it('gives advice when the first fix is slow', async () => {
  await startEmergency({restrooms, position: null});
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();

  await advanceTime(8000);

  expect(screen.getByText(/Try moving outside/)).toBeOnTheScreen();
});

it('starts when the first fix arrives', async () => {
  const services = await startEmergency({restrooms, position: null});

  await reportFix(services, 0, 0);

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
});

it('warns when no fix has arrived for a minute', async () => {
  await startEmergency({restrooms});

  await advanceTime(60_000);

  expect(screen.getByText(/last known location/)).toBeOnTheScreen();
});

describe.each([
  ['a stale', {timestampMs: Date.now() - HOUR_MS}, /last known location/],
  ['an inaccurate', {accuracyMeters: 400}, /GPS signal is weak/],
])('starting from %s fix', (_description, fixOverrides, expectedWarning) => {
  async function startFromPoorFix() {
    const services = await openMap({restrooms});
    await reportFix(services, 0, 0, fixOverrides);
    await pressAndWait('Emergency');
    await advanceTime(5000);
    return services;
  }

  it('guides with a warning', async () => {
    await startFromPoorFix();

    expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('chooses again when a good fix is far away', async () => {
    await reportFix(await startFromPoorFix(), -300, 100);

    expect(getSlatePin('Market Lane')).toBeOnTheScreen();
  });

  it('keeps the route when a good fix agrees', async () => {
    const services = await startFromPoorFix();

    await reportFix(services, 10, 0);
    await reportFix(services, 80, 0);

    expect(getRouteRequests(services)).toHaveLength(1);
    expect(screen.queryByText(expectedWarning)).toBeNull();
  });
});
