import {act, screen} from '@testing-library/react-native';

import type {Attribute} from '@/models/apiTypes';
import type {PositionFix} from '@/models/geometry';

import type {TestOptions, TestServices} from './createTestServices';
import {
  advanceTime,
  openMap,
  pressAndWait,
  REQUEST_DURATION_MS,
} from './fakeTimers';
import {ARCADE, getGridPosition, type GridPoint} from './gridPositions';
import {openDetail} from './renderApp';

const FIX_INTERVAL_MS = 1000;

export async function openArcadeDetail(needs: Attribute[] = []) {
  const services = await openMap({restrooms: [ARCADE], profile: {needs}});
  await openDetail('Collins Arcade');
  return services;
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
