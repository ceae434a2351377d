import {screen} from '@testing-library/react-native';

import type {Restroom} from '@/models/apiTypes';

import {createTestServices} from '../../../test/createTestServices';
import {
  advanceTime,
  pressAndWait,
  setUpFakeTimers,
} from '../../../test/fakeTimers';
import {ARCADE, createRestroomAt, MARKET} from '../../../test/gridPositions';
import {getSlatePin, startEmergency} from '../../../test/guidance';
import {launchApp, pressControl} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

setUpFakeTimers();

const ROADHOUSE = createRestroomAt('Roadhouse', 45_000, 100);

async function startWithHangingServer(
  savedRestrooms: Restroom[],
  serverRestrooms = savedRestrooms,
) {
  const services = createTestServices({
    restrooms: serverRestrooms,
    storedValues: {
      restroomCache: {restrooms: savedRestrooms, loadedAtMsByCell: {}},
    },
  });
  services.apiClient.network.setFault('hanging');
  await launchApp(services);
  await pressControl('Emergency');
  return services;
}

describe('with the server hanging', () => {
  it.each([
    ['Collins Arcade', ARCADE, '320 m'],
    ['Roadhouse', ROADHOUSE, '45 km'],
  ])(
    'shows the saved %s and the arrow before any time passes',
    async (name, restroom, expectedDistance) => {
      const startedAtMs = Date.now();

      await startWithHangingServer([restroom]);

      expect(getSlatePin(name)).toBeOnTheScreen();
      expect(
        screen.getByRole('image', {name: /^Arrow pointing north/}),
      ).toBeOnTheScreen();
      expect(screen.getByText(expectedDistance)).toBeOnTheScreen();
      expect(Date.now()).toBe(startedAtMs);
    },
  );

  it.each([
    ['switches to a much nearer restroom', ROADHOUSE, 'Collins Arcade'],
    ['ignores a slightly nearer restroom', MARKET, 'Market Lane'],
  ])(
    '%s that loads after the destination is fixed',
    async (_description, savedRestroom, expectedName) => {
      const {apiClient} = await startWithHangingServer(
        [savedRestroom],
        [savedRestroom, ARCADE],
      );
      await advanceTime(4000);

      apiClient.network.setFault(null);
      await advanceTime();

      expect(getSlatePin(expectedName)).toBeOnTheScreen();
    },
  );
});

it('leaves a saved destination that the server then says is reported closed', async () => {
  const {apiClient} = await startWithHangingServer(
    [ARCADE, MARKET],
    [{...ARCADE, reportedClosedUntil: '2999-01-01T00:00:00Z'}, MARKET],
  );
  await advanceTime(4000);

  apiClient.network.setFault(null);
  await advanceTime();

  expect(getSlatePin('Market Lane')).toBeOnTheScreen();
});

it('requests no more cells when an open restroom is near', async () => {
  const {apiClient} = await startEmergency({restrooms: [ARCADE]});

  expect(apiClient.network.getPayloads('getRestrooms').flat()).toHaveLength(9);
});

it('widens the search to find a restroom 45 km away', async () => {
  await startEmergency({restrooms: [ROADHOUSE]});

  expect(
    await screen.findByRole('header', {name: 'Roadhouse'}),
  ).toBeOnTheScreen();
});

it('says when there is nothing within 50 km', async () => {
  await startEmergency({restrooms: [createRestroomAt('Roadhouse', 51_000, 0)]});

  expect(await screen.findByText('Nothing within 50 km')).toBeOnTheScreen();
});

it.each<[string, Partial<Restroom>]>([
  [
    'Visitors have reported this one closed',
    {reportedClosedUntil: '2999-01-01T00:00:00Z'},
  ],
  [
    'Its hours say this one is closed now',
    {hours: {hoursType: 'weekly', days: [], editedAt: null}},
  ],
])('warns "%s" when nothing else remains', async (expectedText, overrides) => {
  await startEmergency({restrooms: [{...ARCADE, ...overrides}]});

  expect(screen.getByText(expectedText, {exact: false})).toBeOnTheScreen();
});

it('starts by itself when the connection returns and nothing was saved', async () => {
  const services = createTestServices({restrooms: [ARCADE]});
  await setAirplaneMode(services, true);
  await launchApp(services);
  await pressAndWait('Emergency');
  expect(screen.getByText('Nothing saved near you')).toBeOnTheScreen();

  await setAirplaneMode(services, false);

  expect(
    await screen.findByRole('header', {name: 'Collins Arcade'}),
  ).toBeOnTheScreen();
});

it('retries a failed read on Try again', async () => {
  const services = createTestServices({restrooms: [ARCADE]});
  services.apiClient.network.setFault('internal_error', 'getRestrooms');
  await launchApp(services);
  await pressAndWait('Emergency');
  services.apiClient.network.setFault(null, 'getRestrooms');

  await pressAndWait('Try again');

  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
});
