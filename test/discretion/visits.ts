import {screen} from '@testing-library/react-native';

import {submitRestroom} from '../contributionForms';
import type {TestOptions, TestServices} from '../createTestServices';
import {advanceTime, openMap, pressAndWait} from '../fakeTimers';
import {setAirplaneMode} from '../setAirplaneMode';
import {SOCIAL_DISCRETION_OPTIONS} from './fixtures';

/** The name of a button to press, or any other action. */
type Step = string | RegExp | ((services: TestServices) => unknown);

/** How to reach one state of the app from its launch in Social Discretion Mode. */
export interface Visit {
  /** Replaces parts of `SOCIAL_DISCRETION_OPTIONS`. */
  options?: TestOptions;
  steps: Step[];
  /** Proves that the steps reached the state. */
  expectedText: string | RegExp;
}

export const OPEN_DETAIL: Step[] = [/^Place A01/, 'Details'];

export const SUBMIT_RESTROOM: Step[] = [
  'Add a place',
  () => submitRestroom('Depot Loo'),
];

export function enableAirplaneMode(services: TestServices): Promise<void> {
  return setAirplaneMode(services, true);
}

export function selectRadio(name: string | RegExp): Step {
  return () => pressAndWait(name, 'radio');
}

export async function runVisit({
  options,
  steps,
  expectedText,
}: Visit): Promise<TestServices> {
  const services = await openMap({...SOCIAL_DISCRETION_OPTIONS, ...options});
  for (const step of steps) {
    await (typeof step === 'function' ? step(services) : pressAndWait(step));
    await advanceTime();
  }
  await screen.findAllByText(expectedText);
  return services;
}
