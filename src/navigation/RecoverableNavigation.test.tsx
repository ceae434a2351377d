import {screen} from '@testing-library/react-native';

import {createRestroom} from '../../test/builders';
import {getPerceivableText} from '../../test/getPerceivableText';
import {pressControl, renderApp} from '../../test/renderApp';

jest.mock('@/screens/MapScreen', () => ({
  MapScreen: () => {
    throw new Error('map failed to render');
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

it('leads to Emergency when the map cannot render', async () => {
  await renderApp({restrooms: [createRestroom()]});
  await screen.findByText('Something went wrong');

  await pressControl('Emergency');

  expect(await screen.findByText('Laneway Library')).toBeOnTheScreen();
});

it('hides the fallback on quick-hide, even when no map can render', async () => {
  const {map} = await renderApp({
    subscription: 'active',
    profile: {socialDiscretion: true},
  });
  jest.spyOn(map, 'View').mockImplementation(() => {
    throw new Error('map view failed to render');
  });

  await pressControl('Hide screen');

  expect(getPerceivableText()).toEqual(['Map', 'Double-tap to go back']);
});
