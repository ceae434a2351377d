import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '../App';
import {
  createTestServices,
  type TestOptions,
  type TestServices,
} from './createTestServices';

/** Calling this again with the same `services` after `screen.unmount()` is a restart. */
export async function launchApp(services: TestServices): Promise<void> {
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(() => Promise.resolve());
}

/** Renders the phone's whole component tree on fakes, and returns them. */
export async function renderApp(options?: TestOptions): Promise<TestServices> {
  const services = createTestServices(options);
  await launchApp(services);
  return services;
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

/** Opens Restroom Detail from the map, through the pin whose label starts with `name`. */
export async function openDetail(name = 'Laneway Library'): Promise<void> {
  await pressControl(new RegExp(`^${name}`));
  await pressControl('Details');
}
