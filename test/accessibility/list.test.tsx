import {screen} from '@testing-library/react-native';

import {
  createPlace,
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../builders';
import {
  confirmWheelchairAccess,
  enterText,
  openAddRestroom,
  submitRestroom,
} from '../contributionForms';
import {createTestServices, type TestOptions} from '../createTestServices';
import {launchApp, pressControl} from '../renderApp';

async function renderWithScreenReader(options: TestOptions = {}) {
  const services = createTestServices({
    restrooms: [createRestroom()],
    ...options,
  });
  services.screenReader.setEnabled(true);
  await launchApp(services);
  await screen.findByRole('button', {name: 'Map'});
  return services;
}

it('starts directions from the list', async () => {
  await renderWithScreenReader();

  await pressControl(/^Laneway Library/);
  await pressControl('Navigate');

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

it('confirms details from the list', async () => {
  const {apiClient} = await renderWithScreenReader();

  await pressControl(/^Laneway Library/);
  await pressControl('Confirm details');
  await confirmWheelchairAccess();

  await screen.findByText(/^Thank you/);
  expect(apiClient.backend.confirmations).toHaveLength(1);
});

it.each([
  ['a list with results', [createRestroom()]],
  ['an empty list', []],
])('adds a restroom at the user’s position from %s', async (_, restrooms) => {
  const {apiClient} = await renderWithScreenReader({restrooms});

  await openAddRestroom();
  await submitRestroom('Depot Loo');

  await screen.findByRole('button', {name: /^Depot Loo/});
  expect(apiClient.network.getPayloads('addRestroom')).toMatchObject([
    USER_POSITION,
  ]);
});

it('returns to the user’s position after a search', async () => {
  await renderWithScreenReader({
    places: [createPlace({name: 'Richmond', ...offsetPosition(20_000, 90)})],
  });
  await pressControl(/^Search a place/);
  await enterText('Place or postcode', 'rich');
  await pressControl(/^Richmond/);
  await screen.findByText('No toilets mapped here');

  await pressControl('Go to my location');

  expect(await screen.findByText('1 toilet nearby')).toBeOnTheScreen();
});
