import {act, screen} from '@testing-library/react-native';

import type {Attribute} from '@/models/apiTypes';

import {ARCADE, getGridPosition} from '../../../test/gridPositions';
import {
  getRouteRequests,
  openMap,
  pressAndWait,
  replayTrace,
  reportFix,
  setUpFakeTimers,
} from '../../../test/guidance';
import {openDetail} from '../../../test/renderApp';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

setUpFakeTimers();

const FIRST_TURN = 'Turn right onto Collins Street';

async function openArcadeDetail(needs: Attribute[] = []) {
  const services = await openMap({restrooms: [ARCADE], profile: {needs}});
  await openDetail('Collins Arcade');
  return services;
}

async function startDirections(needs?: Attribute[]) {
  const services = await openArcadeDetail(needs);
  await pressAndWait('Navigate');
  return services;
}

it('shows the time and distance, with the pin in its own color', async () => {
  await startDirections();

  expect(screen.getByLabelText(/^5 min, 420 m, arriving at/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Collins Arcade, Not confirmed'),
  ).toBeOnTheScreen();
});

it('shows the driving time on Drive', async () => {
  await startDirections();

  await pressAndWait('Drive', 'radio');

  expect(screen.getByLabelText(/^1 min, 420 m/)).toBeOnTheScreen();
});

it('lists the steps beyond the next turn on Turns', async () => {
  await startDirections();

  await pressAndWait('Turns');

  expect(
    await screen.findByText('Arrive at your destination'),
  ).toBeOnTheScreen();
});

describe('the camera', () => {
  const PANNED_CENTER = getGridPosition(500, 500);

  it('follows the user once they set off', async () => {
    const services = await startDirections();

    await reportFix(services, 60, 0);

    expect(services.map.topmost.camera.center).toEqual(getGridPosition(60, 0));
  });

  it('stays where the user panned it', async () => {
    const services = await startDirections();
    act(() => services.map.panTo(PANNED_CENTER));

    await reportFix(services, 60, 0);

    expect(services.map.topmost.camera.center).toEqual(PANNED_CENTER);
  });

  it('follows again after the recenter button', async () => {
    const services = await startDirections();
    act(() => services.map.panTo(PANNED_CENTER));

    await pressAndWait('Follow my location');
    await reportFix(services, 60, 0);

    expect(services.map.topmost.camera.center).toEqual(getGridPosition(60, 0));
  });
});

describe('step-free routes', () => {
  it.each<Attribute>(['wheelchair', 'powerChair', 'flatThreshold'])(
    'are chosen for the need %s',
    async need => {
      await startDirections([need]);

      expect(
        screen.getByRole('switch', {name: /No mapped steps/}),
      ).toBeChecked();
    },
  );

  it('can be chosen by anyone, without another request', async () => {
    const services = await openArcadeDetail();
    services.apiClient.getRouteDelaySeconds = (_destination, variant) =>
      variant === 'stepFree' ? 240 : 0;
    await pressAndWait('Navigate');

    await pressAndWait('Avoid steps', 'switch');

    expect(screen.getByLabelText(/^9 min/)).toBeOnTheScreen();
    expect(getRouteRequests(services)).toHaveLength(1);
  });

  async function startWithoutStepFreeRoute() {
    const {apiClient} = await openArcadeDetail(['wheelchair']);
    apiClient.getRouteDelaySeconds = (_destination, variant) =>
      variant === 'stepFree' ? null : 0;
    await pressAndWait('Navigate');
  }

  it('are reported missing before the other route is shown', async () => {
    await startWithoutStepFreeRoute();

    expect(screen.getByText(/^No step-free route is mapped/)).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_TURN)).toBeNull();
  });

  it('are replaced by the other route on request, with a warning', async () => {
    await startWithoutStepFreeRoute();

    await pressAndWait('Show the route anyway');

    expect(screen.getByText(FIRST_TURN)).toBeOnTheScreen();
    expect(screen.getByText('May have steps')).toBeOnTheScreen();
  });
});

describe('the compass', () => {
  async function startOffline() {
    const services = await openArcadeDetail();
    await setAirplaneMode(services, true);
    await pressAndWait('Navigate');
    return services;
  }

  async function startWithRouteFault(fault: 'no_route' | 'internal_error') {
    const services = await openArcadeDetail();
    services.apiClient.network.setFault(fault, 'getRoutes');
    await pressAndWait('Navigate');
    return services;
  }

  it('gives the distance and direction in words', async () => {
    await startOffline();

    expect(screen.getByText('320 m')).toBeOnTheScreen();
    expect(screen.getByText('north, in a straight line')).toBeOnTheScreen();
  });

  it('has north at the top on a phone with no compass', async () => {
    await startOffline();

    expect(screen.getByText('North is at the top')).toBeOnTheScreen();
  });

  it('corrects the heading to true north', async () => {
    const {heading} = await startOffline();

    // The destination bears 22 degrees. Melbourne's declination turns this heading into 52.
    act(() => heading.setHeading(40));

    expect(
      screen.getByRole('image', {
        name: 'Arrow pointing ahead and to your left',
      }),
    ).toBeOnTheScreen();
  });

  it('is replaced by a route when the connection returns', async () => {
    await setAirplaneMode(await startOffline(), false);

    expect(await screen.findByText(FIRST_TURN)).toBeOnTheScreen();
  });

  it.each([
    ['no_route', /^No route is mapped from here/],
    ['internal_error', /^We can’t get a route right now/],
  ] as const)('explains a %s answer', async (fault, expectedMessage) => {
    await startWithRouteFault(fault);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('repeats a request that found no route only after the user has moved', async () => {
    const services = await startWithRouteFault('no_route');

    await replayTrace(services, [
      [5, 0],
      [10, 0],
      [30, 0],
    ]);

    expect(getRouteRequests(services).slice(1)).toMatchObject([
      {origin: getGridPosition(30, 0)},
    ]);
  });
});
