import {screen, waitFor} from '@testing-library/react-native';

import {createRestroom, offsetPosition, USER_POSITION} from '../builders';
import {
  confirmWheelchairAccess,
  openAddRestroom,
  openConfirmDetails,
  submitRestroom,
} from '../contributionForms';
import {setUpFakeTimers} from '../fakeTimers';
import {pressControl, renderApp} from '../renderApp';
import {setAirplaneMode} from '../setAirplaneMode';

setUpFakeTimers();

it('check 3: shows a new restroom as Blue, with no confirmation', async () => {
  const {apiClient} = await renderApp();

  await openAddRestroom();
  await pressControl('Single room', 'radio');
  await pressControl('Single occupancy', 'checkbox');
  await submitRestroom('Depot Loo');

  expect(
    await screen.findByRole('button', {name: 'Depot Loo, Not confirmed'}),
  ).toBeOnTheScreen();
  expect(apiClient.network.getPayloads('addRestroom')).toMatchObject([
    USER_POSITION,
  ]);
  expect(apiClient.backend.confirmations).toEqual([]);
});

it('check 4: prompts about a restroom that exists 10 m away', async () => {
  const {apiClient} = await renderApp({
    restrooms: [createRestroom(offsetPosition(10))],
  });
  await screen.findByRole('button', {name: /^Laneway Library/});

  await openAddRestroom();
  await submitRestroom('Depot Loo');

  expect(
    await screen.findByRole('header', {name: 'Is this the same one?'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Laneway Library')).toBeOnTheScreen();
  expect(apiClient.network.getPayloads('addRestroom')).toEqual([]);
});

it('check 7: queues a confirmation in airplane mode and sends it on reconnect', async () => {
  const services = await renderApp({restrooms: [createRestroom()]});
  const {confirmations} = services.apiClient.backend;
  await openConfirmDetails();
  await setAirplaneMode(services, true);
  await confirmWheelchairAccess();
  await pressControl('Back');
  expect(
    await screen.findByText('Offline – showing saved pins'),
  ).toBeOnTheScreen();
  expect(confirmations).toEqual([]);

  await setAirplaneMode(services, false);

  expect(await screen.findByText('Online')).toBeOnTheScreen();
  await waitFor(() =>
    expect(confirmations).toMatchObject([
      {singleOcc: 'unsure', answers: {wheelchair: 'yes'}},
    ]),
  );
});
