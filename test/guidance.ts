import {act, screen} from '@testing-library/react-native';

import type {Attribute} from '@/models/apiTypes';
import type {PositionFix} from '@/models/geometry';

import {
  createTestServices,
  type TestOptions,
  type TestServices,
} from './createTestServices';
import {ARCADE, getGridPosition, type GridPoint} from './gridPositions';
import {launchApp, openDetail, pressControl} from './renderApp';

const FIX_INTERVAL_MS = 1000;

/** Long enough for the chain of zero-delay timers behind a request, and far below every timeout. */
const REQUEST_DURATION_MS = 50;

/** The helpers below need this in the test file. */
export function setUpFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}

export async function advanceTime(
  durationMs = REQUEST_DURATION_MS,
): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app and lets the map load the cells around the user. */
export async function openMap(options: TestOptions): Promise<TestServices> {
  const services = createTestServices(options);
  await launchApp(services);
  await advanceTime();
  return services;
}

export async function openArcadeDetail(needs: Attribute[] = []) {
  const services = await openMap({restrooms: [ARCADE], profile: {needs}});
  await openDetail('Collins Arcade');
  return services;
}

/** Presses a control and lets the requests that it causes finish. */
export async function pressAndWait(
  name: string | RegExp,
  role?: string,
): Promise<void> {
  await pressControl(name, role);
  await advanceTime();
}

export async function startEmergency(
  options: TestOptions,
): Promise<TestServices> {
  const services = await openMap(options);
  await pressAndWait(/^(Emergency|Nearest)$/);
  return services;
}

/** Reports one fix, a second after the previous one. */
export async function reportFix(
  {location}: TestServices,
  northMeters: number,
  eastMeters: number,
  overrides: Partial<PositionFix> = {},
): Promise<void> {
  await advanceTime(FIX_INTERVAL_MS - REQUEST_DURATION_MS);
  act(() =>
    location.setPosition({
      ...getGridPosition(northMeters, eastMeters),
      ...overrides,
    }),
  );
  await advanceTime();
}

export async function replayTrace(
  services: TestServices,
  trace: GridPoint[],
  overrides?: Partial<PositionFix>,
): Promise<void> {
  for (const [northMeters, eastMeters] of trace) {
    await reportFix(services, northMeters, eastMeters, overrides);
  }
}

export function getRouteRequests({apiClient}: TestServices) {
  return apiClient.network.getPayloads('getRoutes');
}

export function getSlatePin(name: string) {
  return screen.getByLabelText(new RegExp(`^${name}, Nearest option`));
}
