import {act} from '@testing-library/react-native';

import type {TestOptions, TestServices} from './createTestServices';
import {pressControl, renderApp} from './renderApp';

/** Long enough for the chain of zero-delay timers behind a request, and far below every timeout. */
export const REQUEST_DURATION_MS = 50;

/** A test file calls this before it uses a helper of this module or of `guidance`. */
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
  const services = await renderApp(options);
  await advanceTime();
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
