import {act, screen} from '@testing-library/react-native';

import {createFakeRoutes} from '../../../dev/fakes/api/createFakeRoutes';
import {pressAndWait, setUpFakeTimers} from '../../../test/fakeTimers';
import {getGridPosition} from '../../../test/gridPositions';
import {
  getRouteRequests,
  openArcadeDetail,
  replayTrace,
} from '../../../test/guidance';
import {setAirplaneMode} from '../../../test/setAirplaneMode';

setUpFakeTimers();

const FIRST_TURN = 'Turn right onto Collins Street';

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

describe('a mapped way that reaches neither the user nor the destination', () => {
  async function startWithShortMappedWay() {
    const services = await openArcadeDetail();
    const routes = createFakeRoutes(
      {
        origin: getGridPosition(0, -100),
        destinations: [getGridPosition(300, 20)],
        mode: 'walking',
      },
      () => 0,
    );
    jest.spyOn(services.apiClient, 'getRoutes').mockResolvedValue(routes);
    await pressAndWait('Navigate');
    return services;
  }

  it('is pointed to, and the user is not called off route', async () => {
    await replayTrace(await startWithShortMappedWay(), [
      [0, 0],
      [0, -10],
    ]);

    expect(screen.getByText('90 m')).toBeOnTheScreen();
    expect(screen.getByText('Head west to join the route')).toBeOnTheScreen();
  });

  it('gives turns once the user reaches it', async () => {
    await replayTrace(await startWithShortMappedWay(), [[0, -90]]);

    expect(screen.getByText('Head north on Swanston Street')).toBeOnTheScreen();
    expect(screen.getByText(FIRST_TURN)).toBeOnTheScreen();
  });

  it('is followed by an arrow to the destination', async () => {
    await replayTrace(await startWithShortMappedWay(), [
      [300, 75],
      [300, 80],
    ]);

    expect(screen.getByText('40 m')).toBeOnTheScreen();
    expect(screen.getByText('east, in a straight line')).toBeOnTheScreen();
  });
});
