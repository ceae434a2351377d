import {screen} from '@testing-library/react-native';

import {toCoordinates} from '@/models/geometry';

import {
  advanceTime,
  pressAndWait,
  setUpFakeTimers,
} from '../../../../test/fakeTimers';
import {ARCADE, getGridPosition, MARKET} from '../../../../test/gridPositions';
import {
  getRouteRequests,
  getSlatePin,
  replayTrace,
  reportFix,
  startEmergency,
} from '../../../../test/guidance';
import {setAirplaneMode} from '../../../../test/setAirplaneMode';

setUpFakeTimers();

const startTrip = () => startEmergency({restrooms: [ARCADE, MARKET]});

describe('following the route', () => {
  it('counts down to the next turn and to the destination', async () => {
    await replayTrace(await startTrip(), [
      [80, 0],
      [160, 0],
    ]);

    expect(screen.getByText('140 m')).toBeOnTheScreen();
    expect(
      screen.getByText('Turn right onto Collins Street'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^3 min, 260 m, arriving at/),
    ).toBeOnTheScreen();
  });

  it('moves to the next instruction after a turn', async () => {
    await replayTrace(await startTrip(), [
      [290, 0],
      [300, 20],
    ]);

    expect(screen.getByText('Arrive at your destination')).toBeOnTheScreen();
  });
});

describe('GPS jitter', () => {
  it('causes no recalculation when single fixes are off the route', async () => {
    const services = await startTrip();

    await replayTrace(services, [
      [20, 45],
      [30, -45],
      [40, 70],
      [50, 5],
      [60, -90],
      [70, 0],
    ]);

    expect(getRouteRequests(services)).toHaveLength(1);
  });

  it('causes no recalculation when inaccurate fixes are off the route', async () => {
    const services = await startTrip();

    await replayTrace(
      services,
      [
        [20, -90],
        [30, -95],
        [40, -99],
      ],
      {accuracyMeters: 51},
    );

    expect(getRouteRequests(services)).toHaveLength(1);
  });
});

describe('leaving the route', () => {
  it('recalculates once, from the second fix off the route', async () => {
    const services = await startTrip();

    await replayTrace(services, [
      [50, 0],
      [50, -55],
      [50, -60],
      [50, -65],
      [50, -70],
    ]);

    expect(getRouteRequests(services).slice(1)).toMatchObject([
      {origin: getGridPosition(50, -60), destinations: [toCoordinates(ARCADE)]},
    ]);
    expect(screen.getByLabelText(/, 430 m, arriving at/)).toBeOnTheScreen();
  });

  it('recalculates at most once in 10 s', async () => {
    const services = await startTrip();
    await replayTrace(services, [
      [50, -55],
      [50, -60],
      [50, -120],
      [50, -125],
    ]);

    await advanceTime(6000);
    await reportFix(services, 50, -130);
    expect(getRouteRequests(services)).toHaveLength(2);

    await reportFix(services, 50, -135);
    expect(getRouteRequests(services)).toHaveLength(3);
  });
});

describe('going offline on the way', () => {
  async function startTripAndGoOffline() {
    const services = await startTrip();
    await setAirplaneMode(services, true);
    return services;
  }

  it('keeps guiding along the route', async () => {
    await reportFix(await startTripAndGoOffline(), 160, 0);

    expect(screen.getByText('140 m')).toBeOnTheScreen();
    expect(
      screen.getByText('You’re offline. This route still works.'),
    ).toBeOnTheScreen();
  });

  it('directs a user who leaves the route back to it', async () => {
    await replayTrace(await startTripAndGoOffline(), [
      [50, -55],
      [50, -60],
    ]);

    expect(screen.getByText('Head back to the line')).toBeOnTheScreen();
  });

  it('recalculates when the connection returns', async () => {
    const services = await startTripAndGoOffline();
    await replayTrace(services, [
      [50, -55],
      [50, -60],
    ]);

    await setAirplaneMode(services, false);

    expect(
      await screen.findByLabelText(/, 430 m, arriving at/),
    ).toBeOnTheScreen();
  });
});

describe('arriving', () => {
  async function walkToDestination() {
    const services = await startTrip();
    await replayTrace(services, [
      [150, 0],
      [300, 0],
      [300, 60],
      [300, 110],
    ]);
    return services;
  }

  it('shows the directions to the door and offers to confirm', async () => {
    await walkToDestination();

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
    expect(screen.getByText('Level 1, past the lifts')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Confirm details'}),
    ).toBeOnTheScreen();
  });

  it('stays arrived when the position drifts indoors', async () => {
    const services = await walkToDestination();

    await replayTrace(services, [
      [380, 150],
      [390, 150],
    ]);

    expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
    expect(getRouteRequests(services)).toHaveLength(1);
  });

  it('still leads to the next nearest', async () => {
    await walkToDestination();

    await pressAndWait('Next nearest');

    expect(getSlatePin('Market Lane')).toBeOnTheScreen();
    expect(screen.getByText('700 m')).toBeOnTheScreen();
  });
});
