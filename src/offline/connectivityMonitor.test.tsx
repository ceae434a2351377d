import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import type {Fault} from '../../dev/fakes/api/FakeNetwork';
import {createRestroom, offsetPosition} from '../../test/builders';
import {
  confirmWheelchairAccess,
  openConfirmDetails,
} from '../../test/contributionForms';
import {createTestServices} from '../../test/createTestServices';
import {advanceTime, openMap, setUpFakeTimers} from '../../test/fakeTimers';
import {launchApp} from '../../test/renderApp';
import {setAirplaneMode} from '../../test/setAirplaneMode';

const OFFLINE_BADGE = 'Offline – showing saved pins';
const MINUTE_MS = 60_000;
const restrooms = [createRestroom()];

setUpFakeTimers();

function queryPin(name: string) {
  return screen.queryByRole('button', {name: new RegExp(`^${name}`)});
}

async function launchWithFault(fault: Fault, method?: 'getRestrooms') {
  const services = createTestServices({restrooms});
  services.apiClient.network.setFault(fault, method);
  await launchApp(services);
  await advanceTime();
  return services.apiClient.network;
}

async function changeAppState(state: AppStateStatus): Promise<void> {
  act(() =>
    jest
      .mocked(AppState)
      .addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
  await advanceTime();
}

describe('after a cold start in airplane mode', () => {
  async function restartOffline(actOffline = async () => {}) {
    const services = await openMap({restrooms});
    await advanceTime(MINUTE_MS);
    await setAirplaneMode(services, true);
    await actOffline();
    screen.unmount();
    await launchApp(services);
    await advanceTime();
    return services;
  }

  it('shows the saved pins and the offline badge', async () => {
    await restartOffline();

    expect(queryPin('Laneway Library')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BADGE)).toBeOnTheScreen();
  });

  it('reloads the pins and clears the badge on reconnect', async () => {
    const services = await restartOffline();
    services.apiClient.backend.putRestroom(
      createRestroom({name: 'Market Lane', ...offsetPosition(200, 180)}),
    );

    await setAirplaneMode(services, false);
    await advanceTime();

    expect(queryPin('Market Lane')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BADGE)).toBeNull();
  });

  it('sends a confirmation that was queued before the restart', async () => {
    const services = await restartOffline(async () => {
      await openConfirmDetails();
      await confirmWheelchairAccess();
    });

    await setAirplaneMode(services, false);
    await advanceTime();

    expect(services.apiClient.backend.confirmations).toHaveLength(1);
  });
});

it.each<Fault>(['unreachable', 'service_unavailable'])(
  'recovers by itself from a server that was %s, with no network event',
  async fault => {
    const network = await launchWithFault(fault);
    expect(screen.getByText(OFFLINE_BADGE)).toBeOnTheScreen();

    network.setFault(null);
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(queryPin('Laneway Library')).toBeOnTheScreen();
  },
);

it('backs off to about two health checks a minute', async () => {
  const network = await launchWithFault('unreachable');

  await advanceTime(10 * MINUTE_MS);

  expect(network.getPayloads('checkHealth').length).toBeGreaterThan(15);
  expect(network.getPayloads('checkHealth').length).toBeLessThan(30);
});

it('stops checking in the background, and checks at once on return', async () => {
  const network = await launchWithFault('unreachable');
  await changeAppState('background');
  network.setFault(null);
  await advanceTime(MINUTE_MS);
  expect(screen.getByText(OFFLINE_BADGE)).toBeOnTheScreen();

  await changeAppState('active');

  expect(screen.getByText('Online')).toBeOnTheScreen();
});

it('checks the backend when a request hangs', async () => {
  const network = await launchWithFault('hanging');
  network.setFault('unreachable', 'checkHealth');

  await advanceTime(5_000);

  expect(screen.getByText(OFFLINE_BADGE)).toBeOnTheScreen();
});

it.each<Fault>(['internal_error', 'rate_limited'])(
  'stays online and repeats a read that alone failed with %s',
  async fault => {
    const network = await launchWithFault(fault, 'getRestrooms');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Online')).toBeOnTheScreen();

    network.setFault(null);
    await advanceTime(MINUTE_MS);

    expect(queryPin('Laneway Library')).toBeOnTheScreen();
  },
);
