import {screen} from '@testing-library/react-native';

import {createRestroom, offsetPosition} from '../../../../test/builders';
import {createTestServices} from '../../../../test/createTestServices';
import {launchApp, pressControl} from '../../../../test/renderApp';

it('gives directions when the map view throws', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices({
    restrooms: [createRestroom(offsetPosition(300, 45))],
  });
  jest.spyOn(services.map, 'View').mockImplementation(() => {
    throw new Error('map failed to render');
  });
  await launchApp(services);

  await pressControl('Emergency');

  expect(await screen.findByText(/onto Collins Street/)).toBeOnTheScreen();
});
