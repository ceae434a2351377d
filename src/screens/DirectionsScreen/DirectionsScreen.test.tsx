import {act, screen} from '@testing-library/react-native';

import type {Attribute} from '@/models/apiTypes';

import {pressAndWait, setUpFakeTimers} from '../../../test/fakeTimers';
import {getGridPosition} from '../../../test/gridPositions';
import {
  getRouteRequests,
  openArcadeDetail,
  replayTrace,
  reportFix,
} from '../../../test/guidance';

setUpFakeTimers();

const FIRST_TURN = 'Turn right onto Collins Street';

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

it('does not recalculate while Emergency covers it', async () => {
  const services = await startDirections();
  await act(async () => services.quickAction.activate());
  const earlierRequestCount = getRouteRequests(services).length;

  await replayTrace(services, [
    [0, -60],
    [0, -65],
  ]);

  expect(getRouteRequests(services)).toHaveLength(earlierRequestCount + 1);
});

it('restarts when a better fix arrives before the first trip is rendered', async () => {
  const services = await openArcadeDetail();
  await reportFix(services, 0, 0, {accuracyMeters: 400});
  jest
    .spyOn(services.apiClient, 'getRoutes')
    .mockImplementationOnce(async () => {
      services.location.setPosition(getGridPosition(100, 0));
      return [];
    });

  await pressAndWait('Navigate');

  expect(screen.getByText(FIRST_TURN)).toBeOnTheScreen();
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
