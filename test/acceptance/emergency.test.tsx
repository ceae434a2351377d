import {screen} from '@testing-library/react-native';

import {createRestroomAt} from '../gridPositions';
import {getSlatePin} from '../guidance';
import {pressControl, renderApp} from '../renderApp';

it('check 6: Emergency ignores a restroom locked to a key the user lacks', async () => {
  await renderApp({
    restrooms: [
      createRestroomAt('Laneway Library', 60, 40, {keyScheme: 'MLAK'}),
      createRestroomAt('Collins Arcade', 140, -80),
      createRestroomAt('Market Lane', 300, 100),
    ],
  });

  await pressControl('Emergency');

  expect(
    await screen.findByText('Turn left onto Collins Street'),
  ).toBeOnTheScreen();
  expect(getSlatePin('Collins Arcade')).toBeOnTheScreen();
});
