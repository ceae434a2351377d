import {screen} from '@testing-library/react-native';

import {createRestroom} from '../builders';
import {
  confirmWheelchairAccess,
  openConfirmDetails,
} from '../contributionForms';
import {getPerceivableText} from '../getPerceivableText';
import {openDetail, pressControl, renderApp} from '../renderApp';
import {tapWithTwoFingers} from '../subscription';

const restroom = createRestroom();

it('check 8: confirms an attribute with one subscriber’s vote', async () => {
  const {apiClient} = await renderApp({
    restrooms: [restroom],
    subscription: 'active',
  });

  await openConfirmDetails();
  await confirmWheelchairAccess();

  expect(
    await screen.findByLabelText(
      'Wheelchair access, Confirmed, 1 confirmation',
    ),
  ).toBeOnTheScreen();
  expect(apiClient.backend.getRestroom(restroom.id).tallies).toMatchObject([
    {attribute: 'wheelchair', yesWeight: 2},
  ]);
});

it('check 9: shows the upgrade sheet instead of Edit hours to a non-subscriber', async () => {
  const {apiClient} = await renderApp({restrooms: [restroom]});

  await openDetail();
  await pressControl(/^Edit hours/);

  expect(
    await screen.findByRole('button', {name: 'Subscribe'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save hours'})).toBeNull();
  expect(apiClient.network.getPayloads('updateHours')).toEqual([]);
});

it('check 10: shows a blank neutral map after a two-finger tap', async () => {
  const {map} = await renderApp({
    restrooms: [restroom],
    subscription: 'active',
    profile: {socialDiscretion: true},
  });
  await screen.findByRole('button', {name: /^Place \w+, Not confirmed/});

  await tapWithTwoFingers();

  expect(getPerceivableText()).toEqual(['Map', 'Double-tap to go back']);
  expect(map.topmost.props.mapStyle).toBe('neutral');
  expect(map.topmost.props.children).toBeUndefined();
});
