import {screen} from '@testing-library/react-native';

import {createRestroom} from '../../test/builders';
import {pressControl, renderApp} from '../../test/renderApp';

jest.mock('@/screens/MapScreen', () => ({
  MapScreen: () => {
    throw new Error('map failed to render');
  },
}));

it('leads to Emergency when the map cannot render', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({restrooms: [createRestroom()]});
  await screen.findByText('Something went wrong');

  await pressControl('Emergency');

  expect(await screen.findByText('Laneway Library')).toBeOnTheScreen();
});
